name:
  en: Dancing Fountains on Lake Ardagani
  ru: Танцующие фонтаны на озере Ардагани
  ka: მოცეკვავე შადრევნები არდაგანის ტბაზე
sightType: artwork
lat: 41.64146
lng: 41.61336
osmId: way/93574740
radiusM: 150
illustration: nature-2
description:
  en: |-
    By day Ardagani is a quiet lagoon where birdwatchers look for kingfishers at the foot of apartment towers. After dark in the warm season, rows of jets rise from the water and sway to opera, pop and Georgian dance tunes, lit in changing colours. The lake is a remnant of the wetlands that once lay behind this whole beach. Nearly every tall building reflected in it has appeared in this century.
  ru: |-
    Днём Ардагани — тихая лагуна, где у подножия высоток высматривают зимородков. А тёплыми вечерами из воды поднимаются ряды подсвеченных струй и качаются под оперу, эстраду и грузинские танцевальные мелодии. Озеро осталось от болот, тянувшихся когда-то за всем пляжем. Почти все башни, которые в нём отражаются, выросли уже в нашем веке.
  ka: |-
    დღისით არდაგანი მშვიდი ლაგუნაა, სადაც ცათამბჯენების ძირას ალკუნსაც კი შენიშნავთ. თბილ სეზონზე, საღამოობით, წყლიდან განათებული ჭავლები ამოდის და ოპერის, ესტრადისა თუ ქართული საცეკვაო მელოდიების რიტმზე ირხევა. ტბა იმ ჭაობების ნაშთია, ოდესღაც მთელ სანაპიროს რომ გასდევდა. მასში არეკლილი თითქმის ყველა მაღალი შენობა უკვე ჩვენს საუკუნეში აშენდა.
