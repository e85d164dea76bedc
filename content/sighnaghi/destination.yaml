name:
  en: Sighnaghi
  ru: Сигнахи
  ka: სიღნაღი
tagline:
  en: The walled hill town
  ru: Город-крепость на холме
  ka: გალავნიანი ქალაქი
region: Kakheti
sortOrder: 4
center:
  lat: 41.6192
  lng: 45.9222
bbox: [45.916, 41.557, 46.005, 41.628]
illustration: sighnaghi
photos:
  - file: sighnaghi-1.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:View_of_Sighnaghi_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/View_of_Sighnaghi_02.jpg?width=1600
  - file: sighnaghi-3.jpg
    author: George Nikoladze
    licence: Public domain
    sourceUrl: https://commons.wikimedia.org/wiki/File:Sighnagi_2009.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sighnagi_2009.jpg?width=1600
  - file: sighnaghi-4.jpg
    author: George Mel
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:General_view_of_Sighnaghi,_Georiga.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/General_view_of_Sighnaghi,_Georiga.jpg?width=1600
  - file: sighnaghi-2.jpg
    author: Vladimir Pankratov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:St._George%E2%80%99s_Church_in_Sighnaghi_Panorama.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/St._George%E2%80%99s_Church_in_Sighnaghi_Panorama.jpg?width=1600
