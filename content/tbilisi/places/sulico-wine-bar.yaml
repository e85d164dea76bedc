category: bar
name:
  en: Sulico Wine Bar
  ru: Винный бар «Сулико»
  ka: ღვინის ბარი „სულიკო“
description:
  en: |-
    A calm spot in Vera for wines from small cellars, with a kitchen good enough to turn a tasting into dinner. Suits a quiet conversation.
  ru: |-
    Спокойное место в районе Вера: вина небольших хозяйств и кухня, с которой дегустация легко превращается в ужин.
  ka: |-
    მშვიდი ადგილი ვერაზე: მცირე მარნების ღვინოები და სამზარეულო, რომლის წყალობითაც დეგუსტაცია ადვილად იქცევა ვახშმად.
lat: 41.70429
lng: 44.78425
osmId: node/3156150103
