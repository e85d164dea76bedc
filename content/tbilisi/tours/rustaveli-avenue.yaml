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
stopIds:
  - freedom-square
  - georgian-national-museum
  - tbilisi-youth-palace
  - parliament
  - kashveti
  - rustaveli-theatre
  - tbilisi-opera
  - rustaveli-monument
