name:
  en: Former Hotel London
  ru: Бывшая гостиница «Лондон»
  ka: ყოფილი სასტუმრო „ლონდონი“
sightType: architecture
lat: 41.70018
lng: 44.80191
osmId: way/78498522
illustration: architecture-1
description:
  en: |-
    Opened in 1875, the London was the place to stay in Tiflis. Tchaikovsky was a guest, and so was the Norwegian novelist Knut Hamsun, who put his Caucasian journey into a book called In Wonderland. The hotel closed long ago, and its rooms ended up as flats. If the street door is open, step quietly into the hall, where an iron staircase rises under a skylight. Restorers have found painted landscapes there, hidden beneath Soviet plaster.
  ru: |-
    Открытый в 1875 году «Лондон» был лучшим адресом для приезжих. Здесь останавливались Чайковский и Кнут Гамсун, описавший поездку на Кавказ в книге «В сказочной стране». Гостиница давно закрылась, и её номера стали квартирами. Если дверь открыта, тихо войдите в парадную: под стеклянной крышей поднимается ажурная лестница. Под советской штукатуркой реставраторы нашли там пейзажи.
  ka: |-
    1875 წელს გახსნილი „ლონდონი“ ტფილისის ერთ-ერთი საუკეთესო სასტუმრო იყო. აქ ჩერდებოდნენ ჩაიკოვსკი და კნუტ ჰამსუნი, რომელმაც კავკასიაში მოგზაურობა წიგნში „ზღაპრულ ქვეყანაში“ აღწერა. სასტუმრო დიდი ხანია დაიხურა და მისი ნომრები ბინებად იქცა. თუ კარი ღიაა, ჩუმად შედით: მინის ჭერქვეშ ლითონის კიბე ადის. საბჭოთა ბათქაშის ქვეშ რესტავრატორებმა იქ პეიზაჟები აღმოაჩინეს.
