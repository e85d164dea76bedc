title:
  en: The Four Villages of Ushguli
  ru: Четыре села Ушгули
  ka: უშგულის ოთხი სოფელი
description:
  en: |-
    Walk up the last inhabited stretch of the Enguri valley, more than two thousand metres above the sea. Pass black slate towers, hear how people survive six months of snow, and reach a thousand-year-old church that faces the highest mountain in Georgia.
  ru: |-
    Пройдите последний обитаемый отрезок долины Ингури на высоте больше двух тысяч метров. Вас ждут башни из чёрного сланца, рассказ о том, как пережить полгода снега, и тысячелетний храм напротив высочайшей горы Грузии.
  ka: |-
    აუყევით ენგურის ხეობის ბოლო დასახლებულ მონაკვეთს, ზღვის დონიდან ორი ათას მეტრზე მაღლა. ნახავთ შავი ფიქლის კოშკებს, გაიგებთ, როგორ უძლებენ აქ ექვსთვიან თოვლს, და საქართველოს უმაღლესი მთის პირისპირ მდგარ ათასწლოვან ტაძართან მიხვალთ.
theme: history
travelMode: walk
productId: ge.ambavi.tour.ushguli_four_villages
illustration: ushguli
photos:
  - file: ushguli-3.jpg
    author: Arian Zwegers
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_and_Mt_Shkhara_(35923023802).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_and_Mt_Shkhara_(35923023802).jpg?width=1600
stopIds:
  - murkmeli
  - chazhashi
  - zhibiani
  - zhibiani-jgrag
  - lamaria
