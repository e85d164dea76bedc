name:
  en: Okros Chardakhi
  ru: Окрос Чардахи
  ka: ოქროს ჩარდახი
aliases:
  - Golden Marquee
  - Золотой шатёр
sightType: palace
lat: 42.26999
lng: 42.70061
osmId: way/1181029627
illustration: okros-chardakhi
description:
  en: |-
    It looks like a comfortable riverside house, and you may need persuading that it was a royal palace. The name means the Golden Marquee. What stands here is the surviving piece of a much larger residence of the kings of Imereti, which once spread along this bank with halls, gardens and a court church. Russian envoys who were received in the seventeenth century described walls painted with royal battles.

    Imereti was one of three kingdoms into which Georgia broke in the fifteenth century. Its rulers had splendid titles and very little security. Ottoman troops sat for a century in the citadel across the river, and the great nobles made and unmade kings at will. One of them, Bagrat the Fifth, was blinded on the orders of his stepmother and still managed to take the throne several times.

    Now look at the huge plane tree nearby. Tradition says that the kings held court in its shade. The last of them, Solomon the Second, was deposed by Russia in 1810 and died in exile in Trebizond. The palace was mostly pulled down, but the tree has come into leaf every spring since.
  ru: |-
    С виду это просто уютный дом у реки, и трудно поверить, что перед вами царский дворец. Название означает «Золотой шатёр». Уцелела лишь часть резиденции имеретинских царей, которая тянулась вдоль берега с залами, садами и придворной церковью. Русские послы в семнадцатом веке видели здесь стены, расписанные сценами царских битв.

    Имеретия была одним из трёх царств, на которые Грузия распалась в пятнадцатом веке. Титулы у её правителей были пышные, а положение шаткое. В цитадели за рекой сто лет сидел османский гарнизон, князья ставили и свергали царей. Баграта Пятого ослепили по приказу мачехи, и всё же он несколько раз возвращался на трон.

    Посмотрите на огромный платан. По преданию, в его тени цари вершили суд. Последнего, Соломона Второго, Россия низложила в 1810 году, и он умер в Трапезунде. Дворец почти весь разобрали, а дерево зеленеет каждую весну.
  ka: |-
    ერთი შეხედვით ეს მდინარისპირა მყუდრო სახლია და ძნელი დასაჯერებელია, რომ სამეფო სასახლის წინ დგახართ. იმერეთის მეფეთა რეზიდენციიდან, რომელიც დარბაზებით, ბაღებითა და კარის ეკლესიით მთელ ნაპირს გასდევდა, მხოლოდ ეს ნაწილი შემორჩა. მეჩვიდმეტე საუკუნეში რუს ელჩებს აქ მეფეთა ბრძოლებით მოხატული კედლები უნახავთ.

    იმერეთი ერთ-ერთი იყო იმ სამი სამეფოდან, რომლებადაც საქართველო მეთხუთმეტე საუკუნეში დაიშალა. მის მმართველებს დიდებული ტიტულები ჰქონდათ, ტახტი კი მერყევი. მდინარის გაღმა, ციხეში, მთელი საუკუნე ოსმალები იდგნენ, თავადები კი მეფეებს სურვილისამებრ ცვლიდნენ. ბაგრატ მეხუთეს დედინაცვლის ბრძანებით თვალები დასთხარეს, ის კი მაინც რამდენჯერმე გამეფდა.

    ახლა უზარმაზარ ჭადარს შეხედეთ. გადმოცემით, მეფეები სამართალს მის ჩრდილში აჩენდნენ. უკანასკნელი მათგანი, სოლომონ მეორე, რუსეთმა 1810 წელს ჩამოაგდო და ის ტრაპიზონში გარდაიცვალა. სასახლე თითქმის მთლიანად დაშალეს, ხე კი ყოველ გაზაფხულზე კვლავ იფოთლება.
