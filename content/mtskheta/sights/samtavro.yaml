name:
  en: Samtavro Convent
  ru: Монастырь Самтавро
  ka: სამთავროს მონასტერი
aliases:
  - Samtavro Monastery
  - Father Gabriel
  - Гавриил Ургебадзе
sightType: monastery
lat: 41.84649
lng: 44.71831
osmId: way/80330077
radiusM: 70
illustration: samtavro
photos:
  - file: samtavro-1.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2016_Mccheta,_Klasztor_Samtawro_(04).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2016_Mccheta,_Klasztor_Samtawro_(04).jpg?width=1600
description:
  en: |-
    This was once the king's garden. According to the chronicles, a foreign captive named Nino lived here under a bramble bush, praying and healing the sick. She cured Queen Nana, but King Mirian held to his old gods until, out hunting, he was caught in sudden darkness. He called on Nino's God, and the sun came back. In the first half of the fourth century his kingdom became one of the earliest Christian states.

    The large church dates from the eleventh century. Walk around it and study the window frames, where the stone is plaited as finely as basketwork. Inside, near the western end, are the tombs honoured as those of Mirian and Nana.

    Many pilgrims come for a much more recent figure. In 1965 a monk named Gabriel set fire to a giant portrait of Lenin at the May Day parade in Tbilisi. He was beaten and sent to a psychiatric hospital. He spent his last years at Samtavro, and in 2012 was declared a saint.
  ru: |-
    Когда-то здесь был царский сад. По летописи, под кустом ежевики жила пленница-чужестранка Нино, молилась и лечила больных. Она исцелила царицу Нану, но царь Мириан держался старых богов, пока на охоте его не застигла внезапная тьма. Он воззвал к Богу Нино, и солнце вернулось. В первой половине четвёртого века его царство стало одним из первых христианских государств.

    Большой храм построен в одиннадцатом веке. Обойдите его и рассмотрите наличники: камень сплетён тонко, как лоза в корзине. Внутри, в западной части, находятся гробницы, где, по преданию, покоятся Мириан и Нана.

    Многие паломники едут сюда к человеку почти нашего времени. В 1965 году монах Гавриил поджёг огромный портрет Ленина на первомайской демонстрации в Тбилиси. Его избили и отправили в психиатрическую больницу. Последние годы он провёл в Самтавро, а в 2012 году был причислен к лику святых.
  ka: |-
    ოდესღაც აქ სამეფო ბაღი იყო. მატიანის მიხედვით, მაყვლოვანში უცხოელი ტყვე ქალი, ნინო, ცხოვრობდა, ლოცულობდა და სნეულებს კურნავდა. მან ნანა დედოფალი განკურნა, მეფე მირიანი კი ძველი ღმერთების ერთგული რჩებოდა, სანამ ნადირობისას უეცრად არ დაბნელდა. მეფემ ნინოს ღმერთს შესთხოვა და მზე დაბრუნდა. მეოთხე საუკუნის პირველ ნახევარში ქართლი ერთ-ერთი პირველი ქრისტიანული სახელმწიფო გახდა.

    დიდი ტაძარი მეთერთმეტე საუკუნისაა. შემოუარეთ და სარკმლების საპირეებს დააკვირდით: ქვა წნელივითაა დაწნული. შიგნით, დასავლეთ ნაწილში, გადმოცემით, მირიანისა და ნანას საფლავებია.

    ბევრი მომლოცველი აქ თითქმის ჩვენი თანამედროვის გამო მოდის. 1965 წელს ბერმა გაბრიელმა თბილისში, საპირველმაისო აღლუმზე, ლენინის უზარმაზარ პორტრეტს ცეცხლი წაუკიდა. ის სცემეს და ფსიქიატრიულ საავადმყოფოში გამოკეტეს. ბოლო წლები სამთავროში გაატარა, 2012 წელს კი წმინდანად შერაცხეს.
visitorInfo:
  en: Dress as for a service. People queue to pray at Saint Gabriel's relics, so leave them room.
  ru: Оденьтесь как на службу. К мощам святого Гавриила стоит очередь, не мешайте молящимся.
  ka: ჩაიცვით, როგორც წირვაზე. წმინდა გაბრიელის ნაწილებთან რიგი დგას, მლოცველებს ხელს ნუ შეუშლით.
