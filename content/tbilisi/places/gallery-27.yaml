category: shop
name:
  en: Gallery 27
  ru: Галерея 27
  ka: გალერეა 27
description:
  en: |-
    Handmade work by Georgian craftspeople, including textiles, ceramics and enamel jewellery. A dependable source of presents that were actually made in the country.
  ru: |-
    Ручная работа грузинских мастеров: текстиль, керамика, украшения с эмалью. Подарки, которые действительно сделаны в Грузии.
  ka: |-
    ქართველი ოსტატების ხელნაკეთი ნივთები: ქსოვილი, კერამიკა, მინანქრის სამკაული. საჩუქრები, რომლებიც მართლა საქართველოშია დამზადებული.
lat: 41.68944
lng: 44.79776
osmId: node/14054901091
hoursText: 12:00–19:00
