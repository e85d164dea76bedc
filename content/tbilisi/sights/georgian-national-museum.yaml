name:
  en: Georgian National Museum
  ru: Национальный музей Грузии
  ka: საქართველოს ეროვნული მუზეუმი
aliases:
  - Simon Janashia Museum of Georgia
  - Museum of Soviet Occupation
sightType: museum
lat: 41.69604
lng: 44.80022
osmId: node/412214448
radiusM: 55
illustration: georgian-national-museum
photos:
  - file: georgian-national-museum-1.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Georgian_National_Museum_%D9%85%D9%88%D8%B2%D9%87_%D9%85%D9%84%DB%8C_%D8%AA%D9%81%D9%84%DB%8C%D8%B3-_%DA%AF%D8%B1%D8%AC%D8%B3%D8%AA%D8%A7%D9%86_10.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Georgian_National_Museum_%D9%85%D9%88%D8%B2%D9%87_%D9%85%D9%84%DB%8C_%D8%AA%D9%81%D9%84%DB%8C%D8%B3-_%DA%AF%D8%B1%D8%AC%D8%B3%D8%AA%D8%A7%D9%86_10.jpg?width=1600
description:
  en: |-
    Behind this stern facade, with its echoes of medieval Georgian stonework, are some of the oldest faces outside Africa. The skulls dug up at Dmanisi, south of Tbilisi, are about one point eight million years old, and they forced scientists to rethink when our ancestors first left that continent. One belonged to an elderly individual who had lived for years with almost no teeth. Somebody, it seems, was helping with the food.

    Downstairs is the gold of Colchis: earrings and diadems covered in grains of metal as fine as poppy seed. Seeing them, you understand why the Greeks sent Jason this way for the Golden Fleece. An upper floor deals with seventy years of Soviet rule.

    The museum has a saint of its own. When the Red Army invaded in 1921, the government shipped the national treasures to France, in the care of the historian Ekvtime Takaishvili. He guarded the crates for twenty-four years, through poverty, lawsuits and the German occupation, and sold nothing. In 1945 he brought them home. The Soviet state repaid him with suspicion and neglect; the Georgian Church has since canonised him.
  ru: |-
    За этим строгим фасадом с мотивами средневековой резьбы хранятся одни из древнейших останков человека, найденных за пределами Африки. Черепам из Дманиси около миллиона восьмисот тысяч лет, и они заставили учёных пересмотреть историю расселения наших предков. Один принадлежал старику, годами жившему почти без зубов. Похоже, кто-то помогал ему с едой.

    Внизу — золото Колхиды: серьги и диадемы, усыпанные зернью мельче мака. Глядя на них, понимаешь, почему греки отправили Ясона за руном именно сюда. Наверху рассказывают о семидесяти советских годах.

    У музея есть свой святой. В 1921 году, когда наступала Красная армия, национальные сокровища вывезли во Францию под присмотром историка Эквтиме Такаишвили. Двадцать четыре года он берёг ящики, пережив нищету, суды и немецкую оккупацию, и ничего не продал. В 1945 году он привёз их домой. Советская власть отплатила опалой, Грузинская церковь — канонизацией.
  ka: |-
    ამ მკაცრი ფასადის მიღმა ადამიანის ნაშთები ინახება, ერთ-ერთი უძველესი მათ შორის, რაც აფრიკის გარეთ უპოვიათ. დმანისის თავის ქალები დაახლოებით მილიონ რვაასი ათასი წლისაა და მათ მეცნიერებს ჩვენი წინაპრების განსახლების ისტორია გადაახედვინეს. ერთი მათგანი მოხუცს ეკუთვნოდა, რომელმაც წლები თითქმის უკბილოდ იცოცხლა. როგორც ჩანს, მას ვიღაც აჭმევდა.

    ქვემოთ კოლხური ოქროა: ყაყაჩოს თესლივით წვრილი გავარსით შემკული საყურეები და დიადემები. მათ დანახვაზე ხვდები, რატომ გამოგზავნეს ბერძნებმა იასონი ოქროს საწმისისთვის სწორედ აქეთ. ზედა სართული საბჭოთა ოკუპაციის სამოცდაათ წელს ეძღვნება.

    მუზეუმს თავისი წმინდანიც ჰყავს. 1921 წელს, წითელი არმიის შემოჭრისას, ეროვნული განძი საფრანგეთში გაიტანეს და ექვთიმე თაყაიშვილს ჩააბარეს. ის ოცდაოთხი წელი იცავდა ყუთებს — სიღარიბეში, სასამართლოებსა და გერმანიის ოკუპაციაში — და არაფერი გაუყიდია. 1945 წელს განძი სამშობლოს დაუბრუნა. საბჭოთა ხელისუფლებამ ის შერისხა, ეკლესიამ კი მოგვიანებით წმინდანად შერაცხა.
