category: bar
name:
  en: Sami Ludi
  ru: Сами Луди
  ka: სამი ლუდი
description:
  en: |-
    The name means three beers. A small bar in the old town, for an evening when you have had enough wine.
  ru: |-
    Название значит «три пива». Маленький бар в старом городе, на случай, если от вина захочется отдохнуть.
  ka: |-
    პატარა ლუდის ბარი ძველ ქალაქში, იმ საღამოსთვის, როცა ღვინისგან დასვენება მოგინდებათ.
lat: 41.65149
lng: 41.63902
osmId: node/6709332785
