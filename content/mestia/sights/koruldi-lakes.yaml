name:
  en: Koruldi Lakes
  ru: Озёра Корульди
  ka: ქორულდის ტბები
sightType: nature
lat: 43.08691
lng: 42.70468
osmId: node/3040997621
radiusM: 300
illustration: koruldi-lakes
photos:
  - file: koruldi-lakes-1.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Koruldi_Lakes,_Svaneti,_June,_2018-3.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Koruldi_Lakes,_Svaneti,_June,_2018-3.jpg?width=1600
description:
  en: |-
    The lakes themselves are hardly more than ponds, left by melting snow on a shelf of pasture some 2,700 metres up. What people climb for is the reflection. Crouch at the water's edge on a still morning and the main range of the Caucasus hangs upside down at your feet, often with a few horses wandering through it. The rock mass to the north-west belongs to Ushba. Ice can linger here well into June.
  ru: |-
    Сами озёра чуть больше прудов: их оставляет тающий снег на пастбище на высоте около 2700 метров. Поднимаются сюда ради отражений. Присядьте у воды тихим утром, и Главный Кавказский хребет повиснет у ваших ног вверх вершинами, часто вместе с лошадьми. Скалы на северо-западе относятся к массиву Ушбы. Лёд порой держится и в июне.
  ka: |-
    თავად ტბები გუბეებზე ოდნავ დიდია: მათ დაახლოებით 2700 მეტრზე, საძოვარზე დამდნარი თოვლი ავსებს. აქ ანარეკლისთვის ამოდიან. წყნარ დილას წყალთან ჩაიმუხლეთ და კავკასიონის მთავარ ქედს ფეხებთან, თავდაყირა დაინახავთ, ხშირად ცხენებთან ერთად. ჩრდილო-დასავლეთით უშბის მასივის კლდეებია. ყინული ზოგჯერ ივნისშიც არ დნება.
visitorInfo:
  en: A full day on foot from Mestia, or a rough ride by four-wheel drive. Start early to avoid afternoon storms.
  ru: 'Из Местии это целый день пешком или тряская поездка на внедорожнике. Выходите рано: после обеда бывают грозы.'
  ka: 'მესტიიდან ფეხით მთელი დღის გზაა, ან მაღალი გამავლობის მანქანა დაგჭირდებათ. ადრე გადით: ნაშუადღევს ჭექა-ქუხილი იცის.'
