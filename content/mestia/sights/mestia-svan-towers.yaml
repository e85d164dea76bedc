name:
  en: Svan Towers
  ru: Сванские башни
  ka: სვანური კოშკები
sightType: tower
lat: 43.04608
lng: 42.72993
osmId: way/301177230
radiusM: 60
illustration: tower-1
photos:
  - file: mestia-towers-1.jpg
    author: Anne Sande
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia_April_2025.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia_April_2025.jpg?width=1600
  - file: mestia-towers-3.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia,_June,_2018-2.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia,_June,_2018-2.jpg?width=1600
  - file: mestia-towers-5.jpg
    author: Dmytro Balkhovitin
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia,_evening.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia,_evening.jpg?width=1600
description:
  en: |-
    Stand close to the tower and look up. The walls lean gently inward as they rise, thick at the base and thinner with every floor, which has helped them through centuries of earthquakes and avalanches. Under the roof runs a row of little hooded arches. They are open underneath, so that stones could be dropped on anyone below. The original entrance is well above the ground, and the ladder could be pulled in.

    Most Svan towers are thought to date from between the ninth and thirteenth centuries. Elsewhere people built one wall around a village; here every family built for itself, because the enemy might be next door. A killing demanded a killing in return, and a household could be shut in for weeks while mediators agreed on a price for peace.

    In ordinary times nobody lived up there. The family wintered in the adjoining hall, called a machubi, around an open hearth, with the cattle stalled along the walls and the beds above them for warmth.
  ru: |-
    Подойдите к башне и посмотрите вверх. Стены слегка наклонены внутрь и с каждым этажом тоньше: это помогло им выдержать века землетрясений и лавин. Под крышей идёт ряд маленьких арок. Снизу они открыты, чтобы бросать камни на нападающих. Старый вход находится высоко над землёй, а лестницу втягивали внутрь.

    Большинство башен относят ко времени с девятого по тринадцатый век. В других краях стеной обносили всё село, а здесь каждая семья строила для себя, ведь враг мог жить по соседству. Кровь требовала крови, и род неделями сидел взаперти, пока посредники договаривались о цене мира.

    В спокойное время наверху не жили. Зимовали в соседнем доме, мачуби, у открытого очага: вдоль стен стоял скот, а над ним, в тепле, спали люди.
  ka: |-
    კოშკს მიუახლოვდით და ახედეთ. კედლები ოდნავ შიგნითაა დახრილი და სართულიდან სართულზე თხელდება, რამაც მათ საუკუნეების მიწისძვრები და ზვავები გადაატანინა. სახურავის ქვეშ პატარა თაღების რიგია. ისინი ქვემოდან ღიაა, რომ მომხდურისთვის ქვა დაეშინათ. ძველი შესასვლელი მიწიდან მაღლაა, კიბეს კი შიგნით აიტანდნენ ხოლმე.

    კოშკების უმეტესობას მეცხრე-მეცამეტე საუკუნეებით ათარიღებენ. სხვაგან გალავანს მთელ სოფელს ავლებდნენ, აქ კი ყველა ოჯახი თავისთვის აშენებდა, რადგან მტერი შეიძლება მეზობელი ყოფილიყო. სისხლი სისხლს ითხოვდა და ოჯახი კვირაობით იყო ჩაკეტილი, სანამ შუაკაცები შერიგების ფასს დაადგენდნენ.

    მშვიდობიანობისას კოშკში არ ცხოვრობდნენ. ზამთარს გვერდით, მაჩუბში, კერიასთან ატარებდნენ: კედლების გასწვრივ საქონელი ება, ზემოთ კი, სითბოში, ადამიანებს ეძინათ.
