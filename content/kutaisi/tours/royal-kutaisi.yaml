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
photos:
  - file: bagrati-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_Bagrati_Cathedral_1.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_Bagrati_Cathedral_1.jpg?width=1600
stopIds:
  - kutaisi-history-museum
  - white-bridge
  - okros-chardakhi
  - kutaisi-chain-bridge
  - bagrati
  - ukimerioni
waypoints:
  white-bridge:
    - [42.26889, 42.70403]
    - [42.26886, 42.70246]
    - [42.26894, 42.70208]
    - [42.26909, 42.70189]
    - [42.26892, 42.70095]
  okros-chardakhi:
    - [42.26892, 42.70094]
    - [42.26932, 42.70114]
    - [42.26961, 42.70118]
    - [42.27005, 42.70115]
    - [42.27009, 42.70063]
  kutaisi-chain-bridge:
    - [42.27009, 42.70063]
    - [42.27015, 42.70046]
    - [42.27027, 42.70039]
    - [42.27067, 42.70035]
    - [42.27079, 42.70058]
    - [42.27126, 42.7007]
    - [42.27147, 42.70084]
    - [42.27168, 42.70262]
    - [42.27238, 42.7026]
    - [42.27276, 42.7027]
    - [42.27282, 42.70258]
    - [42.27289, 42.70258]
    - [42.27296, 42.70267]
    - [42.27385, 42.70235]
  bagrati:
    - [42.27385, 42.70235]
    - [42.27421, 42.70221]
    - [42.27431, 42.70248]
    - [42.27468, 42.70281]
    - [42.27496, 42.70297]
    - [42.27563, 42.70319]
    - [42.27581, 42.70313]
    - [42.27603, 42.70291]
    - [42.27627, 42.70274]
    - [42.27681, 42.70271]
    - [42.27694, 42.70298]
    - [42.27732, 42.7035]
    - [42.27729, 42.70384]
    - [42.27714, 42.7041]
  ukimerioni:
    - [42.27714, 42.7041]
    - [42.27704, 42.70464]
    - [42.27771, 42.7049]
    - [42.27763, 42.70525]
    - [42.27752, 42.70539]
