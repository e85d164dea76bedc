name:
  en: Opera and Ballet Theatre
  ru: Театр оперы и балета
  ka: ოპერისა და ბალეტის თეატრი
aliases:
  - Tbilisi Opera House
  - Paliashvili Opera
sightType: theatre
lat: 41.70111
lng: 44.79631
osmId: way/59151604
radiusM: 70
illustration: tbilisi-opera
photos:
  - file: tbilisi-opera-1.jpg
    author: Francisco Anzola
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:National_Opera_House._Tbilisi,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/National_Opera_House._Tbilisi,_Georgia.jpg?width=1600
  - file: tbilisi-opera-2.jpg
    author: Hundnase
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_Opera_House_-_Main_Hall_from_Stage.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_Opera_House_-_Main_Hall_from_Stage.jpg?width=1600
description:
  en: |-
    Stripes of ochre and red, pointed arches, little turrets: this is the Orient as imagined by a Saint Petersburg architect, Viktor Schröter, and delivered to a city that had the real thing just down the hill. It opened in 1896, but the love affair with opera was older. The first house, on what is now Freedom Square, opened in 1851, and an Italian company travelled for months to sing in it. Soon the porters in the bazaar were whistling Rossini. Alexandre Dumas declared that he had never seen a more enchanting auditorium. It burned down in 1874.

    The present theatre has had its own fire, in 1973, and a long restoration that ended in 2016. It bears the name of Zakaria Paliashvili, who carried a phonograph around the villages to record folk singers, then poured what he had heard into the opera Abesalom and Eteri. Georgia's national anthem is adapted from his music. He lies buried in the garden beside the building, as does the tenor Vano Sarajishvili.

    Ballet is just as serious here. This was the home stage of Vakhtang Chabukiani, who taught Soviet male dancers to fly.
  ru: |-
    Охристо-красные полосы, стрельчатые арки, башенки: это Восток, придуманный петербуржцем Виктором Шрётером для города, у которого был свой, настоящий. Здание открыли в 1896 году, но роман с оперой начался раньше. Первый театр появился на нынешней площади Свободы в 1851 году, и итальянская труппа добиралась до него месяцами. Вскоре Россини насвистывали базарные носильщики. Александр Дюма уверял, что не видел зала прелестнее. В 1874 году тот театр сгорел.

    Нынешний тоже пережил пожар, в 1973 году, и долгую реставрацию до 2016-го. Он носит имя Захария Палиашвили, который ездил по сёлам с фонографом, а потом вложил услышанное в оперу «Абесалом и Этери». На его музыке основан гимн Грузии. Композитор похоронен в сквере у театра, как и тенор Вано Сараджишвили.

    К балету здесь относятся не менее серьёзно: это родная сцена Вахтанга Чабукиани, научившего советских танцовщиков летать.
  ka: |-
    ყვითელ-წითელი ზოლები, ისრული თაღები, პატარა კოშკურები: ეს პეტერბურგელი არქიტექტორის, ვიქტორ შრეტერის წარმოსახული აღმოსავლეთია ქალაქში, რომელსაც ნამდვილიც ჰქონდა. შენობა 1896 წელს გაიხსნა, მაგრამ ოპერა თბილისს უფრო ადრე შეუყვარდა. პირველი თეატრი დღევანდელ თავისუფლების მოედანზე 1851 წელს ამოქმედდა და იტალიური დასი აქამდე თვეობით მგზავრობდა. მალე როსინის ბაზრის მუშებიც უსტვენდნენ. ალექსანდრე დიუმა წერდა, ასეთი მომხიბლავი დარბაზი არსად მინახავსო. ის თეატრი 1874 წელს დაიწვა.

    ახლანდელმაც გადაიტანა ხანძარი, 1973 წელს, და ხანგრძლივი რესტავრაცია, რომელიც 2016 წელს დასრულდა. თეატრი ზაქარია ფალიაშვილის სახელს ატარებს, რომელიც სოფლებში ფონოგრაფით ხალხურ სიმღერებს იწერდა და მოსმენილი „აბესალომ და ეთერში“ ჩააქსოვა. საქართველოს ჰიმნი მის მუსიკას ეფუძნება. კომპოზიტორი თეატრის ბაღში განისვენებს, ისევე როგორც ტენორი ვანო სარაჯიშვილი.

    აქ ბალეტსაც არანაკლებ აფასებენ: ამ სცენაზე ცეკვავდა ვახტანგ ჭაბუკიანი, რომელმაც მოცეკვავე ვაჟებს ფრენა ასწავლა.
