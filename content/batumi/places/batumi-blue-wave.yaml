category: restaurant
name:
  en: Blue Wave
  ru: Голубая волна
  ka: ცისფერი ტალღა
description:
  en: |-
    One of the plain cafés by the fish market that will fry what you have just bought. Red mullet is the local favourite; agree the cooking charge first.
  ru: |-
    Одно из простых кафе у рыбного рынка, где пожарят вашу покупку. Берите барабульку и заранее уточните цену готовки.
  ka: |-
    ერთ-ერთი უბრალო კაფე თევზის ბაზართან, სადაც ნაყიდ თევზს შეგიწვავენ. ბარაბულკა აიღეთ და მომზადების ფასი წინასწარ იკითხეთ.
lat: 41.64981
lng: 41.66329
osmId: node/6571744685
