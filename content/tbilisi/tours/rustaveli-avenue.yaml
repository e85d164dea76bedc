title:
  en: Rustaveli Avenue
  ru: Проспект Руставели
  ka: რუსთაველის გამზირი
description:
  en: |-
    Georgia's main street is its stage. Under these plane trees the country declared independence, mourned its dead, and queued for Verdi and Shakespeare. Walk the length of it, almost all on the level, past the gold of Colchis, two great theatres and the poet whom every Georgian can quote.
  ru: |-
    Главная улица Грузии — её сцена. Под этими платанами страна провозглашала независимость, оплакивала погибших и стояла в очередях на Верди и Шекспира. Ровный маршрут мимо золота Колхиды и двух великих театров к поэту, которого цитирует каждый грузин.
  ka: |-
    საქართველოს მთავარი ქუჩა მისი სცენაცაა. ამ ჭადრების ქვეშ ქვეყანა დამოუკიდებლობას აცხადებდა, დაღუპულებს გლოვობდა და ვერდისა თუ შექსპირის სანახავად რიგში იდგა. გზად კოლხური ოქრო, ორი დიდი თეატრი და პოეტი შეგხვდებათ, რომლის სტრიქონებიც ყველამ ზეპირად იცის.
theme: culture
travelMode: walk
productId: ge.ambavi.tour.rustaveli_avenue
illustration: tbilisi-opera
photos:
  - file: tbilisi-opera-1.jpg
    author: Francisco Anzola
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:National_Opera_House._Tbilisi,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/National_Opera_House._Tbilisi,_Georgia.jpg?width=1600
stopIds:
  - freedom-square
  - georgian-national-museum
  - tbilisi-youth-palace
  - parliament
  - kashveti
  - rustaveli-theatre
  - tbilisi-opera
  - rustaveli-monument
waypoints:
  georgian-national-museum:
    - [41.69361, 44.80129]
    - [41.69418, 44.80104]
    - [41.69517, 44.80047]
    - [41.6959, 44.79993]
  tbilisi-youth-palace:
    - [41.6959, 44.79993]
    - [41.69622, 44.79967]
  parliament:
    - [41.69622, 44.79967]
    - [41.69699, 44.79913]
  kashveti:
    - [41.69699, 44.79913]
    - [41.69778, 44.79867]
  rustaveli-theatre:
    - [41.69794, 44.79922]
    - [41.69779, 44.79866]
    - [41.6988, 44.79809]
    - [41.69912, 44.79778]
    - [41.69944, 44.79735]
  tbilisi-opera:
    - [41.69944, 44.79735]
    - [41.70015, 44.79644]
    - [41.70081, 44.79571]
  rustaveli-monument:
    - [41.70081, 44.79571]
    - [41.70137, 44.79506]
    - [41.70209, 44.79409]
    - [41.70258, 44.79333]
    - [41.70278, 44.79288]
    - [41.70307, 44.79175]
    - [41.70364, 44.79051]
    - [41.70403, 44.79029]
