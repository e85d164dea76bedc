name:
  en: Kakheti
  ru: Кахетия
  ka: კახეთი
tagline:
  en: The wine country
  ru: Край вина
  ka: ღვინის მხარე
region: Kakheti
sortOrder: 3
center:
  lat: 41.9184
  lng: 45.475
bbox: [45.13, 41.422, 46.324, 42.109]
overviewZoom: 11
illustration: kakheti
photos:
  - file: kakheti-vineyards-1.jpg
    author: Chateau Zegaani
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Chateau_Zegaani_Vineyards.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chateau_Zegaani_Vineyards.jpg?width=1600
  - file: alazani-valley-1.jpg
    author: Kober
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Nekresi_Monastery_complex,_Georgia_31.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nekresi_Monastery_complex,_Georgia_31.jpg?width=1600
