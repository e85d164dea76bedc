category: shop
name:
  en: Wine Gallery
  ru: Винная галерея
  ka: ღვინის გალერეა
description:
  en: |-
    A spacious left-bank wine shop with bottles from every Georgian region, as well as chacha and brandy. A practical last stop before packing your suitcase.
  ru: |-
    Просторный магазин на левом берегу: вина всех областей Грузии, чача и бренди. Удобно зайти перед отъездом.
  ka: |-
    ვრცელი მაღაზია მარცხენა სანაპიროზე: საქართველოს ყველა კუთხის ღვინო, ჭაჭა და ბრენდი. გამგზავრების წინ შესავლელად მოსახერხებელია.
lat: 41.70634
lng: 44.80316
osmId: node/4336241789
