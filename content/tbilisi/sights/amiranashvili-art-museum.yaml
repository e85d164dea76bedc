name:
  en: Art Museum of Georgia
  ru: Музей искусств Грузии
  ka: ხელოვნების მუზეუმი
aliases:
  - Shalva Amiranashvili Museum of Fine Arts
  - Tiflis Theological Seminary
sightType: museum
lat: 41.69549
lng: 44.80175
osmId: node/637763969
radiusM: 55
illustration: museum-1
description:
  en: |-
    The building with the classical columns was put up in the 1830s as a hotel, and then became the Tiflis Theological Seminary. It was run like a barracks, with searches for forbidden books, and it turned out revolutionaries at a remarkable rate. From 1894 to 1899 one of the pupils was Ioseb Jughashvili, a cobbler's son with a fine singing voice, who published romantic verse. The world knows him as Stalin.

    In the middle of the twentieth century the place was given to the national art collection, so the school of the great church-wrecker became the refuge of the Church's treasures. The most famous is the Khakhuli triptych, a huge folding icon of gold, set with more than a hundred enamels. There is also a small jewelled cross that belonged to Queen Tamar.

    Georgian goldsmiths were masters of cloisonné. They bent gold wire as thin as hair into tiny cells, filled them with powdered glass, and fired them until the colours glowed like wine. The craft died out in the fifteenth century and was revived in the twentieth. You will see its descendants in jewellers' windows all over town.
  ru: |-
    Здание с классическими колоннами построили в тридцатых годах девятнадцатого века как гостиницу, а потом отдали Тифлисской духовной семинарии. Порядки были казарменные, с обысками и изъятием книг, и революционеров отсюда выходило на удивление много. С 1894 по 1899 год здесь учился Иосиф Джугашвили, сын сапожника, обладатель хорошего голоса и автор романтических стихов. Мир знает его как Сталина.

    В середине двадцатого века сюда переехало национальное художественное собрание, и школа разрушителя храмов стала убежищем церковных сокровищ. Главное из них — Хахульский триптих, огромный золотой складень с сотней с лишним эмалей. В собрании и нагрудный крест царицы Тамар.

    Грузинские мастера славились перегородчатой эмалью: выгибали ячейки из золотой ленточки толщиной в волос, заполняли толчёным стеклом и обжигали. В пятнадцатом веке ремесло угасло, в двадцатом возродилось. Работы нынешних эмальеров вы увидите в ювелирных витринах по всему городу.
  ka: |-
    კლასიკური სვეტებიანი შენობა მეცხრამეტე საუკუნის ოცდაათიან წლებში სასტუმროდ აიგო, მერე კი სასულიერო სემინარიას გადაეცა. აქ ყაზარმული წესები იყო, აკრძალულ წიგნებს ეძებდნენ, და რევოლუციონერებიც გასაოცრად ბევრი გამოდიოდა. 1894-დან 1899 წლამდე აქ სწავლობდა იოსებ ჯუღაშვილი, მეწაღის შვილი, რომელიც კარგად გალობდა და რომანტიკულ ლექსებს აქვეყნებდა. მსოფლიო მას სტალინის სახელით იცნობს.

    მეოცე საუკუნის შუა წლებში შენობა ხელოვნების ეროვნულ კოლექციას დაეთმო და ტაძრების დამანგრევლის სკოლა საეკლესიო განძის თავშესაფრად იქცა. მათ შორის უმთავრესია ხახულის კარედი — ასზე მეტი მინანქრით შემკული უზარმაზარი ოქროს ხატი. კოლექციაშია თამარ მეფის გულსაკიდი ჯვარიც.

    ქართველი ოსტატები ტიხრული მინანქრით იყვნენ განთქმულნი: თმასავით წვრილი ოქროს ტიხრებით უჯრედებს ქმნიდნენ, დაფქული მინით ავსებდნენ და გამოწვავდნენ. ეს ხელობა მეთხუთმეტე საუკუნეში ჩაქრა და მეოცეში აღორძინდა. თანამედროვე მინანქარს დღეს მთელი ქალაქის ვიტრინებში ნახავთ.
visitorInfo:
  en: The building has been closed for a long restoration. Ask at the National Museum where the collection can be seen.
  ru: Здание закрывали на долгую реставрацию. Где сейчас выставлена коллекция, уточните в Национальном музее.
  ka: შენობა ხანგრძლივი რესტავრაციისთვის დაიხურა. კოლექციის ნახვის შესახებ ეროვნულ მუზეუმში იკითხეთ.
