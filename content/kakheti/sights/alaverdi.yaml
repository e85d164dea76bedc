name:
  en: Alaverdi Cathedral
  ru: Собор Алаверди
  ka: ალავერდის ტაძარი
sightType: monastery
lat: 42.0325
lng: 45.3772
radiusM: 350
illustration: alaverdi
photos:
  - file: alaverdi-1.jpg
    author: Max Benidze
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Alaverdi_Monastery,_Kakheti,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Alaverdi_Monastery,_Kakheti,_Georgia.jpg?width=1600
  - file: alaverdi-2.jpg
    author: Daibo Taku
    licence: CC BY 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%E3%82%A2%E3%83%A9%E3%83%99%E3%83%AB%E3%83%87%E3%82%A3%E4%BF%AE%E9%81%93%E9%99%A2_-_panoramio.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E3%82%A2%E3%83%A9%E3%83%99%E3%83%AB%E3%83%87%E3%82%A3%E4%BF%AE%E9%81%93%E9%99%A2_-_panoramio.jpg?width=1600
description:
  en: |-
    Most Georgian monasteries hide on a mountain. This one stands in the open plain and lets you watch it grow for miles. At about fifty metres, it was the tallest church in the country for nearly a thousand years. King Kvirike of Kakheti built it in the early eleventh century, on the spot where a hermit named Joseph had settled five hundred years before.

    Do not look for fine carving. The walls are almost bare, and the effect comes from height alone, so step inside and let your eyes climb to the dome. The frescoes were whitewashed in the nineteenth century and uncovered in the twentieth, which is why they come and go in patches.

    The monks make wine in buried jars, as their predecessors did, and grow a collection of Georgian grape varieties within the walls. Each September the feast of Alaverdoba brings people from the valley and the highlands together. It once lasted three weeks, and Muslim neighbours from the Pankisi Gorge came too.
  ru: |-
    Грузинские монастыри обычно прячутся в горах, а этот стоит на равнине и виден за много километров. Около пятидесяти метров высотой, он почти тысячу лет был самым высоким храмом страны. Кахетинский царь Квирике построил его в начале одиннадцатого века там, где за пятьсот лет до того поселился отшельник Иосиф.

    Не ищите тонкой резьбы. Стены почти голые, всё решает высота, поэтому войдите и поднимите глаза к куполу. Фрески забелили в девятнадцатом веке и раскрыли в двадцатом, оттого они проступают пятнами.

    Монахи, как и прежде, делают вино в квеври и выращивают в ограде коллекцию грузинских лоз. В сентябре праздник Алавердоба собирает жителей долины и гор. Когда-то он длился три недели, и на него приезжали даже соседи-мусульмане из Панкисского ущелья.
  ka: |-
    ქართული მონასტრები უმეტესად მთაში იმალება, ეს კი გაშლილ ველზე დგას და შორიდანვე ჩანს. დაახლოებით ორმოცდაათმეტრიანი ტაძარი თითქმის ათასი წელი ქვეყანაში უმაღლესი იყო. ის მეთერთმეტე საუკუნის დასაწყისში კახთა მეფე კვირიკემ იქ ააგო, სადაც ხუთი საუკუნით ადრე იოსებ ალავერდელი დამკვიდრდა.

    ჩუქურთმას ნუ დაუწყებთ ძებნას. კედლები თითქმის სადაა და შთაბეჭდილებას სიმაღლე ქმნის, ამიტომ შედით და გუმბათს ახედეთ. ფრესკები მეცხრამეტე საუკუნეში შეათეთრეს, მეოცეში კი გაწმინდეს და ახლა ფრაგმენტებად ჩანს.

    ბერები ძველებურად ქვევრში აყენებენ ღვინოს, გალავანში კი ქართული ვაზის ჯიშების კოლექციას უვლიან. სექტემბერში ალავერდობა ბარისა და მთის ხალხს ერთად უყრის თავს. ოდესღაც ის სამ კვირას გრძელდებოდა და პანკისის ხეობიდან მუსლიმი მეზობლებიც ჩამოდიოდნენ.
visitorInfo:
  en: 'The dress code is strict: no shorts or bare shoulders, and a skirt and headscarf for women.'
  ru: 'Правила строгие: без шорт и открытых плеч, женщинам нужны юбка и платок.'
  ka: 'წესი მკაცრია: შორტითა და მოშიშვლებული მხრებით არ შეგიშვებენ, ქალებს კაბა და თავსაფარი სჭირდებათ.'
