name:
  en: Didube Pantheon
  ru: Дидубийский пантеон
  ka: დიდუბის პანთეონი
sightType: monument
lat: 41.72897
lng: 44.78562
osmId: relation/19692056
radiusM: 70
illustration: monument-3
description:
  en: |-
    Less famous than the pantheon on Mtatsminda, and much more crowded, this churchyard is the resting place of hundreds of Georgian writers, actors, painters and scholars. It is also an unplanned museum of twentieth-century sculpture, since the graves of artists were often carved by their friends. Look at the lettering, which shows how many shapes the Georgian alphabet can take. Tradition says that Queen Tamar celebrated her wedding to David Soslan at a royal palace here in Didube.
  ru: |-
    Этот церковный двор не так знаменит, как пантеон на Мтацминде, зато гораздо теснее: здесь покоятся сотни писателей, актёров, художников и учёных. Получился и стихийный музей скульптуры двадцатого века, ведь надгробия часто делали друзья умерших. Присмотритесь к надписям: грузинские буквы принимают самые разные формы. По преданию, в Дидубе, в царском дворце, царица Тамар праздновала свадьбу с Давидом Сосланом.
  ka: |-
    ტაძრის ეს ეზო მთაწმინდასავით სახელგანთქმული არ არის, სამაგიეროდ აქ ასობით მწერალი, მსახიობი, მხატვარი და მეცნიერი განისვენებს. ის მეოცე საუკუნის ქანდაკების მუზეუმადაც იქცა, რადგან საფლავის ძეგლებს ხშირად გარდაცვლილთა მეგობრები ქმნიდნენ. წარწერებს დააკვირდით: ქართული ასოები აქ მრავალგვარ ფორმას იღებს. გადმოცემით, დიდუბის სასახლეში თამარ მეფემ დავით სოსლანთან ქორწილი გადაიხადა.
audioLanguages: []
