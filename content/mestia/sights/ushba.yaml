name:
  en: Ushba from the Guli Pass Trail
  ru: Ушба с тропы на перевал Гули
  ka: უშბა გულის უღელტეხილის ბილიკიდან
aliases:
  - Mount Ushba
  - Guli Pass
sightType: viewpoint
lat: 43.08224
lng: 42.64745
osmId: node/8721805018
radiusM: 600
illustration: ushba
photos:
  - file: ushba-1.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mount_Ushba,_June,_2018-2.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mount_Ushba,_June,_2018-2.jpg?width=1600
  - file: ushba-2.jpg
    author: Vadim Tolbatov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushba_summit.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushba_summit.jpg?width=1600
description:
  en: |-
    Ushba is not the highest mountain in Georgia, only the most feared. Its two summits, both around 4,700 metres, are guarded by granite walls and by weather that changes in minutes. The northern one was climbed in 1888, the harder southern one in 1903. That year a Svan prince was so impressed by Cenci von Ficker, a young Austrian on the expedition, that he formally made her a present of the mountain.
  ru: |-
    Ушба не самая высокая гора Грузии, зато самая грозная. Две её вершины, обе около 4700 метров, защищены гранитными стенами и погодой, которая меняется за минуты. Северную покорили в 1888 году, более трудную южную в 1903-м. Тогда сванский князь так восхитился участницей экспедиции, австрийкой Ченци фон Фикер, что официально подарил ей гору.
  ka: |-
    უშბა საქართველოს უმაღლესი მთა არ არის, სამაგიეროდ ყველაზე მრისხანეა. მის ორ, დაახლოებით 4700-მეტრიან მწვერვალს გრანიტის კედლები და წუთებში ცვალებადი ამინდი იცავს. ჩრდილოეთისაზე 1888 წელს ავიდნენ, უფრო რთულ სამხრეთისაზე კი 1903 წელს. მაშინ სვანი თავადი ექსპედიციის წევრმა, ავსტრიელმა ცენცი ფონ ფიკერმა ისე მოხიბლა, რომ მთა სიგელით აჩუქა.
visitorInfo:
  en: A long, strenuous mountain hike between Mestia and Mazeri, for settled summer weather only.
  ru: Долгий и тяжёлый переход между Местией и Мазери, только для устойчивой летней погоды.
  ka: გრძელი და მძიმე მარშრუტია მესტიასა და მაზერს შორის, მხოლოდ ზაფხულის მდგრად ამინდში.
