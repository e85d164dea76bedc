title:
  en: Fabrika and the Left Bank
  ru: «Фабрика» и левый берег
  ka: „ფაბრიკა“ და მარცხენა სანაპირო
description:
  en: |-
    See how Tbilisi lives now. Cross the river from a skaters' park to the old German quarter, where a sewing factory has become the city's living room, then go on to its loudest market and the football stadium with a techno club underneath. Start before lunch to catch the market in full cry.
  ru: |-
    Посмотрите, как Тбилиси живёт сегодня. Из парка скейтеров — за реку, в бывший немецкий квартал, где швейная фабрика стала городской гостиной, а дальше на самый шумный рынок и к стадиону с техноклубом в подвале. Выходите до обеда, чтобы застать торговлю.
  ka: |-
    ნახეთ, როგორ ცხოვრობს თბილისი დღეს. სკეიტერების ბაღიდან მტკვრის გაღმა, ყოფილ გერმანულ უბანში გადახვალთ, სადაც სამკერვალო ფაბრიკა შეხვედრის ადგილად იქცა, მერე კი ყველაზე ხმაურიან ბაზარსა და სტადიონს მიადგებით, რომლის ქვეშაც ტექნოკლუბია. ბაზრისთვის ჯობია დილით გახვიდეთ.
theme: contemporary
travelMode: walk
productId: ge.ambavi.tour.tbilisi_left_bank
illustration: fabrika
photos:
  - file: aghmashenebeli-avenue-1.jpg
    author: Francisco Anzola
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Aghmashenebeli_Avenue,_Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Aghmashenebeli_Avenue,_Tbilisi.jpg?width=1600
stopIds:
  - dedaena-park
  - aghmashenebeli-avenue
  - fabrika
  - marjanishvili-square
  - marjanishvili-theatre
  - dezerter-bazaar
  - dinamo-arena
waypoints:
  aghmashenebeli-avenue:
    - [41.70121, 44.80335]
    - [41.70261, 44.80466]
    - [41.70291, 44.8049]
    - [41.70345, 44.80337]
    - [41.70367, 44.80292]
    - [41.70473, 44.80142]
  fabrika:
    - [41.70477, 44.80136]
    - [41.70687, 44.80237]
    - [41.70786, 44.8029]
    - [41.70892, 44.80333]
    - [41.70901, 44.80328]
    - [41.7092, 44.80299]
  marjanishvili-square:
    - [41.70974, 44.80279]
    - [41.7101, 44.80255]
    - [41.71134, 44.80155]
    - [41.70961, 44.79735]
    - [41.70924, 44.79763]
  marjanishvili-theatre:
    - [41.70924, 44.79763]
    - [41.70961, 44.79735]
    - [41.70865, 44.79493]
    - [41.70884, 44.7948]
  dezerter-bazaar:
    - [41.70884, 44.7948]
    - [41.70944, 44.7944]
    - [41.71059, 44.79652]
    - [41.71819, 44.791]
    - [41.71938, 44.79376]
    - [41.72052, 44.79308]
    - [41.72073, 44.79369]
    - [41.72081, 44.79382]
  dinamo-arena:
    - [41.72149, 44.79386]
    - [41.72111, 44.79271]
    - [41.7224, 44.79193]
    - [41.72163, 44.78982]
    - [41.72215, 44.78974]
