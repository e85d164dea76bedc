name:
  en: Turtle Lake
  ru: Черепашье озеро
  ka: კუს ტბა
aliases:
  - Kus Tba
sightType: nature
lat: 41.70039
lng: 44.75445
osmId: way/28043570
radiusM: 200
illustration: nature-2
description:
  en: |-
    When the city below starts to melt, this small lake in the wooded hills above Vake is the nearest relief. It is named for the tortoises or turtles said to have lived around it, though you are far more likely to meet joggers. The path round the shore takes a quarter of an hour, past a pebble beach, pedal boats and cafes. Walkers can carry on along the ridge to Mtatsminda, with all Tbilisi spread out on one side.
  ru: |-
    Когда город внизу начинает плавиться, ближайшее спасение — это озерцо в лесистых холмах над Ваке. Названо оно по черепахам, которые, говорят, здесь водились, но встретите вы скорее бегунов. Круг по берегу занимает четверть часа: галечный пляж, катамараны, кафе. Отсюда можно уйти тропой по хребту до Мтацминды, глядя на весь Тбилиси сверху.
  ka: |-
    როცა ქვემოთ ქალაქი სიცხით დნება, უახლოესი შვება ვაკის თავზე, ტყიან გორებში ჩამჯდარი ეს პატარა ტბაა. სახელი კუების გამო ჰქვია, რომლებიც, როგორც ამბობენ, აქ ბინადრობდნენ, თუმცა უფრო მორბენლებს შეხვდებით. ნაპირის შემოვლას თხუთმეტი წუთი სჭირდება: პლაჟი, კატამარნები, კაფეები. აქედან ქედის ბილიკით მთაწმინდამდეც შეიძლება გასვლა.
