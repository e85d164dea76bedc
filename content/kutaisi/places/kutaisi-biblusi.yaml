category: shop
name:
  en: Biblusi
  ru: Библуси
  ka: ბიბლუსი
description:
  en: |-
    The central branch of Georgia's big bookshop chain. A children's alphabet book makes a cheap, beautiful souvenir, and will help you read the bus signs.
  ru: |-
    Центральный магазин крупной книжной сети. Детская азбука станет недорогим красивым сувениром и поможет читать таблички маршруток.
  ka: |-
    წიგნის მაღაზიების დიდი ქსელის ცენტრალური ფილიალი. საბავშვო ანბანის წიგნი უცხოელი მეგობრისთვის იაფი და ლამაზი საჩუქარია.
lat: 42.27201
lng: 42.70378
osmId: node/2690879252
