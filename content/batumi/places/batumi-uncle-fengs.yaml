category: restaurant
name:
  en: Uncle Feng's
  ru: Uncle Feng's
  ka: Uncle Feng's
description:
  en: |-
    Chinese cooking in the old town. Noodles and stir-fries make a welcome change after a week of bread and cheese.
  ru: |-
    Китайская кухня в старом городе. Лапша и блюда из вока радуют после недели хлеба и сыра.
  ka: |-
    ჩინური სამზარეულო ძველ ქალაქში. ატრია და ვოკის კერძები ერთი კვირის ხაჭაპურის შემდეგ ნამდვილად გესიამოვნებათ.
lat: 41.6512
lng: 41.64224
osmId: node/4616512689
