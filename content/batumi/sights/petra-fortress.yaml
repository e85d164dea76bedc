name:
  en: Petra Fortress
  ru: Крепость Петра
  ka: პეტრას ციხე
aliases:
  - Tsikhisdziri
  - Цихисдзири
  - ციხისძირი
sightType: fortress
lat: 41.76812
lng: 41.75333
osmId: relation/14482579
radiusM: 120
illustration: fortress-1
description:
  en: |-
    Most historians identify this cliff at Tsikhisdziri with Petra, the fortress city of Emperor Justinian. In the sixth century Byzantium and Persia fought over it for a decade. Procopius tells how the besiegers cut the aqueduct, only to learn that the Persians had laid three pipes, one beneath another. Inside the walls are the foundations of a basilica and a bath. The concrete terraces smothered in greenery below were built for Soviet lemon trees.
  ru: |-
    Большинство историков видит в этой скале в Цихисдзири Петру, город-крепость императора Юстиниана. В шестом веке за неё десять лет бились Византия и Персия. По рассказу Прокопия, осаждавшие перерезали водопровод, не зная, что персы проложили три трубы одну под другой. Внутри сохранились основания базилики и бани, а заросшие террасы внизу строили для советских лимонов.
  ka: |-
    ისტორიკოსთა უმეტესობა ციხისძირის ამ კლდეს იმპერატორ იუსტინიანეს ციხე-ქალაქ პეტრასთან აიგივებს. მეექვსე საუკუნეში მისთვის ბიზანტია და სპარსეთი ათი წელი იბრძოდნენ. პროკოპი კესარიელის თხრობით, მოალყეებმა წყალსადენი გადაჭრეს, სპარსელებს კი თურმე სამი მილი ჰქონდათ ერთმანეთის ქვეშ ჩაწყობილი. გალავანში ბაზილიკისა და აბანოს საძირკვლებია, ქვემოთ კი საბჭოთა ლიმონარიუმის სიმწვანეში ჩაფლული ტერასები.
