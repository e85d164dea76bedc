name:
  en: Sioni Cathedral
  ru: Собор Сиони
  ka: სიონის საკათედრო ტაძარი
aliases:
  - Sioni Cathedral of the Dormition
  - Сионский собор
sightType: church
lat: 41.69131
lng: 44.80752
osmId: way/77895547
illustration: sioni
photos:
  - file: sioni-1.jpg
    author: Supanut Arunoprayote
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_Sioni_Cathedral_09.23.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_Sioni_Cathedral_09.23.jpg?width=1600
  - file: sioni-2.jpg
    author: Jaba1977
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi%27s_Sioni_(4).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi%27s_Sioni_(4).jpg?width=1600
description:
  en: |-
    Georgians like to name their churches after holy places, and this one is Mount Zion. A cathedral has stood here since about the seventh century, wrecked by one invader after another and always raised again. The warm yellow stone of its walls is tuff from Bolnisi, south of the city. Until Sameba opened across the river in 2004, this was the principal church of the Georgian patriarchs, and several are buried within.

    To the left of the altar is a copy of the relic that draws pilgrims here: the cross of Saint Nino, the young woman who brought Christianity to the kingdom in the fourth century. Tradition says that it was made of two vine branches, bound with her own hair. Vine wood is not straight, so the arms droop. Once you know that shape you will see it all over Georgia.

    Outside, compare the two bell towers. The sturdy one in the yard goes back to the fifteenth century. The one across the street, with columns and a needle spire, dates from 1812, and announces in pure Saint Petersburg style that Russia had arrived.
  ru: |-
    Грузины любят называть храмы в честь святых мест, и этот носит имя горы Сион. Собор стоит здесь примерно с седьмого века: завоеватели разрушали его, горожане поднимали снова. Тёплый жёлтый камень стен — болнисский туф. До 2004 года, когда за рекой открылась Самеба, это был главный храм грузинских патриархов, и некоторые из них здесь похоронены.

    Главная святыня собора — крест святой Нино, которая в четвёртом веке принесла в страну христианство; его копию можно увидеть слева от алтаря. По преданию, крест сделан из двух виноградных лоз, связанных её волосами. Лоза прямой не бывает, поэтому его концы опущены. Запомните эту форму: она встретится вам по всей Грузии.

    Снаружи сравните две колокольни. Приземистая во дворе восходит к пятнадцатому веку. Другая, через улицу, с колоннами и шпилем, построена в 1812 году и на чистом петербургском языке сообщает: пришла Россия.
  ka: |-
    ქართველები ტაძრებს ხშირად წმინდა ადგილების სახელს არქმევდნენ; ეს ტაძარი სიონის მთის სახელს ატარებს. ის აქ დაახლოებით მეშვიდე საუკუნიდან დგას: დამპყრობლები ანგრევდნენ, ქალაქი კი ისევ აშენებდა. კედლების თბილი, ყვითელი ქვა ბოლნისის ტუფია. 2004 წლამდე, სამების კურთხევამდე, სიონი საქართველოს პატრიარქების მთავარი ტაძარი იყო და რამდენიმე მათგანი აქვე განისვენებს.

    ტაძრის უმთავრესი სიწმინდეა ჯვარი წმინდა ნინოსი, რომელმაც მეოთხე საუკუნეში ქართლი გააქრისტიანა; მის ასლს საკურთხევლის მარცხნივ ნახავთ. გადმოცემით, ჯვარი ვაზის ორი ლერწისგანაა შეკრული, თავად ნინოს თმით. ვაზი სწორი არ იზრდება, ამიტომ ჯვარს მკლავები დახრილი აქვს.

    გარეთ ორი სამრეკლო შეადარეთ. ეზოში მდგარი მეთხუთმეტე საუკუნეს უკავშირდება. მეორე, ქუჩის გადაღმა, სვეტებითა და წვეტიანი შპილით, 1812 წელს აიგო და ნამდვილი პეტერბურგული სტილით გვამცნობს, რომ ქალაქში რუსეთი შემოვიდა.
visitorInfo:
  en: Dress modestly, and do not take photographs during services.
  ru: Оденьтесь сдержанно и не снимайте во время службы.
  ka: ჩაიცვით მოკრძალებულად და წირვის დროს ფოტოებს ნუ გადაიღებთ.
