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
waypoints:
  georgian-national-museum:
    - [41.6936, 44.80129]
    - [41.69417, 44.80104]
    - [41.69517, 44.80047]
    - [41.6959, 44.79992]
  tbilisi-youth-palace:
    - [41.6959, 44.79992]
    - [41.69623, 44.79967]
  parliament:
    - [41.69623, 44.79967]
    - [41.697, 44.79913]
  kashveti:
    - [41.697, 44.79913]
    - [41.69739, 44.7989]
    - [41.69763, 44.7996]
    - [41.69801, 44.79964]
    - [41.69789, 44.7991]
  rustaveli-theatre:
    - [41.69789, 44.7991]
    - [41.69801, 44.79964]
    - [41.69858, 44.7997]
    - [41.69856, 44.79938]
    - [41.6986, 44.79846]
    - [41.69857, 44.79825]
    - [41.69897, 44.79795]
    - [41.69944, 44.79735]
  tbilisi-opera:
    - [41.69944, 44.79735]
    - [41.70015, 44.79644]
    - [41.70077, 44.79575]
  rustaveli-monument:
    - [41.70077, 44.79575]
    - [41.70137, 44.79506]
    - [41.70209, 44.79409]
    - [41.70258, 44.79333]
    - [41.70278, 44.79288]
    - [41.70307, 44.79175]
    - [41.70364, 44.7905]
    - [41.70402, 44.79029]
