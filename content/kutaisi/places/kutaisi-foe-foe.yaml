category: restaurant
name:
  en: Tea House Foe-Foe
  ru: Чайный дом «Фое-Фое»
  ka: ჩაის სახლი „ფოე-ფოე“
description:
  en: |-
    A tea house near the opera, and a refuge on a wet afternoon. Ask for Georgian tea, which is grown in this part of the country.
  ru: |-
    Чайная рядом с оперой, где можно переждать дождь. Спросите грузинский чай: его выращивают как раз на западе страны.
  ka: |-
    ჩაის სახლი ოპერასთან, სადაც წვიმის გადაღებას დაელოდებით. ქართული ჩაი იკითხეთ: ის სწორედ დასავლეთ საქართველოში მოჰყავთ.
lat: 42.27061
lng: 42.70266
osmId: node/3598537290
