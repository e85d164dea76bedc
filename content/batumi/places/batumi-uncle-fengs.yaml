category: restaurant
name:
  en: Uncle Feng's
  ru: Uncle Feng's
  ka: Uncle Feng's
description:
  en: |-
    Chinese home cooking in a small old-town room, popular with Batumi's foreign residents. Noodles and stir-fries make a welcome change after a week of bread and cheese.
  ru: |-
    Домашняя китайская кухня в маленьком зале старого города. Лапша и блюда из вока радуют после недели хлеба и сыра.
  ka: |-
    ჩინური შინაური სამზარეულო ძველი ქალაქის პატარა დარბაზში. ატრია და ვოკის კერძები ცომისა და ყველის შემდეგ სასიამოვნო ცვლილებაა.
lat: 41.6512
lng: 41.64224
osmId: node/4616512689
