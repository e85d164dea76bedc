title:
  en: Kutaisi of the Kings
  ru: Царский Кутаиси
  ka: სამეფო ქუთაისი
description:
  en: |-
    Georgia was first ruled as one kingdom from Kutaisi. Follow the Rioni from the treasures of the history museum, past the last house of the Imeretian kings, and up to the cathedral and citadel on the hill. The walk is short, with one steep climb on cobbles and steps.
  ru: |-
    Единой Грузией впервые правили из Кутаиси. Пройдите вдоль Риони от сокровищ исторического музея, мимо последнего дома имеретинских царей, к собору и цитадели на холме. Маршрут короткий, с одним крутым подъёмом по брусчатке и ступеням.
  ka: |-
    ერთიან საქართველოს პირველად ქუთაისიდან მართავდნენ. გაუყევით რიონს ისტორიული მუზეუმის საგანძურიდან, იმერეთის მეფეთა უკანასკნელი სახლის გავლით, გორაზე აღმართულ ტაძრამდე და ციხემდე. გზა მოკლეა, ერთი ციცაბო აღმართით, ქვაფენილითა და კიბეებით.
theme: history
travelMode: walk
productId: ge.ambavi.tour.royal_kutaisi
illustration: bagrati
stopIds:
  - kutaisi-history-museum
  - white-bridge
  - okros-chardakhi
  - kutaisi-chain-bridge
  - bagrati
  - ukimerioni
