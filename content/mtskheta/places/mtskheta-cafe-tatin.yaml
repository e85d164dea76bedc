category: restaurant
name:
  en: Café Tatin
  ru: Кафе «Татин»
  ka: კაფე „ტატინი“
description:
  en: |-
    A small café behind Svetitskhoveli with a menu that is part Georgian and part French. Suits a light lunch between churches.
  ru: |-
    Маленькое кафе за Светицховели с грузинскими и французскими блюдами. Подходит для лёгкого обеда между храмами.
  ka: |-
    პატარა კაფე სვეტიცხოვლის უკან, ქართული და ფრანგული კერძებით. კარგია მსუბუქი სადილისთვის.
lat: 41.84305
lng: 44.72191
osmId: node/5101112223
hoursText: 10:00–20:00
