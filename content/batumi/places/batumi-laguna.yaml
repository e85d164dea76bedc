category: restaurant
name:
  en: Laguna
  ru: Лагуна
  ka: ლაგუნა
description:
  en: |-
    An old-school khachapuri house whose regulars would not go anywhere else. Stir the egg and butter into the cheese, then dip the crust.
  ru: |-
    Хачапурная старой школы с верными завсегдатаями. Размешайте яйцо и масло в сыре и макайте в него корочку.
  ka: |-
    ძველი სკოლის სახაჭაპურე ერთგული სტუმრებით. კვერცხი და კარაქი ყველში აურიეთ და ყუა შიგ ამოაწეთ.
lat: 41.64764
lng: 41.6323
osmId: node/4384306891
