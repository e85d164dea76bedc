name:
  en: Rainbow Hills
  ru: Цветные горы
  ka: ფერადი მთები
sightType: viewpoint
lat: 41.51539
lng: 45.28656
osmId: node/6190478560
radiusM: 400
illustration: nature-1
description:
  en: |-
    Stripes of rust, cream and grey run across these bare hills as if combed into them. Each is a layer of clay or sand, laid down flat millions of years ago and later tipped up; iron supplies the reds. Too little rain falls here for vegetation to hide the pattern. The colours are strongest when the sun is low. Watch the sky as well, for vultures patrol this half-desert.
  ru: |-
    Ржавые, кремовые и серые полосы тянутся по голым холмам, словно по ним прошлись гребнем. Каждая из них — слой глины или песка, отложенный миллионы лет назад и потом поднятый; красный цвет даёт железо. Дождей мало, и трава не скрывает рисунка. Ярче всего краски при низком солнце. Поглядывайте и на небо: над полупустыней кружат грифы.
  ka: |-
    შიშველ ბორცვებს ჟანგისფერი, ჩალისფერი და ნაცრისფერი ზოლები სავარცხლის კვალივით გასდევს. თითოეული მათგანი მილიონობით წლის წინ დალექილი და შემდეგ აზიდული თიხის ან ქვიშის შრეა; წითელ ფერს რკინა აძლევს. წვიმა იშვიათია და ბალახი ნახატს ვერ ფარავს. ფერები დაბალ მზეზე ყველაზე მკვეთრია. ცასაც ახედეთ: აქ ორბები ტრიალებენ.
