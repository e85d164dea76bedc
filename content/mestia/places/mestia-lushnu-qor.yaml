category: restaurant
name:
  en: Lushnu Qor
  ru: Лушну Кор
  ka: ლუშნუ ქორ
description:
  en: |-
    The name means Svan house. An informal place on the main street to try kubdari, the local bread stuffed with spiced meat.
  ru: |-
    Название значит «сванский дом». Простое место на главной улице, где стоит попробовать кубдари, лепёшку с пряным мясом.
  ka: |-
    სახელი სვანურ სახლს ნიშნავს. უბრალო რესტორანი მთავარ ქუჩაზე, სადაც კუბდარი უნდა გასინჯოთ.
lat: 43.04542
lng: 42.73124
osmId: node/5777143955
