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
waypoints:
  chazhashi:
    - [42.91408, 42.99981]
    - [42.91461, 42.99992]
    - [42.91469, 43.00045]
    - [42.91496, 43.00149]
    - [42.91508, 43.00214]
    - [42.91512, 43.00276]
    - [42.91511, 43.00308]
    - [42.91492, 43.00441]
    - [42.91491, 43.00534]
    - [42.91501, 43.00601]
    - [42.91551, 43.00808]
    - [42.91557, 43.00841]
    - [42.9156, 43.00902]
    - [42.91547, 43.00973]
    - [42.91523, 43.01025]
  zhibiani:
    - [42.91522, 43.01026]
    - [42.91509, 43.0108]
    - [42.9149, 43.012]
    - [42.91484, 43.01256]
    - [42.91528, 43.0132]
    - [42.91539, 43.01346]
    - [42.91582, 43.01504]
    - [42.91602, 43.01565]
    - [42.91636, 43.01645]
    - [42.91653, 43.01666]
  zhibiani-jgrag:
    - [42.91654, 43.01667]
    - [42.9168, 43.01685]
    - [42.91733, 43.01698]
    - [42.91847, 43.01692]
    - [42.91856, 43.01717]
    - [42.91858, 43.01737]
  lamaria:
    - [42.91858, 43.01737]
    - [42.91846, 43.01841]
    - [42.91848, 43.01906]
    - [42.91857, 43.01996]
