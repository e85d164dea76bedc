title:
  en: 'Sighnaghi: Walls and Balconies'
  ru: 'Сигнахи: стены и балконы'
  ka: 'სიღნაღი: გალავანი და აივნები'
description:
  en: |-
    Cross a town that was built as a hiding place and became a place to get married. Meet a painter who worked for his supper, an American who came for the songs, and the villagers who each had a tower, then walk the ramparts above the Alazani Valley.
  ru: |-
    Пройдите по городу, который строили как убежище и куда теперь едут жениться. Вас ждут художник, писавший за ужин, американец, приехавший за песнями, башни окрестных сёл и прогулка по стене над Алазанской долиной.
  ka: |-
    გაიარეთ ქალაქი, რომელიც თავშესაფრად აშენდა და ქორწილების ქალაქად იქცა. გაიცნობთ ვახშმის ფასად მომუშავე მხატვარსა და სიმღერებისთვის ჩამოსულ ამერიკელს, ნახავთ სოფლების კოშკებს და ალაზნის ველს გალავნიდან გადახედავთ.
theme: culture
travelMode: walk
productId: ge.ambavi.tour.sighnaghi_walls_and_balconies
illustration: sighnaghi
photos:
  - file: sighnaghi-4.jpg
    author: George Mel
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:General_view_of_Sighnaghi,_Georiga.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/General_view_of_Sighnaghi,_Georiga.jpg?width=1600
stopIds:
  - sighnaghi-panorama
  - pheasants-tears
  - sighnaghi-museum
  - sighnaghi-st-stephen
  - sighnaghi-st-george
  - sighnaghi-walls
waypoints:
  pheasants-tears:
    - [41.61421, 45.92148]
    - [41.61419, 45.92124]
    - [41.61396, 45.92087]
    - [41.61393, 45.92078]
    - [41.61397, 45.92065]
    - [41.61416, 45.92055]
    - [41.61462, 45.92046]
    - [41.61497, 45.92027]
    - [41.61512, 45.92011]
    - [41.61558, 45.91942]
    - [41.61575, 45.91927]
    - [41.61579, 45.9193]
    - [41.61585, 45.91967]
    - [41.61606, 45.92005]
  sighnaghi-museum:
    - [41.61606, 45.92005]
    - [41.61694, 45.92104]
    - [41.61725, 45.92144]
    - [41.61741, 45.92158]
    - [41.61777, 45.92172]
    - [41.61803, 45.92171]
    - [41.61842, 45.92179]
    - [41.61916, 45.92217]
    - [41.61889, 45.92276]
    - [41.61868, 45.92292]
    - [41.6186, 45.92294]
  sighnaghi-st-stephen:
    - [41.6186, 45.92294]
    - [41.61868, 45.92292]
    - [41.61889, 45.92276]
    - [41.61916, 45.92219]
    - [41.61981, 45.92238]
    - [41.62002, 45.922]
    - [41.62027, 45.92172]
  sighnaghi-st-george:
    - [41.62083, 45.92151]
    - [41.62088, 45.92236]
    - [41.62023, 45.9225]
    - [41.6207, 45.92255]
    - [41.62103, 45.92265]
    - [41.62152, 45.92304]
    - [41.62209, 45.92333]
    - [41.62205, 45.9236]
  sighnaghi-walls:
    - [41.62205, 45.9236]
    - [41.6221, 45.92333]
    - [41.6227, 45.92368]
    - [41.62297, 45.92366]
    - [41.62333, 45.9235]
    - [41.62356, 45.92352]
    - [41.62367, 45.9236]
    - [41.6239, 45.92388]
    - [41.62438, 45.92464]
