category: shop
name:
  en: Khareba Wine Shop
  ru: Винный магазин «Хареба»
  ka: ღვინის მაღაზია „ხარება“
description:
  en: |-
    The old-town shop of a large Georgian producer, useful for comparing qvevri and European-style wines if Kakheti is not on your route.
  ru: |-
    Магазин крупного винодела в старом городе. Можно сравнить вина из квеври и европейского стиля, не выезжая в Кахетию.
  ka: |-
    მსხვილი მწარმოებლის მაღაზია ძველ უბანში. ქვევრისა და ევროპული წესით დაყენებულ ღვინოებს კახეთში წაუსვლელად შეადარებთ.
lat: 41.84202
lng: 44.72281
osmId: node/3614832394
