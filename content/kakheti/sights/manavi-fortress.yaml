name:
  en: Manavi Fortress
  ru: Крепость Манави
  ka: მანავის ციხე
sightType: fortress
lat: 41.73027
lng: 45.44189
osmId: way/478505628
radiusM: 200
illustration: fortress-2
description:
  en: |-
    The ruin on the spur watches the main road from Tbilisi into Kakheti. Its oldest stones are about a thousand years old, and in the early eighteenth century a Kakhetian king kept his residence here. The village below is better known for a grape: Manavi Mtsvane, meaning green, gives a pale, fragrant white wine. In autumn, look for strings of churchkhela drying at the roadside stalls.
  ru: |-
    Руины на отроге стерегут главную дорогу из Тбилиси в Кахетию. Старейшей кладке около тысячи лет, а в начале восемнадцатого века здесь жил кахетинский царь. Село внизу больше известно виноградом: манавский мцване, то есть «зелёный», даёт светлое душистое вино. Осенью у обочины сушатся связки чурчхелы.
  ka: |-
    ქედზე შემორჩენილი ციხე თბილისიდან კახეთისკენ მიმავალ გზას დაჰყურებს. უძველესი წყობა დაახლოებით ათასი წლისაა, მეთვრამეტე საუკუნის დასაწყისში კი აქ კახეთის მეფის რეზიდენცია იყო. სოფელი უფრო ყურძნითაა ცნობილი: მანავის მწვანე ღია ფერის, სურნელოვან ღვინოს იძლევა. შემოდგომაზე გზის პირას ჩურჩხელის ასხმები შრება.
