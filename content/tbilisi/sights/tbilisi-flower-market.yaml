name:
  en: Orbeliani Square Flower Market
  ru: Цветочный рынок на площади Орбелиани
  ka: ყვავილების ბაზარი ორბელიანის მოედანზე
aliases:
  - Kolmeurneoba Square
  - Колхозная площадь
sightType: market
lat: 41.69709
lng: 44.80316
osmId: way/1217421937
illustration: market-1
description:
  en: |-
    Older taxi drivers still call this Kolmeurneoba, or Collective Farm Square, after the Soviet produce market that stood here. The square has been repaved and its market hall turned into a food court, but the flower sellers have held their ground. Their buckets follow the seasons: violets and mimosa at the end of winter, then lilac, peonies and armfuls of roses. If you are invited to a Georgian home, buy here, and choose an odd number of stems. Even numbers are for funerals.
  ru: |-
    Таксисты постарше до сих пор зовут эту площадь Колхозной, по советскому рынку. Её заново замостили, рыночный зал превратили в фудкорт, но цветочницы остались на месте. Их вёдра следуют за сезоном: фиалки и мимоза в конце зимы, потом сирень, пионы и охапки роз. Если вас позвали в грузинский дом, покупайте букет здесь — и, конечно, с нечётным числом цветов.
  ka: |-
    ძველი ტაქსისტები ამ მოედანს დღემდე კოლმეურნეობას ეძახიან, საბჭოთა ბაზრის გამო. მოედანი განაახლეს, ბაზრის შენობა კვების სივრცედ აქციეს, მეყვავილეები კი ადგილზე დარჩნენ. მათი ვედროები სეზონს მიჰყვება: ზამთრის ბოლოს ია და მიმოზაა, მერე იასამანი, იორდასალამი და ვარდები. თუ სტუმრად მიდიხართ, თაიგული აქ იყიდეთ — რა თქმა უნდა, კენტი რაოდენობის ყვავილით.
