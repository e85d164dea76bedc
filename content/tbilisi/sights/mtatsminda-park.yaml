name:
  en: Mtatsminda Park
  ru: Парк Мтацминда
  ka: მთაწმინდის პარკი
aliases:
  - Bombora
sightType: park
lat: 41.6944
lng: 44.7838
osmId: relation/13443464
radiusM: 300
illustration: viewpoint-1
photos:
  - file: mtatsminda-park-1.jpg
    author: Andrzej Wójtowicz
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_-_Mtatsminda_Park_(9460953464).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_-_Mtatsminda_Park_(9460953464).jpg?width=1600
description:
  en: |-
    Some three hundred metres above the streets, the air on this plateau is noticeably cooler, which is why Tbilisi has been coming up for summer evenings for over a century. The Soviet park of culture, once named after Stalin, is now a funfair among the pines, with crooked fairy-tale houses and a big wheel at the very edge of the drop. You need no ticket for the view. Local custom demands a hot cream-filled doughnut, called a ponchiki, at the funicular's top station.
  ru: |-
    На этом плато, метрах в трёхстах над улицами, заметно прохладнее, поэтому тбилисцы уже больше века проводят здесь летние вечера. Парк культуры, когда-то имени Сталина, стал городком аттракционов среди сосен, с кривыми сказочными домиками и колесом обозрения на самом краю обрыва. За вид платить не нужно. Местный обычай требует съесть горячий пончик с кремом на верхней станции фуникулёра.
  ka: |-
    ქუჩებიდან სამასიოდე მეტრის სიმაღლეზე, ამ პლატოზე, შესამჩნევად გრილა, ამიტომ თბილისელები ზაფხულის საღამოებს საუკუნეზე მეტია აქ ატარებენ. ოდესღაც სტალინის სახელობის პარკი დღეს ფიჭვებში ჩაფლული ატრაქციონების ქალაქია, ზღაპრული სახლებითა და ზედ ქარაფზე მდგარი ეშმაკის ბორბლით. ხედი უფასოა. ადგილობრივი წესი კი ფუნიკულიორის ზედა სადგურში ცხელი, კრემიანი ფუნთუშის, პონჩიკის, გასინჯვას მოითხოვს.
