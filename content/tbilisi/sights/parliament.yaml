name:
  en: Parliament of Georgia
  ru: Парламент Грузии
  ka: საქართველოს პარლამენტი
aliases:
  - 9 April Memorial
  - Government House
sightType: architecture
lat: 41.69685
lng: 44.79865
osmId: relation/1020718
radiusM: 70
illustration: parliament
description:
  en: |-
    The towering arcade in front of you was built to make Soviet citizens feel small. It was finished in 1953, partly by German prisoners of war, on the site of a demolished Russian cathedral. Things did not go to plan: these steps became the place where Georgians come to tell their rulers what they think.

    In April 1989 thousands gathered here to demand independence, some of them on hunger strike. Before dawn on the ninth, Soviet troops cleared the avenue with entrenching spades and gas. Twenty-one people died, most of them women and girls. The memorial in front of the building is theirs. After that night there was no going back, and it was on the ninth of April, two years later, that independence was declared inside.

    Within months the building was being shelled in a civil war. In 2003, protesters walked into the chamber carrying roses, and President Shevardnadze resigned the next day. Crowds have filled this pavement many times since, often under European flags. No other flight of steps has seen so much of the country's recent history.
  ru: |-
    Эту громадную аркаду строили так, чтобы советский человек чувствовал себя маленьким. Её закончили в 1953 году, отчасти руками немецких военнопленных, на месте снесённого русского собора. Вышло иначе: именно на эти ступени грузины приходят сказать властям, что они думают.

    В апреле 1989 года тысячи людей требовали здесь независимости, некоторые держали голодовку. Перед рассветом девятого числа войска разогнали их сапёрными лопатками и газом. Погиб двадцать один человек, в основном женщины и девушки. Мемориал перед зданием посвящён им. После той ночи пути назад не было, и ровно два года спустя в этих стенах провозгласили независимость.

    Уже через несколько месяцев здание обстреливали в гражданской войне. В 2003 году демонстранты вошли в зал с розами, и назавтра Шеварднадзе ушёл в отставку. С тех пор толпы собирались здесь много раз, часто под флагами Европы. Почти вся новейшая история страны прошла через эти ступени.
  ka: |-
    ეს უზარმაზარი თაღედი იმისთვის აშენდა, რომ საბჭოთა მოქალაქეს თავი პატარად ეგრძნო. შენობა 1953 წელს, დანგრეული რუსული ტაძრის ადგილას დასრულდა; მშენებლობაზე გერმანელი ტყვეებიც მუშაობდნენ. მაგრამ სხვაგვარად გამოვიდა: ხალხი სწორედ ამ კიბეებთან მოდის, რომ ხელისუფლებას სათქმელი უთხრას.

    1989 წლის აპრილში ათასობით ადამიანი აქ დამოუკიდებლობას ითხოვდა, ზოგი შიმშილობდა. ცხრა აპრილს, გამთენიისას, საბჭოთა ჯარმა მიტინგი ნიჩბებითა და მომწამვლელი გაზით დაარბია. დაიღუპა ოცდაერთი ადამიანი, უმეტესად ქალები და გოგონები. შენობის წინ მათი მემორიალია. იმ ღამის შემდეგ უკან დასახევი გზა აღარ იყო და ზუსტად ორ წელიწადში აქვე დამოუკიდებლობის აღდგენა გამოცხადდა.

    რამდენიმე თვეში შენობას სამოქალაქო ომის ჭურვები ხვდებოდა. 2003 წელს დემონსტრანტები დარბაზში ვარდებით შევიდნენ და მეორე დღეს შევარდნაძე გადადგა. მას შემდეგ აქაურობა ბევრჯერ გაივსო ხალხით, ხშირად ევროპის დროშებით. ეს კიბეები ქვეყნის თითქმის მთელი უახლესი ისტორიის მოწმეა.
visitorInfo:
  en: Demonstrations can close the avenue. Police have fined and detained people at them, foreigners included.
  ru: Во время акций проспект могут перекрыть. Участников, в том числе иностранцев, штрафовали и задерживали.
  ka: აქციების დროს გამზირი შეიძლება გადაიკეტოს. ყოფილა მონაწილეების, მათ შორის უცხოელების, დაჯარიმებისა და დაკავების შემთხვევები.
