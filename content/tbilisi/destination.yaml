name:
  en: Tbilisi
  ru: Тбилиси
  ka: თბილისი
tagline:
  en: The capital
  ru: Столица Грузии
  ka: საქართველოს დედაქალაქი
region: Tbilisi
sortOrder: 1
center:
  lat: 41.6938
  lng: 44.8015
bbox:
  - 44.71
  - 41.67
  - 44.84
  - 41.78
illustration: tbilisi
photos:
  - file: tbilisi-panorama-1.jpg
    author: Simon
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Metekhi_cliff_and_Avlabari_as_seen_from_Narikala_fortress.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Metekhi_cliff_and_Avlabari_as_seen_from_Narikala_fortress.jpg?width=1600
  - file: tbilisi-panorama-2.jpg
    author: Kober
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Rike_Park,_Peace_Bridge_%26_Mt_Mtatsminda.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rike_Park,_Peace_Bridge_%26_Mt_Mtatsminda.jpg?width=1600
