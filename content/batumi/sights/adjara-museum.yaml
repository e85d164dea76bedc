name:
  en: Khariton Akhvlediani Museum of Adjara
  ru: Музей Аджарии имени Харитона Ахвледиани
  ka: ხარიტონ ახვლედიანის სახელობის აჭარის მუზეუმი
sightType: museum
lat: 41.64735
lng: 41.63326
osmId: way/322842480
illustration: museum-1
description:
  en: |-
    Come here to meet the Adjara that lies behind the beach. The region's oldest museum collects the life of its mountain valleys: farm tools, costumes, weapons, manuscripts and models of the tall wooden houses in which cattle lived below and the family above. It bears the name of Khariton Akhvlediani, the director who spent decades building up the collections. The natural history rooms are something of a period piece in themselves.
  ru: |-
    Сюда приходят знакомиться с той Аджарией, что лежит за пляжем. Старейший музей края собирает быт горных ущелий: орудия, костюмы, оружие, рукописи, макеты высоких деревянных домов, где внизу держали скот, а наверху жила семья. Он носит имя Харитона Ахвледиани, директора, который десятилетиями пополнял коллекции.
  ka: |-
    აქ იმ აჭარას გაიცნობთ, რომელიც პლაჟის მიღმა იწყება. მხარის უძველესი მუზეუმი მთის ხეობების ყოფას ინახავს: სამეურნეო იარაღს, სამოსს, ხელნაწერებს და მაღალი ხის სახლების მაკეტებს, სადაც ქვემოთ საქონელი ება, ზემოთ კი ოჯახი ცხოვრობდა. ის ხარიტონ ახვლედიანის სახელს ატარებს, დირექტორისა, რომელიც კოლექციებს ათწლეულების განმავლობაში ამდიდრებდა.
