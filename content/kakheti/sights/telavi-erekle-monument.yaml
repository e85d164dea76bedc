name:
  en: Erekle II Monument
  ru: Памятник Ираклию II
  ka: ერეკლე II-ის ძეგლი
sightType: monument
lat: 41.9173
lng: 45.47646
osmId: way/384331082
radiusM: 40
illustration: monument-2
description:
  en: |-
    The bronze king sits his horse beside his own fortress, sword in hand, with the valley spread before him. The sculptor Merab Merabishvili completed the statue in 1971. Erekle first led troops at fifteen and was still in the saddle at seventy-five, when his grandsons had to drag him from the lost battle of Krtsanisi. Stand beside the plinth and share his view of the mountains from which the raids came.
  ru: |-
    Бронзовый царь сидит на коне у стен своей крепости, с саблей в руке, над долиной. Скульптор Мераб Мерабишвили закончил статую в 1971 году. Ираклий впервые повёл войско в пятнадцать лет и был в седле в семьдесят пять, когда внуки силой увели его с проигранной Крцанисской битвы. Встаньте у постамента: отсюда видны горы, откуда приходили набеги.
  ka: |-
    ბრინჯაოს მეფე ხმლით ხელში საკუთარ ციხესთან ამხედრებულა და ველს გადაჰყურებს. ქანდაკება მერაბ მერაბიშვილმა 1971 წელს დაასრულა. ერეკლე ლაშქარს პირველად თხუთმეტი წლისა გაუძღვა და სამოცდათხუთმეტისაც უნაგირზე იჯდა, როცა შვილიშვილებმა კრწანისის ველიდან ძალით გამოიყვანეს. კვარცხლბეკთან დადექით: აქედან ის მთები ჩანს, საიდანაც მტერი მოდიოდა.
