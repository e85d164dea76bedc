name:
  en: Museum of Georgian Jews
  ru: Музей истории евреев Грузии
  ka: საქართველოს ებრაელთა ისტორიის მუზეუმი
aliases:
  - David Baazov Museum
sightType: museum
lat: 41.69189
lng: 44.80441
osmId: way/680607569
illustration: museum-3
description:
  en: |-
    The domed brick building in this back lane was once a synagogue. A Jewish museum was founded in Tbilisi in the 1930s, shut during Stalin's last antisemitic campaign, and revived in 1992. It is named after David Baazov, a rabbi and early Zionist whom the Soviets sent to Siberia. The displays include Torah cases, wedding clothes and old Hebrew inscriptions, and show how closely the community shared the dress, food and language of its Christian neighbours.
  ru: |-
    Кирпичное здание с куполом в этом переулке строили как синагогу. Еврейский музей появился в Тбилиси в тридцатые годы, был закрыт во время последней сталинской антисемитской кампании и возрождён в 1992-м. Он носит имя Давида Баазова, раввина и сиониста, сосланного в Сибирь. Футляры для Торы, свадебные наряды и древние надписи показывают, как много у общины было общего с соседями-христианами.
  ka: |-
    ამ შუკაში მდგარი გუმბათიანი აგურის შენობა სინაგოგად აიგო. ებრაული მუზეუმი თბილისში ოცდაათიან წლებში დაარსდა, სტალინის ბოლო ანტისემიტური კამპანიისას დაიხურა და 1992 წელს აღდგა. ის ციმბირში გადასახლებული რაბინის, დავით ბააზოვის სახელს ატარებს. თორის ბუდეები, საქორწილო სამოსი და ძველი წარწერები გვიჩვენებს, რამდენი რამ ჰქონდა თემს საერთო ქრისტიან მეზობლებთან.
