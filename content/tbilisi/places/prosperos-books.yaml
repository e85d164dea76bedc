category: shop
name:
  en: Prospero's Books
  ru: Prospero's Books
  ka: პროსპეროს წიგნები
description:
  en: |-
    A long-established English-language bookshop, strong on the Caucasus. Look here for Georgian novels in translation, histories and maps before a trip to the mountains.
  ru: |-
    Давно работающий магазин книг на английском с хорошей полкой о Кавказе: переводы грузинской прозы, история и карты.
  ka: |-
    ინგლისურენოვანი წიგნების ძველი მაღაზია კავკასიის მდიდარი თაროთი: ქართული პროზის თარგმანები, ისტორიული წიგნები და რუკები.
lat: 41.70122
lng: 44.79422
osmId: node/1480241663
