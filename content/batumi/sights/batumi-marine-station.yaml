name:
  en: Marine Station
  ru: Морской вокзал
  ka: საზღვაო ვაგზალი
aliases:
  - Batumi Port
  - Батумский порт
sightType: architecture
lat: 41.6503
lng: 41.645
isCoordinateVerified: false
radiusM: 100
illustration: architecture-2
photos:
  - file: batumi-port-1.jpg
    author: Andrzej Wójtowicz
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_-_Marine_Station_(9458309635).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_-_Marine_Station_(9458309635).jpg?width=1600
description:
  en: |-
    With its great arched window and needle of a spire, the passenger terminal was built to be seen first from a deck. In Soviet times white liners worked their way here from Odessa by way of Yalta and Sochi, and Batumi was the end of the line, since Turkey lay behind a sealed border. Today the quay belongs mostly to anglers. Across the water, tankers still load the cargo that made the city.
  ru: |-
    Вокзал с огромным арочным окном и иглой шпиля строили так, чтобы впервые его видели с палубы. В советское время белые лайнеры шли сюда из Одессы через Ялту и Сочи, и Батуми был конечной: дальше лежала закрытая турецкая граница. Теперь на причале хозяйничают рыбаки, а напротив по-прежнему грузятся танкеры.
  ka: |-
    დიდი თაღოვანი სარკმლითა და ნემსივით შპილით ეს ვაგზალი გემბანიდან დასანახად აშენდა. საბჭოთა დროს თეთრი ლაინერები აქ ოდესიდან, იალტისა და სოჭის გავლით მოდიოდნენ და ბათუმი ბოლო გაჩერება იყო: იქით თურქეთის ჩაკეტილი საზღვარი იწყებოდა. დღეს ნავმისადგომი მეთევზეებს ეკუთვნით, მოპირდაპირე მხარეს კი კვლავ ტანკერები იტვირთება.
