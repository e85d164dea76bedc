name:
  en: Mestia
  ru: Местиа
  ka: მესტია
tagline:
  en: Towers and glaciers
  ru: Башни и ледники
  ka: კოშკები და მყინვარები
region: Samegrelo-Zemo Svaneti
sortOrder: 7
center:
  lat: 43.0445
  lng: 42.728
bbox: [42.592, 42.992, 42.843, 43.138]
overviewZoom: 12
illustration: mestia
photos:
  - file: mestia-towers-1.jpg
    author: Anne Sande
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia_April_2025.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia_April_2025.jpg?width=1600
  - file: mestia-towers-2.jpg
    author: Arian Zwegers
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Near_Mestia,_Svan_towers_(35252565354).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Near_Mestia,_Svan_towers_(35252565354).jpg?width=1600
  - file: mestia-towers-3.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia,_June,_2018-2.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia,_June,_2018-2.jpg?width=1600
  - file: mestia-towers-4.jpg
    author: Natia an
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%E1%83%93%E1%83%90%E1%83%91%E1%83%90_%E1%83%9B%E1%83%94%E1%83%A1%E1%83%A2%E1%83%98%E1%83%90,_%E1%83%A3%E1%83%91%E1%83%90%E1%83%9C%E1%83%98_%E1%83%9A%E1%83%90%E1%83%9C%E1%83%A9%E1%83%95%E1%83%90%E1%83%9A%E1%83%98.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E1%83%93%E1%83%90%E1%83%91%E1%83%90_%E1%83%9B%E1%83%94%E1%83%A1%E1%83%A2%E1%83%98%E1%83%90,_%E1%83%A3%E1%83%91%E1%83%90%E1%83%9C%E1%83%98_%E1%83%9A%E1%83%90%E1%83%9C%E1%83%A9%E1%83%95%E1%83%90%E1%83%9A%E1%83%98.jpg?width=1600
  - file: mestia-towers-5.jpg
    author: Dmytro Balkhovitin
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia,_evening.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia,_evening.jpg?width=1600
  - file: mestia-towers-6.jpg
    author: David Guruli
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia_(59).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia_(59).jpg?width=1600
