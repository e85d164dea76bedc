category: restaurant
name:
  en: Our Garden
  ru: Наш сад
  ka: ჩვენი ბაღი
description:
  en: |-
    A garden café on the hill beside Bagrati Cathedral. Rest here after the climb, with a glass of house wine and the town spread below.
  ru: |-
    Кафе в саду на холме у храма Баграта. Отдохните после подъёма с бокалом домашнего вина и видом на город.
  ka: |-
    ბაღში მოწყობილი კაფე ბაგრატის ტაძართან. აღმართის შემდეგ აქ ჭიქა ოჯახის ღვინითა და ქალაქის ხედით დაისვენეთ.
lat: 42.27699
lng: 42.70297
osmId: node/5257525321
