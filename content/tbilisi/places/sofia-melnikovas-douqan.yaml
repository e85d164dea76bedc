category: restaurant
name:
  en: Sofia Melnikova's Fantastic Douqan
  ru: Фантастический духан Софии Мельниковой
  ka: სოფია მელნიკოვას ფანტასტიური დუქანი
description:
  en: |-
    A vine-shaded yard behind the Literature Museum, named for an actress adored by Tbilisi's Futurists. Hard to find, easy to stay in, and known for its khinkali.
  ru: |-
    Увитый зеленью двор за Музеем литературы, названный в честь музы тифлисских футуристов. Найти его трудно, зато хинкали того стоят.
  ka: |-
    მწვანეში ჩაფლული ეზო ლიტერატურის მუზეუმის უკან, ტფილისელი ფუტურისტების მუზის სახელით. ძნელი მისაგნებია, მაგრამ ხინკალი ამად ღირს.
lat: 41.69972
lng: 44.7989
osmId: node/3088997673
hoursText: 12:00–02:00
