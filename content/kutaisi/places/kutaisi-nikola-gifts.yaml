category: shop
name:
  en: Nikola Gifts
  ru: Сувениры «Никола»
  ka: საჩუქრები „ნიკოლა“
description:
  en: |-
    A shop for traditional Georgian souvenirs a minute from the central garden. Useful for small presents on the way to an early flight.
  ru: |-
    Магазин традиционных грузинских сувениров в минуте от центрального сада. Пригодится, если подарки остались на последний день.
  ka: |-
    ტრადიციული ქართული სუვენირების მაღაზია ცენტრალური ბაღიდან ერთი წუთის სავალზე. გამოგადგებათ, თუ საჩუქრები ბოლო დღისთვის დაგრჩათ.
lat: 42.27018
lng: 42.70461
osmId: node/4502773089
