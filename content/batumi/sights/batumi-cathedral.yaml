name:
  en: Cathedral of the Mother of God
  ru: Собор Рождества Богородицы
  ka: ღვთისმშობლის შობის საკათედრო ტაძარი
aliases:
  - Batumi Cathedral
  - Батумский кафедральный собор
sightType: church
lat: 41.64629
lng: 41.63858
osmId: way/96042368
radiusM: 60
illustration: church-5
photos:
  - file: batumi-cathedral-1.jpg
    author: Ephraim Stillberg
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_church.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_church.jpg?width=1600
description:
  en: |-
    Twin spires, pointed arches, stained glass: nothing about this building says Georgian Orthodox, and yet it is the city's Orthodox cathedral. Step back far enough to see the whole front, and notice the stone, which locals will tell you changes its shade with the weather.

    It was built as a Catholic church, between the last years of the nineteenth century and the first of the twentieth. The money came from the Zubalashvili family, Georgian Catholics who had grown enormously rich on Baku oil and gave much of it away. Their congregation was a reminder that missionaries from Rome had been at work in Georgia since the Middle Ages, and that their converts often made careers in foreign trade.

    Soviet rule ended the services. The building survived by being useful, at one time as an archive, at another as a high-voltage laboratory. When it reopened in 1989, it was given to the Orthodox Church, a loss that local Catholics felt keenly; they later built anew by the port. So if you go in, you will find icons and thin beeswax candles under vaults designed for the Latin Mass.
  ru: |-
    Два шпиля, стрельчатые арки, витражи: ничто здесь не напоминает грузинский храм, и всё же это православный кафедральный собор. Отойдите, чтобы увидеть фасад целиком. Батумцы уверяют, что его камень меняет оттенок вместе с погодой.

    Строили его на рубеже девятнадцатого и двадцатого веков как католический. Деньги дали Зубалашвили, грузины-католики, сказочно разбогатевшие на бакинской нефти и много жертвовавшие. Римские миссионеры работали в Грузии со Средних веков, и их паства нередко преуспевала в заграничной торговле.

    При советской власти службы прекратились. Здание уцелело, потому что пригодилось: в нём были то архив, то лаборатория высокого напряжения. В 1989 году храм открыли и передали православным. Католики тяжело пережили потерю и позже построили новую церковь у порта. А здесь иконы и тонкие восковые свечи стоят под сводами, задуманными для латинской мессы.
  ka: |-
    ორი შპილი, ისრული თაღები, ვიტრაჟები: აქ ქართულ ტაძარს არაფერი ჰგავს, არადა ეს ქალაქის მართლმადიდებლური კათედრალია. უკან დაიხიეთ, რომ ფასადი მთლიანად დაინახოთ. ბათუმელები ამბობენ, რომ მისი ქვა ამინდთან ერთად იცვლის ფერს.

    ტაძარი მეცხრამეტე და მეოცე საუკუნეების მიჯნაზე კათოლიკეებისთვის აშენდა. თანხა ზუბალაშვილებმა გაიღეს, ქართველმა კათოლიკეებმა, რომლებიც ბაქოს ნავთობით გამდიდრდნენ და ქონების დიდ ნაწილს ქველმოქმედებას ახმარდნენ. რომის მისიონერები საქართველოში შუა საუკუნეებიდან მოღვაწეობდნენ, მათი მრევლი კი ხშირად უცხოეთთან ვაჭრობდა.

    საბჭოთა დროს წირვა შეწყდა. შენობა იმან გადაარჩინა, რომ გამოსადეგი აღმოჩნდა: ხან არქივი იყო, ხან მაღალი ძაბვის ლაბორატორია. 1989 წელს ის მართლმადიდებელ ეკლესიას გადაეცა. კათოლიკეებმა დანაკარგი მძიმედ განიცადეს და მოგვიანებით პორტთან ახალი ტაძარი ააგეს. აქ კი ხატები და თაფლის სანთლები ლათინური მესისთვის ჩაფიქრებული კამარების ქვეშ დგას.
visitorInfo:
  en: Cover shoulders and knees; women usually wear a headscarf.
  ru: Закройте плечи и колени; женщины обычно надевают платок.
  ka: მხრები და მუხლები დაიფარეთ; ქალები, როგორც წესი, თავსაფრით შედიან.
