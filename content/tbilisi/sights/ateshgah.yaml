name:
  en: Ateshgah Fire Temple
  ru: Храм огня Атешга
  ka: ათეშგა
aliases:
  - Atashgah
  - Zoroastrian temple
  - Атешгях
sightType: archaeology
lat: 41.68886
lng: 44.8056
osmId: way/1206891444
radiusM: 45
illustration: ateshgah
description:
  en: |-
    It is easy to walk past this plain brick cube, wedged among the houses under a modern transparent roof. Yet it is one of the oldest religious buildings in Tbilisi. Ateshgah is Persian for a place of fire, and this is believed to be a Zoroastrian temple, from the centuries when the Sasanian kings of Iran were the overlords of eastern Georgia. Its exact age is unknown; the fifth to seventh centuries is the usual estimate.

    Picture a dome on four arches, and beneath it a flame that was never allowed to go out. The priests fed it with dry, sweet wood, and covered their mouths so that their breath would not pollute it. For them fire was the visible sign of truth.

    For a long time it was far from certain which faith would win here. Georgian nobles took Persian names and sometimes the Persian religion, and the oldest surviving work of Georgian literature tells of a queen, Shushanik, tortured by her husband for refusing to convert with him. The fire lost. The building served for a while as a mosque, then as a storeroom, and survived because it was always useful to somebody.
  ru: |-
    Мимо этого простого кирпичного куба под прозрачной крышей, зажатого между домами, легко пройти. А ведь это одно из старейших культовых зданий Тбилиси. «Атешга» по-персидски — «место огня». Считается, что это зороастрийский храм тех веков, когда Восточной Грузией повелевали иранские Сасаниды. Точный возраст неизвестен; обычно называют время с пятого по седьмой век.

    Представьте купол на четырёх арках, а под ним пламя, которому не давали погаснуть. Жрецы подкладывали сухие душистые поленья и закрывали рот повязкой, чтобы не осквернить пламя дыханием. Огонь был для них зримым образом истины.

    Долго было неясно, какая вера здесь победит. Грузинская знать брала персидские имена, а порой и религию; древнейшее дошедшее до нас грузинское сочинение повествует о царице Шушаник, замученной мужем за отказ отречься от Христа. Огонь проиграл. Здание побывало мечетью, потом складом и уцелело потому, что всегда было кому-нибудь нужно.
  ka: |-
    სახლებს შორის ჩაჭედილ, გამჭვირვალე სახურავით დაფარულ ამ უბრალო აგურის კუბს ადვილად ჩაუვლით. არადა, ის თბილისის ერთ-ერთი უძველესი საკულტო ნაგებობაა. „ათეშგა“ სპარსულად ცეცხლის ადგილს ნიშნავს. მიიჩნევენ, რომ ეს ზოროასტრული ტაძარია იმ ხანისა, როცა ქართლზე სასანიანთა ირანი ბატონობდა. ზუსტი ასაკი უცნობია; ჩვეულებრივ მეხუთე-მეშვიდე საუკუნეებს ასახელებენ.

    წარმოიდგინეთ ოთხ თაღზე დაყრდნობილი გუმბათი და მის ქვეშ ცეცხლი, რომელიც არასოდეს უნდა ჩამქრალიყო. მოგვები მას მშრალი, სურნელოვანი შეშით კვებავდნენ და პირს იფარავდნენ, სუნთქვით რომ არ შეებღალათ. ცეცხლი მათთვის ჭეშმარიტების ხილული სახე იყო.

    დიდხანს გაურკვეველი იყო, რომელი რწმენა გაიმარჯვებდა. დიდებულები სპარსულ სახელებს, ზოგჯერ კი სარწმუნოებასაც იღებდნენ; ჩვენამდე მოღწეული უძველესი ქართული თხზულება შუშანიკზე მოგვითხრობს, რომელიც გამაზდეანებულმა ქმარმა აწამა. ცეცხლი დამარცხდა. შენობა ერთხანს მეჩეთი იყო, მერე საწყობი, და იმიტომ გადარჩა, რომ ყოველთვის ვიღაცას სჭირდებოდა.
visitorInfo:
  en: The way in is through a private yard and is not always open.
  ru: Вход через частный двор и открыт не всегда.
  ka: შესასვლელი კერძო ეზოდანაა და ყოველთვის ღია არ არის.
