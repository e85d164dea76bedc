name:
  en: Batonis Tsikhe
  ru: Крепость Батонис-цихе
  ka: ბატონის ციხე
aliases:
  - Telavi Fortress
  - Телави
  - თელავი
sightType: fortress
lat: 41.91845
lng: 45.47499
osmId: way/1362792497
radiusM: 250
illustration: batonis-tsikhe
photos:
  - file: batonis-tsikhe-1.jpg
    author: neverstop2travel
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Telavi,_Georgia_(30232730091).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Telavi,_Georgia_(30232730091).jpg?width=1600
description:
  en: |-
    The name means the master's fortress, and the master was the king. After the old capital at Gremi was ruined, the rulers of Kakheti settled in Telavi, and in the seventeenth and eighteenth centuries they raised these long battlements in the middle of town. Look at the round corner bastions, made broad enough to carry cannon. Inside are a palace, two churches and a bathhouse: a whole court in one enclosure.

    One man dominates the place. Erekle the Second was born in Telavi, campaigned to India with the Persian conqueror Nader Shah, and came home to unite Kakheti with Kartli. Short and tireless, he was nicknamed the Little Kakhetian. In 1783 he placed his kingdom under Russian protection. Twelve years later the Persians burned Tbilisi, and no help came. He returned here and died in 1798.

    Even a king lived by the vine. Peasants paid part of their dues in wine, and when enemies wanted to break Kakheti, they cut down its vineyards.
  ru: |-
    Название значит «крепость господина», а господином был царь. После разорения Греми правители Кахетии обосновались в Телави и в семнадцатом и восемнадцатом веках возвели посреди города эти зубчатые стены. Посмотрите на круглые угловые бастионы, рассчитанные на пушки. Внутри дворец, две церкви и баня: весь царский двор за одной оградой.

    Главный герой здесь Ираклий Второй. Он родился в Телави, ходил с Надир-шахом в Индию, а вернувшись, объединил Кахетию и Картли. Невысокого и неутомимого царя прозвали Маленьким кахетинцем. В 1783 году он принял покровительство России. Через двенадцать лет персы сожгли Тбилиси, а помощь не пришла. Он вернулся сюда и умер в 1798 году.

    Лоза кормила и самого царя. Крестьяне платили часть податей вином, а враги, желая сломить Кахетию, вырубали виноградники.
  ka: |-
    ბატონი, ვისი სახელიც ციხეს ჰქვია, მეფე იყო. გრემის აოხრების შემდეგ კახეთის მმართველები თელავში დამკვიდრდნენ და მეჩვიდმეტე-მეთვრამეტე საუკუნეებში შუა ქალაქში ეს ქონგურებიანი გალავანი ააგეს. შეხედეთ კუთხის მრგვალ ბურჯებს, ზარბაზნებისთვის რომაა გათვლილი. შიგნით სასახლე, ორი ეკლესია და აბანოა: მთელი სამეფო კარი ერთ ეზოში.

    აქ მთავარი გმირი ერეკლე მეორეა. ის თელავში დაიბადა, ნადირ-შაჰთან ერთად ინდოეთში ილაშქრა, დაბრუნებულმა კი ქართლი და კახეთი გააერთიანა. ტანმორჩილ და დაუღალავ მეფეს პატარა კახი შეარქვეს. 1783 წელს მან რუსეთის მფარველობა მიიღო. თორმეტი წლის შემდეგ სპარსელებმა თბილისი გადაწვეს, დახმარება კი არ მოვიდა. მეფე აქ დაბრუნდა და 1798 წელს გარდაიცვალა.

    ვაზი მეფესაც არჩენდა. გლეხები გადასახადის ნაწილს ღვინით იხდიდნენ, მტერი კი კახეთის გასატეხად ვენახებს ჩეხდა.
