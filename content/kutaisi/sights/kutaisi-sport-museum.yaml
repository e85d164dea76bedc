name:
  en: Kutaisi Museum of Sport
  ru: Кутаисский музей спорта
  ka: ქუთაისის სპორტის მუზეუმი
sightType: museum
lat: 42.27228
lng: 42.70485
osmId: node/4331078099
illustration: museum-3
description:
  en: |-
    Medals, pennants and team photographs fill this small museum, the sort that is best visited with whoever is on duty telling the stories. Kutaisi has plenty to boast about. Maia Chiburdanidze, born here, became women's world chess champion at seventeen, and the city has produced Olympic wrestlers and basketball players. Mention the football club Torpedo, founded for the workers of the truck factory, and your visit may last a good deal longer.
  ru: |-
    Медали, вымпелы и командные снимки этого маленького музея лучше смотреть под рассказы смотрителя. Гордиться есть чем: здесь родилась Майя Чибурданидзе, ставшая чемпионкой мира по шахматам в семнадцать лет, отсюда вышли олимпийские борцы и баскетболисты. Упомяните «Торпедо», клуб автозавода, и визит заметно затянется.
  ka: |-
    ამ პატარა მუზეუმის მედლები, ალმები და გუნდური ფოტოები თანამშრომლის თხრობასთან ერთად უნდა ნახოთ. საამაყო ბევრია: აქ დაიბადა მაია ჩიბურდანიძე, რომელიც ჩვიდმეტი წლისა ჭადრაკში მსოფლიო ჩემპიონი გახდა, აქედან არიან ოლიმპიელი მოჭიდავეები და კალათბურთელები. ავტოქარხნის გუნდი „ტორპედო“ ახსენეთ და სტუმრობა საგრძნობლად გაგიგრძელდებათ.
audioLanguages: []
