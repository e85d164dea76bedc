name:
  en: Piazza
  ru: Пьяцца
  ka: პიაცა
aliases:
  - Piazza Square
  - Площадь Пьяцца
sightType: square
lat: 41.64955
lng: 41.64105
osmId: way/294880812
illustration: batumi-piazza
photos:
  - file: batumi-piazza-1.jpg
    author: Martin Cígler
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi,_st%C5%99ed_m%C4%9Bsta_-_panoramio.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi,_st%C5%99ed_m%C4%9Bsta_-_panoramio.jpg?width=1600
  - file: batumi-piazza-2.jpg
    author: Uwe Brodrecht
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Piazza,_a_townsquare_in_central_Batumi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Piazza,_a_townsquare_in_central_Batumi.jpg?width=1600
description:
  en: |-
    Begin with the ground. In the middle of this square lies a great round mosaic, its figures swirling in small pieces of coloured stone, and people often cross it with their eyes on the menus. Walk around its rim and the composition turns with you. Then look up at the arcades, the stained glass and the clock tower, which is in fact a hotel.

    It all suggests a corner of northern Italy that has been here for centuries. It was finished around 2010. The architect, Vazha Orbeladze, was designing for a city in a great hurry: after years of isolation under a local strongman, Batumi had been chosen as the shop window of a new Georgia, and it wanted an old European square without the wait.

    Critics called the result a stage set, and it does work like one. The buildings close in on every side, holding the sound, and the café tables face inward like the stalls of a theatre. Plácido Domingo has sung here. Stay for a moment and decide for yourself whether a place has to be old before it can be real.
  ru: |-
    Сначала посмотрите под ноги. Посреди площади лежит большая круглая мозаика, по которой часто проходят, глядя только в меню. Обойдите её по краю, и фигуры закружатся вместе с вами. Потом поднимите глаза на аркады, витражи и часовую башню, в которой на самом деле гостиница.

    Кажется, этот уголок Северной Италии стоит здесь веками. Закончили его около 2010 года. Архитектор Важа Орбеладзе работал для города, который очень спешил: после долгой изоляции при местном правителе Батуми выбрали витриной новой Грузии, и старинная европейская площадь понадобилась ему немедленно.

    Критики назвали её декорацией, и она действительно устроена как театр. Дома обступают её со всех сторон и держат звук, а столики смотрят в центр, словно партер. Здесь пел Пласидо Доминго. Задержитесь и решите сами, должно ли место состариться, чтобы стать настоящим.
  ka: |-
    ჯერ ძირს დაიხედეთ. მოედნის შუაში დიდი მრგვალი მოზაიკაა, რომელზეც ხშირად ისე გადადიან, რომ მენიუს თვალს არ აშორებენ. გარს შემოუარეთ და ფიგურებიც თქვენთან ერთად დატრიალდება. შემდეგ ახედეთ თაღებს, ვიტრაჟებს და საათის კოშკს, რომელშიც სინამდვილეში სასტუმროა.

    გეგონებათ, ჩრდილოეთ იტალიის ეს კუთხე აქ საუკუნეებია დგას. არადა, ის დაახლოებით 2010 წელს დასრულდა. არქიტექტორი ვაჟა ორბელაძე ქალაქისთვის მუშაობდა, რომელსაც ძალიან ეჩქარებოდა: ხანგრძლივი კარჩაკეტილობის შემდეგ ბათუმი ახალი საქართველოს ვიტრინად აირჩიეს და ძველი ევროპული მოედანი დაუყოვნებლივ დასჭირდა.

    კრიტიკოსებმა მას დეკორაცია უწოდეს და ის მართლაც თეატრივითაა მოწყობილი. შენობები ყველა მხრიდან ერტყმის და ხმას აკავებს, მაგიდები კი პარტერივით ცენტრისკენ იყურება. აქ პლასიდო დომინგოს უმღერია. ცოტა ხანს შეჩერდით და თავად გადაწყვიტეთ, აუცილებელია თუ არა, ადგილი დაძველდეს, რომ ნამდვილი გახდეს.
