name:
  en: Pheasant's Tears
  ru: «Слёзы фазана»
  ka: „ხოხბის ცრემლები“
sightType: winery
lat: 41.61604
lng: 45.92009
osmId: node/4336652489
radiusM: 50
illustration: winery-2
description:
  en: |-
    This house on Baratashvili Street owes its fame to a recording of Georgian folk songs. An American teenager named John Wurdeman heard it, never forgot it, and after studying painting in Moscow came to live in Sighnaghi. As he tells it, he was painting in a vineyard when a farmer, Gela Patalishvili, pulled up on a tractor and insisted on talking about wine. In 2007 they started a winery together.

    Their method was the one Gela's family had always used. Grapes ferment in a qvevri, a clay vessel buried to its neck. White grapes left on their skins come out amber, with a grip like strong tea. Soviet factories had pushed such wine into back yards; cellars like this one helped to put it on restaurant lists from London to Tokyo.

    The name comes from a local saying: only the very finest wine can make a pheasant cry. Before moving on, look along the street at the wooden balconies, fretted like lace.
  ru: |-
    Этот дом на улице Бараташвили обязан славой записи грузинских песен. Её услышал американский подросток Джон Вурдеман, не смог забыть и, выучившись живописи в Москве, поселился в Сигнахи. По его рассказу, он писал этюд в винограднике, когда крестьянин Гела Паталишвили остановил трактор и завёл разговор о вине. В 2007 году они основали винодельню.

    Работают здесь так, как всегда работали в семье Гелы. Виноград бродит в квеври, глиняном сосуде, врытом по горло. Белые сорта, настоянные на кожице, дают янтарное вино, терпкое, как крепкий чай. Советские заводы вытеснили его в крестьянские дворы, а такие погреба вывели в рестораны от Лондона до Токио.

    Название взято из поговорки: только лучшее вино заставит фазана плакать. Взгляните и на саму улицу с её кружевными деревянными балконами.
  ka: |-
    ბარათაშვილის ქუჩის ამ სახლს სახელი ქართული სიმღერების ერთმა ჩანაწერმა გაუთქვა. ის ამერიკელმა ყმაწვილმა ჯონ ვურდემანმა მოისმინა, ვეღარ დაივიწყა და მოსკოვში ფერწერის შესწავლის შემდეგ სიღნაღში დასახლდა. მისი თქმით, ვენახში ხატავდა, როცა გელა პატალიშვილმა ტრაქტორი გააჩერა და ღვინოზე ჩამოუგდო სიტყვა. 2007 წელს მათ ერთად დააარსეს მარანი.

    ღვინოს ისე აყენებენ, როგორც გელას ოჯახში ოდითგანვე იცოდნენ: ყურძენი ყელამდე ჩაფლულ ქვევრში დუღს. ჭაჭაზე დაყენებული თეთრი ჯიშები ქარვისფერი და მაგარი ჩაივით მწკლარტე გამოდის. საბჭოთა ქარხნებმა ასეთი ღვინო გლეხის ეზოში გამოკეტა, ამგვარმა მარნებმა კი ლონდონისა და ტოკიოს რესტორნებამდე მიიტანა.

    სახელი გამოთქმიდან მოდის: ხოხობს მხოლოდ საუკეთესო ღვინო აატირებს. ქუჩასაც გახედეთ, მაქმანივით მოჩუქურთმებული ხის აივნებით.
visitorInfo:
  en: A working restaurant and tasting room; book ahead for a table.
  ru: Здесь работают ресторан и дегустационный зал; столик лучше заказать заранее.
  ka: აქ რესტორანი და სადეგუსტაციო დარბაზია; მაგიდა წინასწარ დაჯავშნეთ.
