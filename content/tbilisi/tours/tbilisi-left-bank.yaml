title:
  en: Fabrika and the Left Bank
  ru: «Фабрика» и левый берег
  ka: „ფაბრიკა“ და მარცხენა სანაპირო
description:
  en: |-
    See how Tbilisi lives now. Cross the river from a skaters' park to the old German quarter, where a sewing factory has become the city's living room, then go on to its loudest market and the football stadium with a techno club underneath. Start before lunch to catch the market in full cry.
  ru: |-
    Посмотрите, как Тбилиси живёт сегодня. Из парка скейтеров — за реку, в бывший немецкий квартал, где швейная фабрика стала городской гостиной, а дальше на самый шумный рынок и к стадиону с техно-клубом в подвале. Выходите до обеда, чтобы застать торговлю.
  ka: |-
    ნახეთ, როგორ ცხოვრობს თბილისი დღეს. სკეიტერების ბაღიდან მტკვრის გაღმა, ყოფილ გერმანულ უბანში გადახვალთ, სადაც სამკერვალო ფაბრიკა შეხვედრის ადგილად იქცა, მერე კი ყველაზე ხმაურიან ბაზარსა და სტადიონს მიადგებით, რომლის ქვეშაც ტექნოკლუბია. ბაზრისთვის ჯობია დილით გახვიდეთ.
theme: contemporary
travelMode: walk
productId: ge.ambavi.tour.tbilisi_left_bank
illustration: fabrika
stopIds:
  - dedaena-park
  - aghmashenebeli-avenue
  - fabrika
  - marjanishvili-square
  - marjanishvili-theatre
  - dezerter-bazaar
  - dinamo-arena
