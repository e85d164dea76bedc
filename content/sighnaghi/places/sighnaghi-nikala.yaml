category: restaurant
name:
  en: Nikala
  ru: Никала
  ka: ნიკალა
description:
  en: |-
    A straightforward Georgian restaurant in the centre, bearing Pirosmani's nickname. Convenient for lunch between the museum and the town wall.
  ru: |-
    Простой грузинский ресторан в центре, названный в честь Пиросмани, которого звали Никалой. Удобно пообедать между музеем и крепостной стеной.
  ka: |-
    სადა ქართული რესტორანი ცენტრში, ფიროსმანის სახელით. მოსახერხებელია სადილისთვის მუზეუმსა და გალავანს შორის.
lat: 41.61924
lng: 45.92218
osmId: node/4315325689
