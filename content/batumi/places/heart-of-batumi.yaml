category: restaurant
name:
  en: Heart of Batumi
  ru: Сердце Батуми
  ka: ბათუმის გული
description:
  en: |-
    A small old-town restaurant serving the Georgian standards. In summer you may have to wait for a table.
  ru: |-
    Небольшой ресторан в старом городе с грузинской классикой в меню. Летом столика иногда приходится ждать.
  ka: |-
    პატარა რესტორანი ძველ ქალაქში, ქართული კლასიკური კერძებით. ზაფხულში მაგიდისთვის ლოდინი შეიძლება მოგიწიოთ.
lat: 41.65076
lng: 41.63959
osmId: node/4243316593
