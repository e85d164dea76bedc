title:
  en: 'Sighnaghi: Walls and Balconies'
  ru: 'Сигнахи: стены и балконы'
  ka: 'სიღნაღი: გალავანი და აივნები'
description:
  en: |-
    Cross a town that was built as a hiding place and became a place to get married. Meet a painter who worked for his supper, an American who came for the songs, and the villagers who each had a tower, then walk the ramparts above the Alazani Valley.
  ru: |-
    Пройдите город, который строили как убежище, а теперь сюда едут жениться. Вас ждут художник, писавший за ужин, американец, приехавший за песнями, башни окрестных сёл и прогулка по стене над Алазанской долиной.
  ka: |-
    გაიარეთ ქალაქი, რომელიც თავშესაფრად აშენდა და ქორწილების ქალაქად იქცა. გაიცნობთ ვახშმის ფასად მომუშავე მხატვარსა და სიმღერებისთვის ჩამოსულ ამერიკელს, ნახავთ სოფლების კოშკებს და ალაზნის ველს გალავნიდან გადახედავთ.
theme: culture
travelMode: walk
productId: ge.ambavi.tour.sighnaghi_walls_and_balconies
illustration: sighnaghi
stopIds:
  - sighnaghi-panorama
  - pheasants-tears
  - sighnaghi-museum
  - sighnaghi-st-stephen
  - sighnaghi-st-george
  - sighnaghi-walls
