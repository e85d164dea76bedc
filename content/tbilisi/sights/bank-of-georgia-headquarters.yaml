name:
  en: Former Ministry of Highways
  ru: Бывшее Министерство автодорог
  ka: გზების სამინისტროს ყოფილი შენობა
aliases:
  - Bank of Georgia Headquarters
  - Банк Грузии
  - საქართველოს ბანკის სათავო ოფისი
sightType: architecture
lat: 41.73575
lng: 44.77078
osmId: way/1236448832
radiusM: 120
illustration: bank-of-georgia-headquarters
description:
  en: |-
    It looks like a game of giant building blocks, abandoned just before the collapse. Finished in 1975, this was Soviet Georgia's Ministry of Highway Construction, and its architect, George Chakhava, had the ideal client: he was himself a top official of the ministry. With Zurab Jalaghania he lifted the offices into the air on three cores, like the crowns of trees, so that the hillside could go on growing underneath. Now a bank's headquarters, it appears in almost every book on Soviet modernism.
  ru: |-
    Похоже на гигантские кубики, брошенные за миг до обрушения. Здание Министерства автодорог закончили в 1975 году, и архитектору Георгию Чахаве повезло с заказчиком: он сам был одним из руководителей ведомства. Вместе с Зурабом Джалаганией он поднял корпуса на трёх опорах, как кроны деревьев, чтобы склон под ними зеленел. Теперь здесь банк, а без снимка здания не обходится ни одна книга о советском модернизме.
  ka: |-
    გიგანტურ კუბიკებს ჰგავს, ჩამოშლამდე წამით ადრე მიტოვებულს. საავტომობილო გზების სამინისტროს შენობა 1975 წელს დასრულდა და არქიტექტორ გიორგი ჩახავას დამკვეთში გაუმართლა: უწყების ერთ-ერთი ხელმძღვანელი თავად იყო. ზურაბ ჯალაღანიასთან ერთად მან კორპუსები სამ საყრდენზე ხის ვარჯებივით აზიდა, რომ ქვეშ ფერდობი მწვანე დარჩენილიყო. დღეს აქ ბანკია, შენობა კი საბჭოთა მოდერნიზმის თითქმის ყველა ალბომშია.
visitorInfo:
  en: Private offices; view it from outside.
  ru: Внутри офисы, смотреть можно только снаружи.
  ka: შიგნით ოფისებია; დათვალიერება მხოლოდ გარედან შეიძლება.
