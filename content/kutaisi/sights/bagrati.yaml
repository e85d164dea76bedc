name:
  en: Bagrati Cathedral
  ru: Храм Баграта
  ka: ბაგრატის ტაძარი
aliases:
  - Cathedral of the Dormition
  - Собор Баграти
sightType: church
lat: 42.2773
lng: 42.70426
osmId: way/305121337
radiusM: 55
illustration: bagrati
photos:
  - file: bagrati-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_Bagrati_Cathedral_1.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_Bagrati_Cathedral_1.jpg?width=1600
  - file: bagrati-2.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Kutaisi,_Katedra_Bagrati_(13).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Kutaisi,_Katedra_Bagrati_(13).jpg?width=1600
description:
  en: |-
    An inscription on this cathedral records that the floor was laid in the year 1003. Its builder, Bagrat the Third, had inherited one Georgian realm through his mother and another through his father, and was the first king to rule east and west together. He wanted a church that would make the new country visible. Go up to the porches and look at the carving, where beasts and birds struggle among the vines.

    In the 1690s Ottoman troops blew it up. The dome fell, and for three centuries Bagrati stood open to the sky, a ruin that Georgians loved as a portrait of their own history. UNESCO listed it in 1994.

    Then the state and the Church decided that a living nation needed a roof. Rebuilding was completed in 2012, with a green dome and, on one side, a frankly modern section of metal and glass. Conservation experts had begged them to stop, and in 2017 the cathedral was taken off the World Heritage List. Walk around it, picking out the weathered blocks from the new ones. Was something lost here, or given back? People in Kutaisi will gladly argue either side.
  ru: |-
    Надпись на соборе сообщает, что пол в нём настелили в 1003 году. Его строитель, Баграт Третий, унаследовал одно грузинское царство по матери, другое по отцу и первым стал править востоком и западом вместе. Ему нужен был храм, в котором новая страна увидела бы себя. Подойдите к портикам: в их резьбе среди лоз борются звери и птицы.

    В 1690-е годы собор взорвали османы. Купол рухнул, и три века Баграти стоял под открытым небом; грузины любили эту руину как портрет собственной истории. В 1994 году её взяла под охрану ЮНЕСКО.

    Затем государство и церковь решили, что живому народу нужна крыша. К 2012 году появились зелёный купол и откровенно современная вставка из металла и стекла. Специалисты по охране памятников просили остановиться, и в 2017-м собор исключили из списка всемирного наследия. Обойдите его, отличая старые камни от новых. Что здесь произошло: утрата или возвращение? В Кутаиси охотно поспорят за обе стороны.
  ka: |-
    ტაძრის წარწერა გვამცნობს, რომ იატაკი 1003 წელს დაიგო. მისმა მაშენებელმა, ბაგრატ მესამემ, ერთი ქართული სამეფო დედისგან მიიღო მემკვიდრეობით, მეორე მამისგან და პირველი იყო, ვინც აღმოსავლეთსა და დასავლეთს ერთად მართავდა. მას სჭირდებოდა ტაძარი, რომელშიც ახალი ქვეყანა საკუთარ თავს დაინახავდა. მიუახლოვდით კარიბჭეებს: ჩუქურთმაში, ვაზებს შორის, მხეცები და ფრინველები ერთმანეთს ებრძვიან.

    1690-იან წლებში ტაძარი ოსმალებმა ააფეთქეს. გუმბათი ჩამოიქცა და ბაგრატი სამი საუკუნე ღია ცის ქვეშ იდგა; ქართველებს ეს ნანგრევი საკუთარი ისტორიის პორტრეტივით უყვარდათ. 1994 წელს ის იუნესკოს ნუსხაში შევიდა.

    შემდეგ სახელმწიფომ და ეკლესიამ გადაწყვიტეს, რომ ცოცხალ ერს ჭერი სჭირდება. 2012 წლისთვის გაჩნდა მწვანე გუმბათი და ლითონისა და მინის თანამედროვე ჩანართი. სპეციალისტები შეჩერებას ითხოვდნენ და 2017 წელს ტაძარი მსოფლიო მემკვიდრეობის სიიდან ამოიღეს. შემოუარეთ და ძველი ქვები ახლისგან გაარჩიეთ. დაიკარგა აქ რამე თუ დაბრუნდა? ქუთაისში ორივე აზრს სიამოვნებით დაიცავენ.
visitorInfo:
  en: Dress for church. The way up from the river is steep.
  ru: Оденьтесь как для храма. Подъём от реки крутой.
  ka: ჩაიცვით ტაძრის შესაფერისად. მდინარიდან ასასვლელი ციცაბოა.
