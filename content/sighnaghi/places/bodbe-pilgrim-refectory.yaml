category: restaurant
name:
  en: Piligrimi
  ru: Пилигрими
  ka: პილიგრიმი
description:
  en: |-
    A place to eat by the entrance to Bodbe Convent, welcome after the long climb back from Saint Nino's spring.
  ru: |-
    Трапезная у входа в Бодбийский монастырь, очень кстати после долгого подъёма от источника святой Нино.
  ka: |-
    სატრაპეზო ბოდბის მონასტრის შესასვლელთან, სწორედ ის, რაც წმინდა ნინოს წყაროდან ამოსვლის შემდეგ გჭირდებათ.
lat: 41.60642
lng: 45.93177
osmId: node/1182750219
