name:
  en: Saint George's Church in Seti
  ru: Церковь Святого Георгия в Сети
  ka: სეტის წმინდა გიორგის ეკლესია
aliases:
  - Seti Square
  - Jgrag
  - Площадь Сети
sightType: church
lat: 43.04401
lng: 42.72707
osmId: node/1152554329
radiusM: 70
illustration: church-2
description:
  en: |-
    Mestia is really a cluster of old hamlets, and Seti is the one that became its centre. The church you see is fairly young, but it stands on foundations about a thousand years old. Svans call its patron Jgrag. Their language split from Georgian thousands of years ago, has no written standard, and is not understood by visitors from Tbilisi.

    The old church guarded a remarkable object, a banner called Lem, the lion. It was sewn from silk in the shape of an animal, with jaws of silver. When a rider galloped with it, the wind filled its body and the beast came alive. It was brought out for the spring festival and carried ahead of the men in war.

    No prince gave them their orders. This upper part of the valley was known as Free Svaneti, where each community met in assembly and elected an elder, the makhvshi. Disputes went to mediators, and an oath sworn on a church icon was the strongest evidence there was.
  ru: |-
    Местиа выросла из нескольких старых селений, и Сети стало её центром. Нынешняя церковь довольно молода, но её фундаменту около тысячи лет. Святого Георгия сваны зовут Джграг. Их язык отделился от грузинского тысячи лет назад, не имеет письменной нормы, и гости из Тбилиси его не понимают.

    В старом храме хранилось удивительное знамя Лем, то есть «лев». Его сшили из шёлка в форме зверя с серебряной пастью. Когда всадник скакал, ветер надувал туловище, и зверь оживал. Знамя выносили на весенний праздник и несли перед войском.

    Князья этому войску не приказывали. Верховья долины звались Вольной Сванетией: каждая община собирала сход и выбирала старейшину, махвши. Споры решали посредники, а самым сильным доказательством была клятва на иконе.
  ka: |-
    მესტია რამდენიმე ძველი სოფლისგან შეიკრა და მისი ცენტრი სეტი გახდა. დღევანდელი ეკლესია შედარებით ახალია, საძირკველი კი დაახლოებით ათასი წლისაა. წმინდა გიორგის სვანები ჯგრაგს უწოდებენ. მათი ენა ქართულს ათასწლეულების წინ გამოეყო, სამწერლო ნორმა არ აქვს და თბილისელ სტუმარს არ ესმის.

    ძველ ტაძარში საოცარი დროშა ინახებოდა, ლემი, ანუ ლომი. ის აბრეშუმისგან ცხოველის ფორმით იყო შეკერილი და ვერცხლის ყბები ჰქონდა. როცა მხედარი ცხენს გააჭენებდა, ქარი ტანს უბერავდა და მხეცი ცოცხლდებოდა. დროშა გაზაფხულის დღესასწაულზე გამოჰქონდათ, ომში კი ლაშქარს წინ მიუძღოდა.

    ამ ლაშქარს თავადი არ განაგებდა. ხეობის ზემო ნაწილს თავისუფალი სვანეთი ერქვა: თემი ყრილობაზე მახვშს ირჩევდა. დავას შუაკაცები წყვეტდნენ, უმტკიცესი საბუთი კი ხატზე დაფიცება იყო.
