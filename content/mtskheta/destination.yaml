name:
  en: Mtskheta
  ru: Мцхета
  ka: მცხეთა
tagline:
  en: The ancient capital
  ru: Древняя столица
  ka: ძველი დედაქალაქი
region: Mtskheta-Mtianeti
sortOrder: 2
center:
  lat: 41.8423
  lng: 44.721
bbox: [44.636, 41.824, 44.77, 41.875]
illustration: mtskheta
photos:
  - file: mtskheta-panorama-1.jpg
    author: efratedri
    licence: CC0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Panoramic_view_of_Mtskheta_with_the_Svetitskhoveli_Cathedral.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Panoramic_view_of_Mtskheta_with_the_Svetitskhoveli_Cathedral.jpg?width=1600
