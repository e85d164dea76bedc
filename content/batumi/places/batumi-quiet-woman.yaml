category: bar
name:
  en: The Quiet Woman
  ru: The Quiet Woman
  ka: The Quiet Woman
description:
  en: |-
    A pub with an English name on an Italian-looking square. Stop for a beer after you have walked round the Piazza's mosaic.
  ru: |-
    Паб с английским названием на площади в итальянском вкусе. Загляните на кружку пива, когда рассмотрите мозаику Пьяццы.
  ka: |-
    ინგლისურსახელიანი პაბი იტალიურ ყაიდაზე ნაშენ მოედანზე. პიაცის მოზაიკას რომ დაათვალიერებთ, ლუდის დასალევად შეიარეთ.
lat: 41.64919
lng: 41.64085
osmId: node/5628920121
