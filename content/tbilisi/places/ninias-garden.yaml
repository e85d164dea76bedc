category: restaurant
name:
  en: Ninia's Garden
  ru: Сад Нинии
  ka: ნინიას ბაღი
description:
  en: |-
    A brick courtyard full of greenery on the left bank, with a menu of regional Georgian dishes given a modern finish. Good for a slow lunch outdoors.
  ru: |-
    Зелёный кирпичный двор на левом берегу и блюда разных областей Грузии в современной подаче. Хорошее место для неспешного обеда.
  ka: |-
    გამწვანებული აგურის ეზო მარცხენა სანაპიროზე და საქართველოს კუთხეების კერძები თანამედროვე შესრულებით. კარგი ადგილია აუჩქარებელი სადილისთვის.
lat: 41.71153
lng: 44.79328
osmId: node/9549814382
hoursText: 13:00–02:00
