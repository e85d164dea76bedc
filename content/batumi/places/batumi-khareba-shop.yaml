category: shop
name:
  en: Winery Khareba Shop
  ru: Магазин винодельни «Хареба»
  ka: მეღვინეობა „ხარებას“ მაღაზია
description:
  en: |-
    The old-town outlet of a large producer with vineyards in both east and west Georgia, so you can compare a Kakhetian Saperavi with an Imeretian Krakhuna.
  ru: |-
    Магазин крупного производителя с виноградниками на востоке и западе страны: можно сравнить кахетинское саперави с имеретинской крахуной.
  ka: |-
    მსხვილი მწარმოებლის მაღაზია, რომელსაც ვენახები აღმოსავლეთშიც აქვს და დასავლეთშიც: კახურ საფერავს იმერულ კრახუნას შეადარებთ.
lat: 41.65088
lng: 41.63775
osmId: node/4174127692
