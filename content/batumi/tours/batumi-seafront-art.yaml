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
    ფოლადის შეყვარებულები, ერთმანეთში რომ გაივლიან, კოშკად დახვეული ანბანი და რვაფეხას ფორმის საბჭოთა კაფე: ბათუმს სანაპირო საგამოფენო დარბაზად უქცევია. გზა სწორია; უმჯობესია, მზის ჩასვლამდე ერთი საათით ადრე დაიწყოთ, რომ განათება თქვენ თვალწინ აინთოს.
theme: modern_art
travelMode: walk
productId: ge.ambavi.tour.batumi_seafront_art
illustration: ali-and-nino
stopIds:
  - batumi-piazza
  - ali-and-nino
  - batumi-lighthouse
  - alphabetic-tower
  - batumi-boulevard
  - batumi-summer-theatre
  - batumi-fantasia
