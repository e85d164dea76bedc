title:
  en: Mtskheta, the Holy City
  ru: Мцхета, святой город
  ka: მცხეთა, წმინდა ქალაქი
description:
  en: |-
    Walk the length of the old capital, from the meeting of its two rivers to the castle that guarded the northern road. Hear how a captive converted a kingdom, why kings were buried beside a cedar stump, and what three thousand years of graves have revealed.
  ru: |-
    Пройдите древнюю столицу от слияния двух рек до крепости на северной дороге. Вы узнаете, как пленница обратила в христианство целое царство, почему царей хоронили у срубленного кедра и что рассказали могилы трёх тысячелетий.
  ka: |-
    გაიარეთ ძველი დედაქალაქი ორი მდინარის შესართავიდან ჩრდილოეთის გზის მცველ ციხემდე. გაიგებთ, როგორ მოაქცია ტყვე ქალმა მთელი სამეფო, რატომ კრძალავდნენ მეფეებს მოკვეთილ ლიბანის ნაძვთან და რას გვიამბობს სამი ათასწლეულის სამარხები.
theme: history
travelMode: walk
productId: ge.ambavi.tour.holy_mtskheta
illustration: svetitskhoveli
photos:
  - file: svetitskhoveli-1.jpg
    author: Moahim
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2017_-_Svetitskhoveli_Cathedral_-_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2017_-_Svetitskhoveli_Cathedral_-_01.jpg?width=1600
stopIds:
  - mtskheta-antioch-church
  - svetitskhoveli
  - mamulashvili-garden
  - samtavro
  - samtavro-necropolis
  - bebris-tsikhe
waypoints:
  svetitskhoveli:
    - [41.84125, 44.72418]
    - [41.84136, 44.72313]
    - [41.84153, 44.72256]
    - [41.84166, 44.72228]
    - [41.8418, 44.72165]
    - [41.84181, 44.7213]
    - [41.84177, 44.72012]
    - [41.84224, 44.72016]
  mamulashvili-garden:
    - [41.84226, 44.72015]
    - [41.84303, 44.7202]
    - [41.8431, 44.72171]
    - [41.84335, 44.72163]
  samtavro:
    - [41.84335, 44.72163]
    - [41.8431, 44.72171]
    - [41.84304, 44.7202]
    - [41.8438, 44.7199]
    - [41.84419, 44.7204]
    - [41.84441, 44.72057]
    - [41.84464, 44.72065]
    - [41.84489, 44.72065]
    - [41.84579, 44.72032]
    - [41.84574, 44.71931]
    - [41.84631, 44.71911]
    - [41.84628, 44.71818]
  samtavro-necropolis:
    - [41.84628, 44.71818]
    - [41.84632, 44.71909]
    - [41.84725, 44.71912]
    - [41.84722, 44.71953]
    - [41.84724, 44.72018]
    - [41.84831, 44.72004]
    - [41.84983, 44.71999]
    - [41.85074, 44.72012]
  bebris-tsikhe:
    - [41.85075, 44.72012]
    - [41.85275, 44.72057]
    - [41.85327, 44.7208]
    - [41.85463, 44.72161]
    - [41.85486, 44.72263]
    - [41.85501, 44.72302]
    - [41.85518, 44.72325]
