name:
  en: Batumi
  ru: Батуми
  ka: ბათუმი
tagline:
  en: Black Sea port
  ru: Черноморский порт
  ka: შავი ზღვის ნავსადგური
region: Adjara
sortOrder: 6
center:
  lat: 41.6505
  lng: 41.6368
bbox:
  - 41.54
  - 41.52
  - 41.765
  - 41.775
overviewZoom: 12
illustration: batumi
photos:
  - file: batumi-skyline-1.jpg
    author: Dmitry A. Mottl
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_sunset.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_sunset.jpg?width=1600
  - file: batumi-skyline-2.jpg
    author: Krzysztof Ziarnek, Kenraiz
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:View_of_Batumi_skyline_from_the_Botanical_Garden_(cropped).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/View_of_Batumi_skyline_from_the_Botanical_Garden_(cropped).jpg?width=1600
  - file: batumi-old-town-1.jpg
    author: Jelger Groeneveld
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Old_town_of_Batumi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Old_town_of_Batumi.jpg?width=1600
  - file: batumi-old-town-2.jpg
    author: Alsandro
    licence: Public domain
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_old_street.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_old_street.jpg?width=1600
