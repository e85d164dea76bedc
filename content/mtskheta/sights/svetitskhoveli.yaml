name:
  en: Svetitskhoveli Cathedral
  ru: Собор Светицховели
  ka: სვეტიცხოვლის ტაძარი
aliases:
  - Sveti Tskhoveli
  - Cathedral of the Living Pillar
sightType: church
lat: 41.84227
lng: 44.72099
osmId: way/20593299
radiusM: 80
illustration: svetitskhoveli
photos:
  - file: svetitskhoveli-1.jpg
    author: Moahim
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2017_-_Svetitskhoveli_Cathedral_-_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2017_-_Svetitskhoveli_Cathedral_-_01.jpg?width=1600
  - file: svetitskhoveli-2.jpg
    author: Diego Delso
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Monasterio_de_Svetitskhoveli,_Miskheta,_Georgia,_2016-09-29,_DD_39.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Monasterio_de_Svetitskhoveli,_Miskheta,_Georgia,_2016-09-29,_DD_39.jpg?width=1600
description:
  en: |-
    The name means the Living Pillar, and it comes from a legend. A Jew from Mtskheta named Elioz brought Christ's robe home from Jerusalem. His sister Sidonia pressed it to her heart and died, and since nobody could loosen her grip, she was buried with it. A cedar grew from the grave. When it was felled to build the first church, one pillar hung in the air until Saint Nino prayed it down. Inside, a painted stone tower marks the spot.

    The cathedral before you rose between 1010 and 1029. High on its north wall, look for a carved arm holding a builder's square. The inscription names the architect, Arsukidze. A story says that his hand was cut off out of envy, though no record supports it.

    Watch where you tread indoors. The slabs near the altar screen cover kings, among them Vakhtang Gorgasali, the founder of Tbilisi, and Erekle the Second. The capital moved away fifteen centuries ago, but the heart of the Georgian Church stayed here.
  ru: |-
    Название означает «Животворящий столп» и восходит к легенде. Мцхетский еврей Элиоз привёз из Иерусалима хитон Христа. Его сестра Сидония прижала святыню к сердцу и умерла; разжать её руки не смогли и похоронили вместе с хитоном. Над могилой вырос кедр. Когда его срубили для первой церкви, один столп повис в воздухе и опустился лишь по молитве святой Нино. Внутри это место отмечает расписная каменная сень.

    Нынешний собор строили с 1010 по 1029 год. Найдите высоко на северной стене руку с угольником. Надпись называет зодчего: Арсукидзе. Рассказывают, что руку ему отсекли из зависти, но источники этого не подтверждают.

    В храме смотрите под ноги: у иконостаса покоятся цари, среди них основатель Тбилиси Вахтанг Горгасали и Ираклий Второй. Столица ушла отсюда пятнадцать веков назад, а сердце Грузинской церкви осталось.
  ka: |-
    ტაძრის სახელი ლეგენდას უკავშირდება. მცხეთელმა ებრაელმა ელიოზმა იერუსალიმიდან ქრისტეს კვართი ჩამოიტანა. მისმა დამ, სიდონიამ, კვართი გულში ჩაიკრა და სული განუტევა. ხელიდან ვერავინ გამოართვა და ასე დაკრძალეს. საფლავზე ლიბანის ნაძვი ამოვიდა. როცა ხე პირველი ეკლესიისთვის მოჭრეს, ერთი სვეტი ჰაერში გაჩერდა და მხოლოდ წმინდა ნინოს ლოცვით დაეშვა. შიგნით ამ ადგილას მოხატული ქვის სვეტი დგას.

    დღევანდელი ტაძარი 1010–1029 წლებში აიგო. ჩრდილოეთის კედელზე, მაღლა, მოძებნეთ ქვაში ნაკვეთი ხელი, რომელსაც გონიო უჭირავს. წარწერა ხუროთმოძღვარ არსუკიძეს ასახელებს. ამბობენ, შურით მკლავი მოჰკვეთესო, თუმცა წყაროები ამას არ ადასტურებს.

    ტაძარში იატაკსაც დახედეთ: კანკელთან მეფეები განისვენებენ, მათ შორის თბილისის დამაარსებელი ვახტანგ გორგასალი და ერეკლე მეორე. დედაქალაქი აქედან თხუთმეტი საუკუნის წინ გადაიტანეს, ქართული ეკლესიის გული კი აქ დარჩა.
visitorInfo:
  en: Cover your shoulders and knees; women also cover their hair. Sunday mornings are crowded with worshippers.
  ru: Плечи и колени должны быть закрыты, женщинам нужен платок. В воскресенье утром много молящихся.
  ka: მხრები და მუხლები დაფარული უნდა იყოს, ქალებს თავსაფარი სჭირდებათ. კვირა დილით ბევრი მლოცველია.
