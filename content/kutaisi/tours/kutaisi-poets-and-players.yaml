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
photos:
  - file: colchis-fountain-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_Colchis_Fountain,_Kutaisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_Colchis_Fountain,_Kutaisi.jpg?width=1600
stopIds:
  - kutaisi-classical-gymnasium
  - kutaisi-opera
  - kutaisi-boulevard
  - colchis-fountain
  - meskhishvili-theatre
  - kutaisi-annunciation-church
  - kutaisi-synagogue
waypoints:
  kutaisi-opera:
    - [42.27039, 42.70176]
    - [42.27066, 42.70174]
    - [42.27067, 42.70223]
  kutaisi-boulevard:
    - [42.27067, 42.70223]
    - [42.27067, 42.70278]
    - [42.27119, 42.70272]
  colchis-fountain:
    - [42.27137, 42.70487]
  meskhishvili-theatre:
    - [42.27142, 42.70512]
    - [42.27147, 42.7051]
    - [42.27167, 42.70522]
    - [42.27177, 42.70549]
  kutaisi-annunciation-church:
    - [42.27211, 42.7055]
    - [42.27208, 42.705]
    - [42.27362, 42.70498]
    - [42.27389, 42.70513]
    - [42.27412, 42.70538]
    - [42.2743, 42.70565]
    - [42.27446, 42.70601]
    - [42.27493, 42.70589]
  kutaisi-synagogue:
    - [42.27493, 42.70589]
    - [42.27446, 42.70602]
    - [42.27469, 42.70714]
    - [42.27448, 42.70724]
    - [42.27384, 42.70734]
    - [42.27362, 42.70755]
    - [42.27424, 42.70811]
    - [42.27426, 42.70912]
