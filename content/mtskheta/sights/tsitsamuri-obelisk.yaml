name:
  en: Ilia Chavchavadze Memorial
  ru: Обелиск Ильи Чавчавадзе
  ka: ილია ჭავჭავაძის ობელისკი
aliases:
  - Tsitsamuri
  - Цицамури
  - წიწამური
sightType: monument
lat: 41.85765
lng: 44.73374
osmId: node/937593937
radiusM: 80
illustration: artwork-1
description:
  en: |-
    On this stretch of road, in 1907, gunmen stopped an open carriage and shot Ilia Chavchavadze as he travelled with his wife to their house at Saguramo. Poet, editor and banker, he had spent his life persuading Georgians that they were still a nation, bound by homeland, language and faith. Who ordered the killing is argued over to this day. The Church has since made him a saint, and everyone simply calls him Ilia.
  ru: |-
    На этой дороге в 1907 году вооружённые люди остановили коляску и застрелили Илью Чавчавадзе, ехавшего с женой в Сагурамо. Поэт, редактор и банкир, он всю жизнь убеждал грузин, что они остаются нацией, которую держат отечество, язык и вера. О заказчиках убийства спорят до сих пор. Церковь причислила его к святым, а в народе он просто Илья.
  ka: |-
    ამ გზაზე 1907 წელს შეიარაღებულმა პირებმა ეტლი გააჩერეს და მეუღლესთან ერთად საგურამოში მიმავალი ილია ჭავჭავაძე მოკლეს. პოეტი, რედაქტორი და ბანკირი მთელი ცხოვრება ახსენებდა ქართველებს სამ საუნჯეს: მამულს, ენასა და სარწმუნოებას. მკვლელობის დამკვეთზე დღემდე დავობენ. ეკლესიამ ის წმინდანად შერაცხა, ხალხისთვის კი უბრალოდ ილიაა.
