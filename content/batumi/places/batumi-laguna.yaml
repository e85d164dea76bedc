category: restaurant
name:
  en: Laguna
  ru: Лагуна
  ka: ლაგუნა
description:
  en: |-
    A long-established khachapuri house. Order the Adjarian boat, stir the egg and butter into the cheese, then dip the crust.
  ru: |-
    Старая батумская хачапурная. Закажите аджарскую лодочку. Размешайте яйцо и масло в сыре и макайте в него корочку.
  ka: |-
    ძველი ბათუმური სახაჭაპურე. აჭარული შეუკვეთეთ, კვერცხი და კარაქი ყველში აურიეთ და ყუა შიგ ამოაწეთ.
lat: 41.64764
lng: 41.6323
osmId: node/4384306891
