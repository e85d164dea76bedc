category: bar
name:
  en: Sami Ludi
  ru: Сами Луди
  ka: სამი ლუდი
description:
  en: |-
    The name means three beers, which is about the right number. A small old-town bar for craft brews and easy conversation with strangers.
  ru: |-
    Название значит «три пива», и это примерно верная доза. Маленький крафтовый бар в старом городе, где легко разговориться.
  ka: |-
    სახელი ზომასაც გკარნახობთ. პატარა ბარი ძველ ქალაქში, სადაც კრაფტ-ლუდს დალევთ და უცნობებსაც ადვილად გამოელაპარაკებით.
lat: 41.65149
lng: 41.63902
osmId: node/6709332785
