name:
  en: Pirosmani Monument
  ru: Памятник Пиросмани
  ka: ფიროსმანის ძეგლი
aliases:
  - Nikala
  - Niko Pirosmanashvili
sightType: monument
lat: 41.68881
lng: 44.8124
osmId: node/4764800106
illustration: pirosmani-monument
description:
  en: |-
    Most great men get a horse or a pedestal. Georgia's best-loved painter is on his knees, holding a lamb to his chest. The sculptor Elguja Amashukeli understood his subject. Niko Pirosmani, Nikala to his friends, was a peasant orphan from Kakheti who came to the city as a servant. He tried being a railway brakeman, and then a dairy shopkeeper, and failed at both.

    After that he simply walked from one tavern to the next with his brushes. He painted signboards, feasts, fishermen and animals with human eyes, and was paid in food, wine and somewhere to sleep. The cellars and pleasure gardens along this side of the river were among his galleries.

    Legend says that he fell in love with a French performer called Margarita, sold everything he had, and filled the street outside her hotel with flowers. Half the former Soviet Union knows the tale from the song A Million Scarlet Roses. There is no proof of the flowers, though he did paint her. He died in poverty in 1918, and nobody knows where he is buried, so this is as near to a grave as he has.
  ru: |-
    Великим людям обычно достаётся конь или пьедестал. Самый любимый художник Грузии стоит на коленях, прижимая к груди ягнёнка. Скульптор Элгуджа Амашукели понимал своего героя. Нико Пиросмани, для друзей Никала, был крестьянским сиротой из Кахетии и попал в город слугой. Он побывал тормозным кондуктором, держал молочную лавку и нигде не преуспел.

    Тогда он просто пошёл с кистями из духана в духан. Писал вывески, кутежи, рыбаков и зверей с человеческими глазами, а плату брал едой, вином и ночлегом. Погребки и увеселительные сады этого берега были его галереями.

    По легенде, он влюбился во французскую актрису Маргариту, продал всё и засыпал цветами улицу перед её гостиницей — это о нём «Миллион алых роз». Доказательств нет, хотя портрет Маргариты существует. Он умер в нищете в 1918 году, и где похоронен, неизвестно. Так что цветы можно оставить здесь.
  ka: |-
    დიდ ადამიანებს, ჩვეულებრივ, ცხენი ან კვარცხლბეკი ერგებათ. საქართველოს უსაყვარლესი მხატვარი კი დაჩოქილია და მკერდზე ბატკანი მიუკრავს. ელგუჯა ამაშუკელს თავისი გმირისა კარგად ესმოდა. ნიკო ფიროსმანი, მეგობრებისთვის ნიკალა, კახელი გლეხის ობოლი იყო და ქალაქში მსახურად ჩამოვიდა. რკინიგზაზეც იმუშავა, რძის დუქანიც გახსნა, მაგრამ ვერსად მოიკიდა ფეხი.

    მერე ფუნჯები აიღო და დუქნიდან დუქანში დაიწყო სიარული. ხატავდა აბრებს, ქეიფებს, მეთევზეებს და ადამიანისთვალებიან ცხოველებს, გასამრჯელოდ კი საჭმელს, ღვინოსა და ღამის გასათევს იღებდა. ამ ნაპირის სარდაფები და ორთაჭალის ბაღები მისი გალერეები იყო.

    ლეგენდის მიხედვით, მას ფრანგი მსახიობი მარგარიტა შეუყვარდა, ყველაფერი გაყიდა და მისი სასტუმროს წინ ქუჩა ყვავილებით მოფინა. ამის დასტური არ არსებობს, თუმცა მარგარიტა მართლაც დახატა. ფიროსმანი 1918 წელს სიღატაკეში გარდაიცვალა და მისი საფლავი დაკარგულია. ამიტომ ყვავილი შეგიძლიათ აქ დაუტოვოთ.
