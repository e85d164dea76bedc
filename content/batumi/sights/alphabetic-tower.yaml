name:
  en: Alphabetic Tower
  ru: Башня грузинского алфавита
  ka: ანბანის კოშკი
aliases:
  - Alphabet Tower
  - Алфавитная башня
sightType: tower
lat: 41.65596
lng: 41.63935
osmId: way/405852444
radiusM: 60
illustration: alphabetic-tower
photos:
  - file: alphabetic-tower-1.jpg
    author: Andrew Milligan sumo
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Alphabet_Tower,_Batumi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Alphabet_Tower,_Batumi.jpg?width=1600
description:
  en: |-
    Two ribbons wind up the outside of this tower, and you may recognise the shape from a biology lesson. It is the double helix of DNA. Where the genetic code should be, there are the thirty-three letters of the Georgian alphabet, each taller than a person. The Spanish architect Alberto Domingo Cabo could hardly have put it more plainly: this is what Georgians are made of.

    Choose one letter and trace its curve. The script is unlike that of any neighbour. It has no capitals in everyday use, and each letter stands for one sound, so words are read just as they are written. The oldest securely dated inscriptions are from the fifth century. A medieval chronicle credits the invention to King Parnavaz, some seven hundred years earlier, though scholars generally link it to the coming of Christianity.

    If a hundred and thirty metres of steel seems a lot for an alphabet, consider April 1978. Soviet officials planned to end the status of Georgian as the republic's state language. Thousands marched in Tbilisi, knowing that troops were waiting, and the government, astonishingly, gave way.
  ru: |-
    По башне вьются две ленты, знакомые по урокам биологии: это двойная спираль ДНК. Только вместо генетического кода на ней тридцать три буквы грузинского алфавита, каждая выше человека. Испанский архитектор Альберто Доминго Кабо высказался предельно ясно: вот из чего сделаны грузины.

    Выберите одну букву и проследите её изгиб. В обычном письме здесь нет заглавных, каждому знаку отвечает один звук, и слова читаются так, как пишутся. Древнейшие надёжно датированные надписи относятся к пятому веку. Летопись приписывает изобретение царю Парнавазу, жившему лет на семьсот раньше, но учёные обычно связывают его с принятием христианства.

    Если сто тридцать метров стали кажутся вам чрезмерными для азбуки, вспомните апрель 1978 года. Грузинский собирались лишить статуса государственного языка республики. Тысячи людей вышли на улицы Тбилиси, зная, что наготове войска, и советская власть уступила.
  ka: |-
    კოშკს ორი ლენტი ეხვევა, რომელთა ფორმა ბიოლოგიის გაკვეთილიდან გეცნობათ: ეს დნმ-ის ორმაგი სპირალია. ოღონდ გენეტიკური კოდის ნაცვლად მასზე ქართული ანბანის ოცდაცამეტი ასოა, თითოეული ადამიანზე მაღალი. ესპანელმა არქიტექტორმა ალბერტო დომინგო კაბომ სათქმელი პირდაპირ თქვა: აი, რისგან შედგებიან ქართველები.

    ერთი ასო აირჩიეთ და მის მოხაზულობას თვალი გააყოლეთ. ყოველ ნიშანს ერთი ბგერა შეესაბამება და სიტყვა ისე იკითხება, როგორც იწერება. უძველესი ზუსტად დათარიღებული წარწერები მეხუთე საუკუნისაა. „ქართლის ცხოვრება“ დამწერლობის შექმნას შვიდასიოდე წლით ადრე მცხოვრებ მეფე ფარნავაზს მიაწერს, თუმცა მეცნიერთა დიდი ნაწილი მას გაქრისტიანებას უკავშირებს.

    თუ ას ოცდაათი მეტრი ფოლადი ანბანისთვის ბევრი გეჩვენებათ, 1978 წლის აპრილი გაიხსენეთ. ქართულისთვის სახელმწიფო ენის სტატუსის ჩამორთმევას აპირებდნენ. თბილისში ათასობით ადამიანი გამოვიდა ქუჩაში, თუმცა იცოდნენ, რომ ჯარი მზად იყო, და საბჭოთა ხელისუფლებამ უკან დაიხია.
