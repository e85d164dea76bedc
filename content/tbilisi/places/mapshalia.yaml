category: restaurant
name:
  en: Mapshalia
  ru: Мапшалия
  ka: მაფშალია
description:
  en: |-
    A tiny, inexpensive canteen serving the fiery food of Samegrelo beneath Soviet plaster reliefs. Try elarji, cornmeal stretched with cheese, and kharcho thick with walnuts.
  ru: |-
    Крошечная недорогая столовая с острой мегрельской кухней и советскими барельефами. Попробуйте тягучий эларджи и густое харчо с орехами.
  ka: |-
    პაწაწინა, იაფი სასადილო ცხარე მეგრული კერძებითა და საბჭოთა ბარელიეფებით. გასინჯეთ ელარჯი და სქელი ნიგვზიანი ხარჩო.
lat: 41.71553
lng: 44.79311
osmId: node/9645753697
hoursText: 10:00–22:00
