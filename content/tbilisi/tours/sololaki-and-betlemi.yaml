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
photos:
  - file: kartlis-deda-1.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_02.jpg?width=1600
stopIds:
  - kalantarov-house
  - writers-house
  - smirnov-house
  - gudiashvili-square
  - betlemi-quarter
  - ateshgah
  - kartlis-deda
waypoints:
  writers-house:
    - [41.68962, 44.79966]
    - [41.68965, 44.79995]
    - [41.69022, 44.79992]
  smirnov-house:
    - [41.69022, 44.79992]
    - [41.68963, 44.79997]
    - [41.6897, 44.80131]
    - [41.68971, 44.80135]
    - [41.69036, 44.80131]
  gudiashvili-square:
    - [41.69036, 44.80131]
    - [41.69122, 44.80125]
    - [41.69127, 44.80266]
    - [41.69125, 44.80306]
    - [41.69122, 44.80333]
    - [41.6909, 44.80349]
  betlemi-quarter:
    - [41.6909, 44.80349]
    - [41.69031, 44.80395]
  ateshgah:
    - [41.68907, 44.80417]
    - [41.68892, 44.80498]
  kartlis-deda:
    - [41.68894, 44.8048]
    - [41.6888, 44.80475]
    - [41.68876, 44.80395]
    - [41.68845, 44.80449]
    - [41.68818, 44.80511]
    - [41.68811, 44.8049]
