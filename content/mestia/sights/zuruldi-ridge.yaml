name:
  en: Zuruldi Ridge
  ru: Хребет Зурульди
  ka: ზურულდის ქედი
aliases:
  - Hatsvali
  - Хацвали
  - ჰაწვალი
sightType: viewpoint
lat: 43.00874
lng: 42.73862
osmId: node/9942247822
radiusM: 400
illustration: cableway-1
description:
  en: |-
    From the streets of Mestia, the nearest slopes hide Ushba almost completely. Ride the Hatsvali lifts to this ridge, at about 2,300 metres, and the whole mountain stands up across the valley. In winter this is a ski area; in summer an easy track runs east along the crest through birches and rhododendron, with Tetnuldi ahead. Few views this wide in Svaneti cost so little breath.
  ru: |-
    С улиц Местии ближние склоны почти целиком закрывают Ушбу. Поднимитесь по канатной дороге Хацвали на этот гребень, примерно на 2300 метров, и гора встанет во весь рост. Зимой здесь катаются на лыжах, летом лёгкая дорога ведёт на восток среди берёз и рододендронов, навстречу Тетнульду. Мало где в Сванетии такая панорама достаётся без усилий.
  ka: |-
    მესტიის ქუჩებიდან უშბას ახლო ფერდობები თითქმის მთლიანად ფარავს. ჰაწვალის საბაგიროთი ამ ქედზე, დაახლოებით 2300 მეტრზე ამოდით და მთა მთელი ტანით წამოიმართება. ზამთარში აქ თხილამურებით სრიალებენ, ზაფხულში კი იოლი გზა არყნარსა და დეკიანში თეთნულდისკენ მიდის. ასეთ პანორამას სვანეთში ასე უშრომლად იშვიათად ნახავთ.
visitorInfo:
  en: The lifts stop in strong wind and between seasons. Ask the time of the last ride down.
  ru: Подъёмники не работают в сильный ветер и в межсезонье. Узнайте время последнего спуска.
  ka: ძლიერ ქარსა და სეზონებს შორის საბაგირო ჩერდება. იკითხეთ ბოლო დაშვების დრო.
