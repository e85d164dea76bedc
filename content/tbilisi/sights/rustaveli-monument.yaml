name:
  en: Shota Rustaveli Monument
  ru: Памятник Шота Руставели
  ka: შოთა რუსთაველის ძეგლი
sightType: monument
lat: 41.70389
lng: 44.78992
osmId: way/1066637619
radiusM: 60
illustration: monument-1
description:
  en: |-
    Here is the man who gave his name to the avenue, the airport, a theatre and a mountain peak, and almost nothing is known about him. Shota Rustaveli lived around the year 1200, in the reign of Queen Tamar. Tradition makes him her treasurer, hopelessly in love with her, and has him end his days in Jerusalem, where a small portrait on a monastery pillar bears his name. The sculptor Konstantine Merabishvili, whose statue went up in 1942, had little else to go on.

    What we do have is one poem, of some sixteen hundred stanzas. The Knight in the Panther's Skin tells of three friends who cross the world to rescue a captive princess. It is set in Arabia and India, and it argues that friendship is worth any risk, and that a woman can rule as well as a man: a lion's cub is a lion, it says, whether male or female.

    For centuries a copy went into a bride's dowry. Stop anyone here and ask for a line, and you may well get this one: what you give away is yours; what you keep is lost.
  ru: |-
    Его именем названы проспект, аэропорт, театр и горная вершина, а о нём самом почти ничего не известно. Шота Руставели жил около 1200 года, при царице Тамар. Предание делает его казначеем, безнадёжно влюблённым в царицу, и приводит под конец жизни в Иерусалим, где на монастырском столбе сохранился маленький портрет с его именем. Скульптору Константину Мерабишвили, чью работу установили в 1942 году, опереться было почти не на что.

    Зато есть поэма — около тысячи шестисот строф. «Витязь в тигровой шкуре» рассказывает о трёх друзьях, которые обходят весь свет ради пленной царевны. Действие идёт в Аравии и Индии, а мысль в том, что дружба стоит любого риска и женщина правит не хуже мужчины: львёнок остаётся львёнком, какого бы пола он ни был.

    Веками эту книгу клали в приданое. Попросите любого прохожего вспомнить строку, и, скорее всего, услышите: что отдал — твоё, что спрятал — пропало.
  ka: |-
    მისი სახელი გამზირს, აეროპორტს, თეატრსა და მწვერვალს ჰქვია, თავად მასზე კი თითქმის არაფერი ვიცით. შოთა რუსთაველი დაახლოებით 1200 წელს, თამარის მეფობისას ცხოვრობდა. გადმოცემით, ის მეჭურჭლეთუხუცესი იყო, მეფე უიმედოდ უყვარდა და სიცოცხლე იერუსალიმში დაასრულა, სადაც ჯვრის მონასტრის სვეტზე მისი მცირე პორტრეტია შემორჩენილი. მოქანდაკე კონსტანტინე მერაბიშვილს, რომლის ნამუშევარიც 1942 წელს დაიდგა, სხვა დასაყრდენი თითქმის არ ჰქონდა.

    სამაგიეროდ გვაქვს პოემა — დაახლოებით ათას ექვსასი სტროფი. „ვეფხისტყაოსანში“ სამი მეგობარი დატყვევებული მზეთუნახავის გამოსახსნელად ქვეყნიერებას შემოივლის. მოქმედება არაბეთსა და ინდოეთში ხდება, სათქმელი კი ისაა, რომ მეგობრობა ყოველგვარ განსაცდელად ღირს და ქალი კაცზე ნაკლებად არ მეფობს: „ლეკვი ლომისა სწორია, ძუ იყოს, თუნდა ხვადია“.

    საუკუნეების განმავლობაში ამ წიგნს მზითევში ატანდნენ. ნებისმიერ გამვლელს ერთი სტრიქონი რომ სთხოვოთ, ალბათ ამას გეტყვით: „რასაცა გასცემ, შენია, რაც არა — დაკარგულია“.
