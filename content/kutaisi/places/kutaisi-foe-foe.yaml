category: restaurant
name:
  en: Tea House Foe-Foe
  ru: Чайный дом «Фое-Фое»
  ka: ჩაის სახლი „ფოე-ფოე“
description:
  en: |-
    A bohemian tea room near the opera house, with mismatched furniture, light meals and pots of Georgian tea. The natural refuge on a wet afternoon.
  ru: |-
    Богемная чайная рядом с оперой: разномастная мебель, лёгкая еда и грузинский чай. Лучшее убежище в дождливый день.
  ka: |-
    ბოჰემური ჩაის სახლი ოპერასთან: ნაირგვარი ავეჯი, მსუბუქი კერძები და ქართული ჩაი. წვიმიან დღეს საუკეთესო თავშესაფარია.
lat: 42.27061
lng: 42.70266
osmId: node/3598537290
