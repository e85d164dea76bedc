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
    გაიარეთ ძველი დედაქალაქი ორი მდინარის შესართავიდან ჩრდილოეთის გზის მცველ ციხემდე. გაიგებთ, როგორ მოაქცია ტყვე ქალმა მთელი სამეფო, რატომ კრძალავდნენ მეფეებს მოკვეთილ ნაძვთან და რას გვიამბობს სამი ათასწლეულის სამარხები.
theme: history
travelMode: walk
productId: ge.ambavi.tour.holy_mtskheta
illustration: svetitskhoveli
stopIds:
  - mtskheta-antioch-church
  - svetitskhoveli
  - mamulashvili-garden
  - samtavro
  - samtavro-necropolis
  - bebris-tsikhe
