category: restaurant
name:
  en: Ethno Tsiskvili
  ru: Этно Цисквили
  ka: ეთნო წისქვილი
description:
  en: |-
    A large riverside restaurant with a watermill, a waterfall and evening shows of folk song and dance. Best with a group; take a taxi from the centre.
  ru: |-
    Большой ресторан у реки с мельницей, водопадом и вечерними народными песнями и танцами. Лучше ехать компанией, на такси.
  ka: |-
    დიდი მდინარისპირა რესტორანი წისქვილით, ჩანჩქერითა და საღამოს ფოლკლორული პროგრამით. უმჯობესია, მეგობრებთან ერთად, ტაქსით წახვიდეთ.
lat: 41.77123
lng: 44.77995
osmId: way/145021000
