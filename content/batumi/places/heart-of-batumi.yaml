category: restaurant
name:
  en: Heart of Batumi
  ru: Сердце Батуми
  ka: ბათუმის გული
description:
  en: |-
    A small, cheerfully decorated old-town dining room serving Georgian standards to a steady stream of visitors. In summer you may have to wait for a table.
  ru: |-
    Маленький нарядный зал в старом городе с грузинской классикой в меню. Летом столика иногда приходится ждать.
  ka: |-
    პატარა, ხალისიანად მორთული დარბაზი ძველ ქალაქში, ქართული კლასიკური კერძებით. ზაფხულში მაგიდისთვის ლოდინი შეიძლება მოგიწიოთ.
lat: 41.65076
lng: 41.63959
osmId: node/4243316593
