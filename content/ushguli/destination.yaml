name:
  en: Ushguli
  ru: Ушгули
  ka: უშგული
tagline:
  en: Villages beneath Shkhara
  ru: Сёла под Шхарой
  ka: სოფლები შხარის ძირას
region: Samegrelo-Zemo Svaneti
sortOrder: 8
center:
  lat: 42.9158
  lng: 43.0125
bbox: [42.902, 42.905, 43.102, 42.976]
overviewZoom: 13
illustration: ushguli
photos:
  - file: ushguli-1.jpg
    author: Florian Pinel
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_Svaneti_Georgia.JPG
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_Svaneti_Georgia.JPG?width=1600
  - file: ushguli-2.jpg
    author: Dito1993
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_towers_in_Svaneti,_Georgia.png
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_towers_in_Svaneti,_Georgia.png?width=1600
  - file: ushguli-3.jpg
    author: Arian Zwegers
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_and_Mt_Shkhara_(35923023802).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_and_Mt_Shkhara_(35923023802).jpg?width=1600
  - file: ushguli-4.jpg
    author: İhsan Deniz Kılıçoğlu
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_village.JPG
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_village.JPG?width=1600
  - file: ushguli-5.jpg
    author: D.Rovchak
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_Village,_Svaneti.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_Village,_Svaneti.jpg?width=1600
