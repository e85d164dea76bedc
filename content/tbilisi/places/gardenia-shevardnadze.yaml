category: shop
name:
  en: Gardenia Shevardnadze
  ru: Гардения Шеварднадзе
  ka: გარდენია შევარდნაძე
description:
  en: |-
    Gardener Zura Shevardnadze's plant nursery on the edge of town is a romantic garden in its own right, with old greenhouses and a café. Worth the taxi in spring.
  ru: |-
    Питомник садовника Зуры Шеварднадзе на окраине сам стал романтическим садом с оранжереями и кафе. Весной стоит поездки.
  ka: |-
    მებაღე ზურა შევარდნაძის სანერგე ქალაქის განაპირას თავად ქცეულა რომანტიკულ ბაღად, სათბურებითა და კაფეთი. გაზაფხულზე ნამდვილად ღირს წასვლა.
lat: 41.73112
lng: 44.83072
osmId: way/371083612
hoursText: 10:00–22:00
