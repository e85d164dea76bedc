title:
  en: 'Kakheti: Kings and Monks'
  ru: 'Кахетия: цари и монахи'
  ka: 'კახეთი: მეფეები და ბერები'
description:
  en: |-
    A full day's drive from the forests above Telavi to the foot of the Caucasus. Six stops tell of a queen who left her husband, a school that may have taught Rustaveli, a cathedral with its own wine cellar and a capital wiped off the map.
  ru: |-
    Поездка на целый день от лесов над Телави к подножию Кавказа. Шесть остановок: царица, ушедшая от мужа, школа, где мог учиться Руставели, собор с винным погребом и столица, стёртая с карты.
  ka: |-
    ერთდღიანი მოგზაურობა თელავის ტყეებიდან კავკასიონის ძირამდე. ექვსი გაჩერება გიამბობთ ქმარს გაშორებულ დედოფალზე, სკოლაზე, სადაც შესაძლოა რუსთაველი სწავლობდა, მარნიან ტაძარსა და მიწასთან გასწორებულ დედაქალაქზე.
theme: history
travelMode: drive
productId: ge.ambavi.tour.kakheti_kings_and_monks
illustration: alaverdi
stopIds:
  - dzveli-shuamta
  - akhali-shuamta
  - ikalto
  - alaverdi
  - gremi
  - nekresi
