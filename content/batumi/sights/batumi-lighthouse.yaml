name:
  en: Batumi Lighthouse
  ru: Батумский маяк
  ka: ბათუმის შუქურა
sightType: tower
lat: 41.6559
lng: 41.64107
osmId: way/1306367386
illustration: batumi-lighthouse
photos:
  - file: batumi-lighthouse-1.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_2023-07-01-2.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_2023-07-01-2.jpg?width=1600
description:
  en: |-
    Among the giants of this waterfront, the small white tower is the only one that had to be here. Count its sides: there are eight, in plain stone, rising about twenty metres to the lantern. When it was built, in 1882, nothing on this shore came near it in height.

    You are standing on a low cape of shingle, carried down from the mountains by the Chorokhi river and pushed along the coast by the waves. Behind it lies a deep, sheltered bay, the reason Batumi exists. The Ottomans had already kept a light on the point. The Russians replaced it just as the port was about to become one of the world's great outlets for oil. In 1892 a new kind of ship, the Murex, loaded kerosene here and carried it in bulk through the Suez Canal to Asia. Her owner was a London merchant whose family had dealt in seashells, and he went on to name his company Shell.

    Use the lighthouse as a measuring stick for everything around it. The newer towers were also built to send a signal, though theirs is meant for investors and holidaymakers.
  ru: |-
    Среди гигантов этой набережной только маленькая белая башня стоит здесь по необходимости. Сосчитайте грани: их восемь, а до фонаря около двадцати метров. В 1882 году, когда маяк построили, на берегу с ним нечему было тягаться.

    Вы стоите на низком галечном мысу: камни вынесла с гор река Чорохи, а волны передвинули их вдоль берега. За мысом лежит глубокая бухта, ради которой и возник Батуми. Огонь здесь держали ещё османы. Русские заменили его как раз перед нефтяным бумом. В 1892 году танкер «Мюрекс» взял здесь керосин и впервые провёз его наливом через Суэцкий канал. Семья судовладельца прежде торговала ракушками, и свою компанию он назвал «Шелл», то есть «раковина».

    Измерьте маяком всё, что выросло вокруг. Новые башни тоже подают сигнал, только адресован он инвесторам и отдыхающим.
  ka: |-
    ამ სანაპიროს გოლიათებს შორის მხოლოდ ეს პატარა თეთრი კოშკი დგას საჭიროების გამო. დაითვალეთ წახნაგები: რვაა, ფარნამდე კი დაახლოებით ოცი მეტრია. 1882 წელს, როცა შუქურა აშენდა, ნაპირზე სიმაღლით ვერაფერი შეედრებოდა.

    თქვენ დაბალ კონცხზე დგახართ. მისი კენჭები მთებიდან ჭოროხმა ჩამოიტანა, ტალღებმა კი ნაპირის გასწვრივ გადმოზიდა. კონცხის უკან ღრმა და მყუდრო ყურეა, რომლის წყალობითაც გაჩნდა ბათუმი. სასიგნალო შუქი აქ ოსმალებსაც ენთოთ. რუსებმა ის ნავთობის ბუმის წინ შეცვალეს. 1892 წელს ტანკერი „მიურექსი“ აქ ნავთით აივსო და ტვირთი სუეცის არხით აზიაში ჩაიტანა. გემის პატრონის ოჯახი ადრე ნიჟარებით ვაჭრობდა, ამიტომ მან თავის კომპანიას „შელი“, ანუ ნიჟარა დაარქვა.

    შუქურა საზომად გამოიყენეთ და ირგვლივ ყველაფერი მას შეადარეთ. ახალი კოშკებიც სიგნალს გზავნიან, ოღონდ ინვესტორებისა და დამსვენებლებისთვის.
