name:
  en: Narikala Cable Car
  ru: Канатная дорога на Нарикалу
  ka: რიყე–ნარიყალას საბაგირო
aliases:
  - Rike cable car
  - Aerial tramway
sightType: cableway
lat: 41.69208
lng: 44.8107
osmId: node/6735351188
illustration: cableway-1
photos:
  - file: tbilisi-cable-car-1.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_03.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_03.jpg?width=1600
description:
  en: |-
    In about two minutes these cabins do what used to cost besieging armies months: they get you up to Narikala. The line opened in 2012, and swings out over the river and so low across the old town that you can see what is drying on the balconies. Tbilisi has long used ropeways as everyday transport, and Soviet engineers strung several across its ravines. Look left on the way up for the domes of the baths, then come down on foot through the lanes.
  ru: |-
    За пару минут эти кабинки делают то, на что у осаждавших уходили месяцы: доставляют к Нарикале. Линию открыли в 2012 году. Она проходит над рекой и так низко над старым городом, что видно бельё на балконах. Канатки в Тбилиси давно служат обычным транспортом. По пути наверх ищите слева купола бань, а спускайтесь пешком, переулками.
  ka: |-
    ეს კაბინები ორიოდე წუთში აკეთებს იმას, რასაც ალყის შემომრტყმელები თვეებს ანდომებდნენ: ნარიყალაზე აჰყავხართ. ხაზი 2012 წელს გაიხსნა. ის მტკვარს კვეთს და ძველ ქალაქს ისე დაბლა უვლის თავზე, რომ აივნებზე სარეცხსაც დაინახავთ. საბაგირო თბილისში დიდი ხანია ჩვეულებრივი ტრანსპორტია. ასვლისას მარცხნივ აბანოების გუმბათები მოძებნეთ, უკან კი შუკებით, ფეხით ჩამოდით.
visitorInfo:
  en: The line stops in high wind.
  ru: При сильном ветре дорога не работает.
  ka: ძლიერი ქარის დროს საბაგირო ჩერდება.
