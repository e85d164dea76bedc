title:
  en: Steel and Mosaic by the Sea
  ru: Сталь и мозаика у моря
  ka: ფოლადი და მოზაიკა ზღვის პირას
description:
  en: |-
    Two steel lovers who pass through each other, an alphabet wound into a tower and a Soviet café shaped like an octopus: Batumi uses its shore as an exhibition hall. This level walk is best begun an hour before sunset, so that the lights come on as you go.
  ru: |-
    Стальные влюблённые, проходящие друг сквозь друга, алфавит, закрученный в башню, и советское кафе в виде осьминога: берег служит Батуми выставочным залом. Маршрут ровный, а начинать его лучше за час до заката, чтобы огни зажигались у вас на глазах.
  ka: |-
    ფოლადის შეყვარებულები, ერთმანეთში რომ გაივლიან, კოშკად დახვეული ანბანი და რვაფეხას ფორმის საბჭოთა კაფე: ბათუმს სანაპირო საგამოფენო დარბაზად უქცევია. გზა ვაკეზე გადის; უმჯობესია, მზის ჩასვლამდე ერთი საათით ადრე დაიწყოთ, რომ განათება თქვენ თვალწინ აინთოს.
theme: modern_art
travelMode: walk
productId: ge.ambavi.tour.batumi_seafront_art
illustration: ali-and-nino
photos:
  - file: ali-and-nino-1.jpg
    author: Vicuna R
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Nino_and_Ali_Statues_in_Batumi,_2016.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nino_and_Ali_Statues_in_Batumi,_2016.jpg?width=1600
stopIds:
  - batumi-piazza
  - ali-and-nino
  - batumi-lighthouse
  - alphabetic-tower
  - batumi-boulevard
  - batumi-summer-theatre
  - batumi-fantasia
waypoints:
  ali-and-nino:
    - [41.64982, 41.64093]
    - [41.6506, 41.64248]
    - [41.65114, 41.64204]
    - [41.65168, 41.64302]
    - [41.65196, 41.64272]
    - [41.65235, 41.64216]
    - [41.65327, 41.64306]
    - [41.65371, 41.64283]
    - [41.65414, 41.64272]
    - [41.65435, 41.64273]
    - [41.65474, 41.64285]
    - [41.65531, 41.64318]
    - [41.65554, 41.64315]
    - [41.65564, 41.64305]
  batumi-lighthouse:
    - [41.65564, 41.64305]
    - [41.65581, 41.64267]
    - [41.65598, 41.64198]
  alphabetic-tower:
    - [41.65591, 41.6411]
    - [41.65592, 41.64101]
    - [41.65608, 41.64082]
    - [41.65599, 41.63983]
    - [41.65603, 41.63934]
  batumi-boulevard:
    - [41.65603, 41.63934]
    - [41.65613, 41.63894]
    - [41.6564, 41.63836]
    - [41.65654, 41.63821]
    - [41.65673, 41.63811]
    - [41.65705, 41.63804]
    - [41.65691, 41.63713]
    - [41.65675, 41.63654]
  batumi-summer-theatre:
    - [41.6549, 41.63551]
    - [41.65345, 41.63304]
  batumi-fantasia:
    - [41.65345, 41.63304]
    - [41.65323, 41.63262]
    - [41.65146, 41.62884]
    - [41.64995, 41.6254]
