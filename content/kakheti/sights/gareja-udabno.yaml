name:
  en: Udabno Cave Monastery
  ru: Пещерный монастырь Удабно
  ka: უდაბნოს მონასტერი
sightType: monastery
lat: 41.44158
lng: 45.37698
osmId: node/425055055
radiusM: 200
illustration: nature-3
description:
  en: |-
    On the far side of this ridge, a row of caves looks out over the steppe of Azerbaijan. Their fronts have fallen away, leaving thousand-year-old frescoes open to the sky. The best known is a Last Supper in the refectory, above the low stone tables where monks ate. Gareja had its own school of painting, which survived Mongol raids and, later, a Soviet firing range. The border along the crest has never been agreed.
  ru: |-
    За этим гребнем ряд пещер смотрит на степи Азербайджана. Передние стены обрушились, и тысячелетние фрески остались под открытым небом. Самая известная, «Тайная вечеря», написана в трапезной над низкими каменными столами. У Гареджи была своя школа живописи, и её работы пережили монголов и советский полигон. Граница по гребню до сих пор не согласована.
  ka: |-
    ქედის გადაღმა გამოქვაბულების რიგი აზერბაიჯანის ველებს გადაჰყურებს. წინა კედლები ჩამოიშალა და ათასწლოვანი ფრესკები ღია ცის ქვეშ დარჩა. ყველაზე ცნობილი, „საიდუმლო სერობა“, სატრაპეზოშია, ქვის დაბალი მაგიდების თავზე. გარეჯს საკუთარი სამხატვრო სკოლა ჰქონდა, რომლის ნამუშევრებმა მონღოლებსაც გაუძლო და საბჭოთა პოლიგონსაც. ქედზე საზღვარი დღემდე შეუთანხმებელია.
visitorInfo:
  en: The ridge has been closed to visitors for long periods since 2019. Do not go up unless the border guards allow it.
  ru: С 2019 года гребень подолгу закрыт. Не поднимайтесь без разрешения пограничников.
  ka: 2019 წლიდან ქედი ხშირად დაკეტილია. მესაზღვრეების ნებართვის გარეშე ნუ ახვალთ.
