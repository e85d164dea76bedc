name:
  en: Kutaisi
  ru: Кутаиси
  ka: ქუთაისი
tagline:
  en: City of kings
  ru: Город царей
  ka: მეფეთა ქალაქი
region: Imereti
sortOrder: 5
center:
  lat: 42.2715
  lng: 42.7045
bbox:
  - 42.585
  - 42.18
  - 42.78
  - 42.385
overviewZoom: 12
illustration: kutaisi
photos:
  - file: kutaisi-panorama-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_View_of_Kutaisi_from_the_Ukimerioni_Fortress.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_View_of_Kutaisi_from_the_Ukimerioni_Fortress.jpg?width=1600
