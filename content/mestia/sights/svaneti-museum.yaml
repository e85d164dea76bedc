name:
  en: Svaneti Museum
  ru: Музей Сванетии
  ka: სვანეთის მუზეუმი
aliases:
  - Svaneti Museum of History and Ethnography
sightType: museum
lat: 43.04106
lng: 42.72642
radiusM: 120
illustration: gallery-2
photos:
  - file: svaneti-museum-1.jpg
    author: U.S. Embassy Georgia
    licence: Public domain
    sourceUrl: https://commons.wikimedia.org/wiki/File:Svaneti_Museum_(AFCP)_21.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Svaneti_Museum_(AFCP)_21.jpg?width=1600
  - file: svaneti-museum-2.jpg
    author: Peter Ashton
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Svaneti_Museum,_Mestia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Svaneti_Museum,_Mestia.jpg?width=1600
description:
  en: |-
    This plain modern building holds a treasury that a capital city might envy. Whenever invaders overran the lowlands, icons and books were carried up to Svaneti, where no army cared to follow. The Svans added work from their own goldsmiths and painters, locked everything in tiny village churches, and for centuries let nothing leave.

    The collection's most famous book is the Adishi Gospels, copied in 897. Among the icons, look for the Forty Martyrs, freezing on their lake, each with a different face, and for Saint George in beaten silver. In Georgia he often spears a man instead of a dragon: the Roman emperor Diocletian, persecutor of Christians.

    The museum opened in 1936. Its first director, the local scholar Egnate Gabliani, was shot in Stalin's terror the next year. Many villages still refuse to hand over their own icons, and keep them under the care of a family of key holders. If the roof is open, go up for the view of the towers.
  ru: |-
    В этом простом современном здании хранится сокровищница, которой позавидовала бы столица. Когда равнину захватывали враги, иконы и книги уносили в Сванетию, куда войска не шли. Сваны добавляли работы своих чеканщиков и живописцев, запирали всё в маленьких церквах и веками ничего не отдавали.

    Самая известная книга собрания, Адишское Евангелие, переписана в 897 году. Среди икон найдите Сорок мучеников, замерзающих на озере, каждого со своим лицом, и серебряного святого Георгия. В Грузии он часто поражает не змея, а человека: гонителя христиан, императора Диоклетиана.

    Музей открылся в 1936 году; его первого директора, краеведа Эгнате Габлиани, через год расстреляли. Многие сёла до сих пор не отдают свои иконы и доверяют их семьям ключников. Если открыт выход на крышу, посмотрите оттуда на башни.
  ka: |-
    ამ სადა თანამედროვე შენობაში ისეთი საგანძურია, დედაქალაქსაც რომ შეშურდება. როცა ბარს მტერი იპყრობდა, ხატები და წიგნები სვანეთში ამოჰქონდათ, სადაც ლაშქარი ვერ აღწევდა. სვანები მათ საკუთარი ოქრომჭედლებისა და მხატვრების ნახელავს უმატებდნენ, პატარა ეკლესიებში კეტავდნენ და საუკუნეობით არაფერს გასცემდნენ.

    კოლექციის ყველაზე ცნობილი წიგნი 897 წელს გადაწერილი ადიშის ოთხთავია. ხატებს შორის მოძებნეთ ტბაში გათოშილი ორმოცი მოწამე, თითოეული თავისი სახით, და ვერცხლში ნაჭედი წმინდა გიორგი. საქართველოში ის ხშირად გველეშაპს კი არა, ქრისტიანთა მდევნელ იმპერატორ დიოკლეტიანეს გმირავს.

    მუზეუმი 1936 წელს გაიხსნა; მისი პირველი დირექტორი, ეგნატე გაბლიანი, ერთი წლის შემდეგ დახვრიტეს. ბევრი სოფელი თავის ხატებს დღესაც არ თმობს და მცველ ოჯახებს აბარებს. თუ სახურავზე ასვლა შეიძლება, კოშკებს იქიდანაც გადახედეთ.
