name:
  en: Kvareli Wine Tunnel
  ru: Винный тоннель в Кварели
  ka: ყვარლის ღვინის გვირაბი
aliases:
  - Khareba
  - Gvirabi
  - Хареба
sightType: winery
lat: 41.93575
lng: 45.83389
osmId: node/4846787921
radiusM: 300
illustration: nature-3
description:
  en: |-
    The doorway in the hillside gives no idea of what lies behind it. Nearly eight kilometres of galleries run into the rock of the Caucasus: two main tunnels, joined by thirteen cross passages. They opened in 1962, the year that a world congress of vine and wine came to Georgia. The mountain keeps the air cool in every season, with no machinery at all, and today the Khareba company ages its bottles here.

    The scale tells you what wine meant in Soviet times. Georgia supplied a market that stretched to the Pacific, and the planners wanted quantity. Of some five hundred native grape varieties, only a handful were widely planted. The favourite product of this district was Kindzmarauli, a naturally semi-sweet red.

    Its grape is Saperavi, which means dye, because even the flesh is red. When Russia banned Georgian wine in 2006, producers had to win new customers, and many turned back to dry wines and forgotten grapes. If you taste here, try Saperavi both ways.
  ru: |-
    По двери в склоне не догадаешься, что за ней. Почти восемь километров галерей уходят в толщу Кавказа: два главных тоннеля и тринадцать поперечных. Их открыли в 1962 году, когда в Грузии проходил всемирный конгресс виноградарей и виноделов. Гора круглый год держит прохладу без всяких машин, и теперь здесь выдерживает вино компания «Хареба».

    Масштаб объясняет, чем было вино в советское время. Грузия поила страну до Тихого океана, и план требовал количества. Примерно из пятисот местных сортов широко сажали лишь несколько. Гордостью района было природно-полусладкое «Киндзмараули».

    Его делают из саперави, что значит «красильщик»: у ягоды красная даже мякоть. Когда в 2006 году Россия запретила грузинское вино, пришлось искать новых покупателей, и многие вернулись к сухим винам и забытым сортам. Попробуйте саперави в обоих видах.
  ka: |-
    ფერდობში გაჭრილი კარით ვერ მიხვდებით, რა იმალება მის მიღმა. კავკასიონის კლდეში თითქმის რვა კილომეტრის გალერეებია გაყვანილი: ორი მთავარი გვირაბი და ცამეტი დამაკავშირებელი. ისინი 1962 წელს გაიხსნა, როცა საქართველომ ვაზისა და ღვინის მსოფლიო კონგრესს უმასპინძლა. მთა სიგრილეს მთელი წელი დანადგარების გარეშე ინარჩუნებს და დღეს აქ ღვინოს კომპანია „ხარება“ აძველებს.

    მასშტაბი გვიჩვენებს, რას ნიშნავდა ღვინო საბჭოთა დროს. საქართველო წყნარ ოკეანემდე გადაჭიმულ ბაზარს ამარაგებდა, გეგმა კი რაოდენობას ითხოვდა. ხუთასამდე ადგილობრივი ჯიშიდან ფართოდ მხოლოდ რამდენიმეს აშენებდნენ. ამ რაიონის სიამაყე ბუნებრივად ნახევრად ტკბილი „ქინძმარაული“ იყო.

    მას საფერავისგან აყენებენ, რომელსაც რბილობიც კი წითელი აქვს. როცა 2006 წელს რუსეთმა ქართული ღვინო აკრძალა, ბევრი მეღვინე მშრალ ღვინოსა და მივიწყებულ ჯიშებს დაუბრუნდა. საფერავი ორივენაირი გასინჯეთ.
visitorInfo:
  en: Visits are normally guided. Bring a warm layer, even in August.
  ru: Внутрь обычно пускают с экскурсией. Возьмите тёплую одежду даже в августе.
  ka: გვირაბს, როგორც წესი, გიდთან ერთად ათვალიერებენ. თბილი ტანსაცმელი აგვისტოშიც წაიღეთ.
