category: shop
name:
  en: Temi Community Shop
  ru: Лавка общины «Теми»
  ka: სათემო მაღაზია „თემი“
description:
  en: |-
    Wine and handmade goods from a community in Gremi village that gives a home and work to people with disabilities and others in need.
  ru: |-
    Вино и изделия ручной работы от общины в селе Греми, которая даёт дом и работу людям с инвалидностью и нуждающимся.
  ka: |-
    ღვინო და ხელნაკეთი ნივთები გრემის თემისგან, რომელიც შეზღუდული შესაძლებლობის მქონე და გაჭირვებულ ადამიანებს ჭერსა და საქმეს აძლევს.
lat: 42.01667
lng: 45.67471
osmId: node/6567856497
