category: bar
name:
  en: Bassiani
  ru: Бассиани
  ka: ბასიანი
description:
  en: |-
    The techno club in a drained swimming pool beneath Dinamo stadium, and a symbol of the city's liberal youth. Entry is selective, and photography is forbidden.
  ru: |-
    Техно-клуб в осушенном бассейне под стадионом «Динамо», символ свободной городской молодёжи. Строгий фейсконтроль, снимать запрещено.
  ka: |-
    ტექნოკლუბი „დინამოს“ სტადიონის ქვეშ, დაცლილ აუზში, თავისუფალი ახალგაზრდობის სიმბოლო. შესასვლელში ფეისკონტროლია, გადაღება აკრძალულია.
lat: 41.72277
lng: 44.79082
osmId: node/4367002390
