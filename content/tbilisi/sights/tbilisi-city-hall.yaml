name:
  en: Old City Hall
  ru: Старая ратуша
  ka: საკრებულოს შენობა
aliases:
  - Tbilisi City Assembly
  - Sakrebulo
  - Городская дума
sightType: architecture
lat: 41.69273
lng: 44.80154
osmId: way/75312921
illustration: tower-2
photos:
  - file: tbilisi-city-hall-1.jpg
    author: Art Anderson
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Freedom_Square_-_panoramio.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Freedom_Square_-_panoramio.jpg?width=1600
description:
  en: |-
    The striped building with the clock tower began modestly, as a police headquarters with a fire lookout. In the 1880s it was remodelled for the city council, in the Moorish style that imperial architects thought suitable for the Caucasus, and it was enlarged again before the First World War. Look at the scalloped arches over the windows. Almost everything else on Freedom Square has been burned, toppled or renamed at least once, while this facade has gone on telling the time to each new government.
  ru: |-
    Полосатое здание с часовой башней начинало скромно, как полицейское управление с пожарной каланчой. В восьмидесятых годах девятнадцатого века его перестроили для городской думы в мавританском стиле, который считали подходящим для Кавказа. Обратите внимание на фестончатые арки окон. Почти всё на площади Свободы успело сгореть, упасть или сменить имя, а эти часы показывают время каждой новой власти.
  ka: |-
    საათის კოშკიანი ზოლიანი შენობა თავიდან პოლიციის სამმართველო იყო, სახანძრო კოშკურით. მეცხრამეტე საუკუნის ოთხმოციან წლებში ის ქალაქის სათათბიროსთვის მავრიტანულ სტილში გადააკეთეს, რომელიც იმპერიის არქიტექტორებს კავკასიისთვის შესაფერისად მიაჩნდათ. დააკვირდით სარკმლების დაკბილულ თაღებს. თავისუფლების მოედანზე თითქმის ყველაფერი დაიწვა, დაემხო ან სახელი იცვალა, ეს საათი კი ყოველ ახალ ხელისუფლებას დროს უჩვენებს.
