name:
  en: Dezerter Bazaar
  ru: Дезертирский рынок
  ka: დეზერტირების ბაზარი
aliases:
  - Deserters' Market
  - Dezertirebi
  - Дезертирка
sightType: market
lat: 41.7212
lng: 44.7942
osmId: way/236526369
radiusM: 110
illustration: market-1
description:
  en: |-
    The name is no joke. Around the end of the First World War, the story goes, soldiers who had walked away from the front got off the trains nearby and sold their rifles, boots and greatcoats here. The goods have improved. This is one of the biggest food markets in Tbilisi, and many of the city's cooks start their day in it.

    Let your nose lead. The yellow powder is dried marigold, and the greenish one is blue fenugreek; with coriander and crushed walnuts, they make the taste of Georgia. The things like knobbly candles are churchkhela, strings of nuts dipped in thickened grape juice. The sheets like coloured leather are dried fruit purée. Reused lemonade bottles hold sour plum sauce, or homemade spirit, so ask before you swig. Look among the pickles for jonjoli, the flower buds of a shrub, and among the cheeses for layered sulguni.

    Many sellers have come in from their villages before dawn, and offering a taste is a matter of pride. Supermarkets are spreading on every corner, but a Georgian planning a feast still wants to look the grower in the eye. The word for thank you is madloba.
  ru: |-
    Название не шутка. Рассказывают, что на исходе Первой мировой солдаты, бросившие фронт, сходили неподалёку с поездов и продавали здесь винтовки, сапоги и шинели. С тех пор ассортимент улучшился. Это один из крупнейших продуктовых рынков Тбилиси, и многие повара начинают день именно тут.

    Идите на запах. Жёлтый порошок — сушёные бархатцы, зеленоватый — уцхо-сунели; вместе с кориандром и грецким орехом они и дают вкус Грузии. Бугристые «свечи» — чурчхела, орехи в загустевшем виноградном соке. Листы, похожие на цветную кожу, — фруктовая пастила тклапи. В бутылках из-под лимонада бывает ткемали, а бывает чача, так что сначала спросите. Среди солений ищите джонджоли, среди сыров — слоистый сулугуни.

    Многие продавцы приехали из деревень до рассвета, и дать попробовать для них дело чести. Супермаркеты теперь на каждом углу, но перед застольем грузин хочет посмотреть хозяину товара в глаза. «Спасибо» по-грузински — «мадлоба».
  ka: |-
    სახელი ხუმრობა არ არის. ამბობენ, პირველი მსოფლიო ომის მიწურულს ფრონტიდან გამოქცეული ჯარისკაცები აქვე მატარებლიდან ჩამოდიოდნენ და თოფებს, ჩექმებსა და ფარაჯებს ყიდდნენო. მას შემდეგ არჩევანი გაუმჯობესდა. ეს თბილისის ერთ-ერთი უდიდესი სასურსათო ბაზარია და ბევრი მზარეული დღეს სწორედ აქ იწყებს.

    სურნელს მიჰყევით. ოქროსფერი ფხვნილი ყვითელი ყვავილია, მომწვანო — უცხო სუნელი; ქინძთან და ნიგოზთან ერთად ქართულ გემოს ისინი ქმნის. დახლებზე ჩურჩხელა სანთლებივით ჰკიდია, ტყლაპი კი ფერად ტყავს ჰგავს. ლიმონათის ბოთლში შეიძლება ტყემალი ესხას, შეიძლება ჭაჭაც, ამიტომ ჯერ იკითხეთ. მწნილებში ჯონჯოლი მოძებნეთ, ყველებში — ფენებიანი სულგუნი.

    ბევრი გამყიდველი სოფლიდან გათენებამდე ჩამოვიდა და გასინჯვის შეთავაზება მისთვის ღირსების საქმეა. სუპერმარკეტი უკვე ყველა კუთხეშია, მაგრამ სუფრის გაშლის წინ ქართველს მაინც უნდა, გლეხს თვალებში ჩახედოს. გასინჯეთ, შეაქეთ და მადლობა არ დაგავიწყდეთ.
visitorInfo:
  en: Go in the morning with small notes. The aisles are crowded and uneven; ask before photographing people.
  ru: Приходите утром с мелкими купюрами. В рядах тесно; прежде чем снимать людей, спросите разрешения.
  ka: მიდით დილით, წვრილი ფულით. რიგებში ხალხმრავლობაა; ადამიანების გადაღებამდე ნებართვა ითხოვეთ.
