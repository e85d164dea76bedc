name:
  en: Kashveti Church
  ru: Церковь Кашвети
  ka: ქაშვეთის ტაძარი
aliases:
  - Kashueti
  - Church of Saint George
  - Кашуэти
sightType: church
lat: 41.69799
lng: 44.79931
osmId: way/65299828
radiusM: 60
illustration: kashveti
photos:
  - file: kashveti-1.jpg
    author: Andrew Milligan sumo
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kashueti_St._George_Church,_Tbilisi_(50503327206).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kashueti_St._George_Church,_Tbilisi_(50503327206).jpg?width=1600
  - file: kashveti-2.jpg
    author: Diego Delso
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Iglesia_Kashueti,_Tiflis,_Georgia,_2016-09-29,_DD_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Iglesia_Kashueti,_Tiflis,_Georgia,_2016-09-29,_DD_02.jpg?width=1600
description:
  en: |-
    The name of this church means, roughly, gave birth to a stone, and there is a legend to explain it. In the sixth century a pregnant woman publicly accused the hermit David of being the father. The monk touched her with his staff and asked the unborn child whether it was true. The child said no, and the woman was delivered of a rock. David, having had enough of city life, left for the desert, where he founded the cave monastery of Gareja.

    The building looks medieval, but was completed in 1910. Its architect, a Tiflis German named Leopold Bielfeld, took the eleventh-century cathedral of Samtavisi as his model. Walk round it to see the great carved cross on the east wall, and the stone lace around the windows.

    Inside, look above the altar. In 1947 the patriarch asked Lado Gudiashvili, a modernist who had lived in Paris, to paint the apse. He produced a Virgin so graceful and so worldly that some of the clergy were shocked. The Communists were more shocked still: for painting a church at all, he lost his party card and his teaching post.
  ru: |-
    Название этой церкви значит примерно «родила камень», и объясняет его легенда. В шестом веке беременная женщина прилюдно назвала отцом ребёнка отшельника Давида. Монах коснулся её посохом и спросил младенца, правда ли это. Тот ответил «нет», а женщина разрешилась камнем. Давид, решив, что города с него довольно, ушёл в пустыню и основал пещерный монастырь Гареджи.

    Храм выглядит средневековым, но закончен в 1910 году. Тифлисский немец Леопольд Бильфельд взял за образец собор одиннадцатого века в Самтависи. Обойдите здание, чтобы увидеть большой резной крест на восточной стене и каменное кружево у окон.

    Внутри посмотрите на алтарную роспись. В 1947 году патриарх заказал её Ладо Гудиашвили, модернисту, жившему в Париже. Богоматерь вышла такой изящной и земной, что часть духовенства смутилась. Коммунисты смутились сильнее: за роспись храма художника исключили из партии и уволили из Академии.
  ka: |-
    ტაძრის სახელს ლეგენდა ხსნის. მეექვსე საუკუნეში ერთმა ფეხმძიმე ქალმა სახალხოდ დასწამა ცილი განდეგილ დავითს, ბავშვის მამა ისააო. ბერმა მას კვერთხი შეახო და ყრმას ჰკითხა, მართალია თუ არაო. ყრმამ იუარა, ქალმა კი ქვა შვა — აქედან მოდის „ქაშვეთი“. დავითმა ქალაქი დატოვა, უდაბნოში წავიდა და გარეჯის მონასტერი დააარსა.

    შენობა შუა საუკუნეებისას ჰგავს, მაგრამ 1910 წელს დასრულდა. თბილისელმა გერმანელმა, ლეოპოლდ ბილფელდმა, ნიმუშად მეთერთმეტე საუკუნის სამთავისის ტაძარი აიღო. გარს შემოუარეთ და ნახეთ აღმოსავლეთ კედლის დიდი ჯვარი და სარკმლების ქვის მაქმანი.

    შიგნით საკურთხეველს ახედეთ. 1947 წელს პატრიარქმა მისი მოხატვა ლადო გუდიაშვილს, პარიზში ნაცხოვრებ მოდერნისტს სთხოვა. ღვთისმშობელი იმდენად ნატიფი და მიწიერი გამოვიდა, რომ სამღვდელოების ნაწილი შეცბა. კომუნისტები უფრო აღშფოთდნენ: ეკლესიის მოხატვისთვის მხატვარი პარტიიდან გარიცხეს და აკადემიიდანაც დაითხოვეს.
