name:
  en: Lagurka
  ru: Лагурка
  ka: ლაგურკა
aliases:
  - St Kvirike and Ivlita
  - Kala
sightType: church
lat: 42.939
lng: 42.90701
osmId: node/2924921801
radiusM: 150
illustration: monastery-2
description:
  en: |-
    High on a wooded hill above Kala stands the holiest shrine of the Svans, dedicated to the child martyr Kvirike and his mother Ivlita. An oath sworn here could settle a feud. Tevdore painted the interior around 1112, including the two saints' deaths. The church is guarded closely, for its treasures include the revered Shaliani icon. Legend says that a Svan won it from a king by mowing an enormous meadow single-handed.
  ru: |-
    На лесистой горе над Калой стоит главная святыня сванов, посвящённая младенцу-мученику Кирику и его матери Иулитте. Данная здесь клятва могла прекратить вражду. Около 1112 года храм расписал Тевдоре. Церковь строго охраняют: среди её сокровищ чтимая икона Шалиани. По легенде, один сван получил её от царя, в одиночку выкосив огромный луг.
  ka: |-
    კალის თავზე, ტყიან მთაზე სვანთა უპირველესი სალოცავი დგას, ყრმა მოწამე კვირიკესა და დედამისის, ივლიტას სახელობისა. აქ დადებულ ფიცს მტრობის დასრულება შეეძლო. ტაძარი დაახლოებით 1112 წელს თევდორემ მოხატა. ეკლესიას მკაცრად იცავენ: მის საგანძურში შალიანის ხატიცაა. ლეგენდით, ერთმა სვანმა ის მეფისგან უზარმაზარი მინდვრის მარტო გათიბვისთვის მიიღო.
