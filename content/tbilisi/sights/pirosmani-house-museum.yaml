name:
  en: Pirosmani's Last Room
  ru: Музей Пиросмани
  ka: ფიროსმანის სახლ-მუზეუმი
sightType: museum
lat: 41.71867
lng: 44.80033
osmId: node/1551655810
illustration: museum-2
description:
  en: |-
    The heart of this museum is a cupboard under the stairs, a few square metres in all. Here, in a working-class street near the railway station, Niko Pirosmani is believed to have spent the last part of his life. The young painter Lado Gudiashvili tracked him down, and remembered a bed, some buckets and brushes, and little else. The masterpieces hang elsewhere. Come to measure the distance between this doorway and the millions that his pictures now fetch at auction.
  ru: |-
    Сердце этого музея — каморка под лестницей площадью в несколько квадратных метров. Здесь, на рабочей улице у вокзала, Нико Пиросмани, как считается, провёл последнее время жизни. Разыскавший его молодой Ладо Гудиашвили запомнил кровать, вёдра и кисти. Шедевры висят в других местах. Сюда приходят, чтобы измерить расстояние между этой дверью и миллионами, которые теперь платят за его картины.
  ka: |-
    ამ მუზეუმის გული კიბის ქვეშ მოქცეული, რამდენიმე კვადრატული მეტრის საკუჭნაოა. მიიჩნევენ, რომ ნიკო ფიროსმანმა სიცოცხლის ბოლო ხანი აქ, სადგურის მახლობლად, მუშათა ქუჩაზე გაატარა. ახალგაზრდა ლადო გუდიაშვილს, რომელმაც ის მოძებნა, საწოლი, ვედროები და ფუნჯები დაამახსოვრდა. შედევრები სხვაგან კიდია. აქ იმისთვის მოდიან, რომ ეს კარი მის სურათებში დღეს გადახდილ მილიონებს შეადარონ.
