category: bar
name:
  en: 8000 Vintages
  ru: 8000 Vintages
  ka: 8000 მოსავალი
description:
  en: |-
    Half shop, half bar, with walls of bottles chosen by blind tasting. The name counts the harvests since wine was first made in Georgia. This is the Saburtalo branch.
  ru: |-
    Наполовину магазин, наполовину бар в Сабуртало; вина отбирают вслепую. Название напоминает, сколько урожаев собрала Грузия.
  ka: |-
    ნახევრად მაღაზია, ნახევრად ბარი საბურთალოზე; ღვინოებს ბრმა დეგუსტაციით არჩევენ. სახელი ქართული მეღვინეობის ასაკს გვახსენებს.
lat: 41.72125
lng: 44.76472
osmId: node/4968314229
hoursText: 11:00–01:00
