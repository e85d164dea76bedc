title:
  en: Poets, Players and Prayers
  ru: Поэты, актёры и молитвы
  ka: პოეტები, მსახიობები და ლოცვები
description:
  en: |-
    Kutaisi believes that it is the wittiest and most cultivated town in Georgia, and has evidence. Meet the schoolboys who became its poets, the composers and actors who started here, and the Catholic and Jewish neighbours whose quarters lie just behind the main square. An easy, mostly level stroll.
  ru: |-
    Кутаиси считает себя самым остроумным и образованным городом Грузии, и у него есть доказательства. Познакомьтесь с гимназистами, ставшими поэтами, с композиторами и актёрами, с католиками и евреями, чьи кварталы начинаются сразу за главной площадью. Лёгкая прогулка почти без подъёмов.
  ka: |-
    ქუთაისს თავი საქართველოს ყველაზე ენამახვილ და განათლებულ ქალაქად მიაჩნია და საბუთიც აქვს. გაიცანით პოეტებად ქცეული გიმნაზისტები, კომპოზიტორები და მსახიობები, აგრეთვე კათოლიკე და ებრაელი მეზობლები, რომელთა უბნები მთავარი მოედნის უკანვე იწყება. მსუბუქი გასეირნებაა, თითქმის უაღმართოდ.
theme: culture
travelMode: walk
productId: ge.ambavi.tour.kutaisi_poets_and_players
illustration: colchis-fountain
stopIds:
  - kutaisi-classical-gymnasium
  - kutaisi-opera
  - kutaisi-boulevard
  - colchis-fountain
  - meskhishvili-theatre
  - kutaisi-annunciation-church
  - kutaisi-synagogue
