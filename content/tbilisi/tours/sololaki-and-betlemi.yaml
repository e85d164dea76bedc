title:
  en: Sololaki and Betlemi
  ru: Сололаки и Бетлеми
  ka: სოლოლაკი და ბეთლემი
description:
  en: |-
    Begin among the mansions of oil barons and brandy kings, where every front door hides a story. Then climb through the oldest, quietest lanes in the city, past a Persian fire temple, to the aluminium giantess on the ridge. A short walk with a great many steps, best in the late afternoon.
  ru: |-
    Начните с особняков нефтяных и коньячных королей, где за каждой дверью своя история. Потом поднимитесь самыми старыми и тихими улочками мимо персидского храма огня к алюминиевой великанше на хребте. Маршрут короткий, но ступеней много; лучше идти ближе к вечеру.
  ka: |-
    დაიწყეთ ნავთობისა და კონიაკის მეფეების სახლებით, სადაც ყოველ სადარბაზოს თავისი ამბავი აქვს. შემდეგ უძველესი, წყნარი შუკებით, ათეშგას გავლით, ქართლის დედამდე ადით. გზა მოკლეა, საფეხური კი ბევრი; საუკეთესო დრო საღამო ხანია.
theme: history
travelMode: walk
productId: ge.ambavi.tour.sololaki_and_betlemi
illustration: kartlis-deda
stopIds:
  - kalantarov-house
  - writers-house
  - smirnov-house
  - gudiashvili-square
  - betlemi-quarter
  - ateshgah
  - kartlis-deda
