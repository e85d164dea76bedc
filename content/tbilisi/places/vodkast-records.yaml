category: shop
name:
  en: Vodkast Records
  ru: Vodkast Records
  ka: Vodkast Records
description:
  en: |-
    A record shop close to Fabrika and close to the club scene. Browse new and second-hand vinyl, and ask to hear releases by Georgian electronic producers.
  ru: |-
    Магазин пластинок рядом с «Фабрикой», тесно связанный с клубной сценой. Попросите поставить грузинскую электронику.
  ka: |-
    ფირფიტების მაღაზია „ფაბრიკასთან“, კლუბურ სცენასთან მჭიდროდ დაკავშირებული. ქართველი ელექტრონული მუსიკოსების ჩანაწერების მოსმენა ითხოვეთ.
lat: 41.70934
lng: 44.80288
osmId: node/5357323821
