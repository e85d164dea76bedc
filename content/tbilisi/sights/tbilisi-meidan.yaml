name:
  en: Meidan Square
  ru: Площадь Мейдан
  ka: მეიდანი
aliases:
  - Vakhtang Gorgasali Square
  - Meidan Bazaar
  - Майдан
  - Площадь Горгасали
sightType: square
lat: 41.68992
lng: 44.80928
osmId: way/1023702744
illustration: tbilisi-meidan
description:
  en: |-
    Take away the taxis, and fill this space with camels. For centuries Meidan was the main bazaar of Tbilisi, squeezed between the fortress above and the river crossing below. Caravans came in from Tabriz, Yerevan and the Black Sea ports. Silk, carpets and dried fruit changed hands beside Kakhetian wine, which travelled in whole buffalo skins with the legs sticking out. A good trader could haggle in Georgian, Armenian, Azerbaijani and Persian.

    Each craft had its own row and its own guild, with a banner, a patron saint and an elected master. The narrow lanes leading off the square still carry names such as Cotton Row and Iron Row. The bazaar also bred two local characters. The karachokheli, in his black coat and silver belt, was a craftsman whose word was his bond. The kinto was a pedlar with a tray of fruit on his head, quick with a joke and quicker with your change. Both survive as dances.

    Soviet road builders cleared much of the old square. For a taste of its trade, try the brick vaults under the roadway, where a market still runs.
  ru: |-
    Уберите мысленно такси и заполните площадь верблюдами. Веками Мейдан был главным базаром Тбилиси, зажатым между крепостью и переправой. Караваны шли сюда из Тебриза, Еревана и черноморских портов. Торговали шёлком, коврами, сухофруктами и кахетинским вином, которое возили в цельных буйволиных шкурах. Хороший купец торговался по-грузински, по-армянски, по-азербайджански и по-персидски.

    У каждого ремесла был свой ряд и свой цех со знаменем, святым покровителем и выборным старшиной. Соседние переулки до сих пор зовутся Ватным и Железным рядами. Базар породил и двух городских героев. Карачохели в чёрной чохе с серебряным поясом был мастером и человеком слова. Кинто — разносчиком с подносом на голове, скорым на шутку и на обсчёт. Оба сохранились в танцах.

    Советские дорожники снесли большую часть старой площади, но в кирпичных сводах под мостовой торгуют и сегодня.
  ka: |-
    წარმოიდგინეთ, რომ ტაქსების ნაცვლად აქ აქლემები დგანან. საუკუნეების განმავლობაში მეიდანი თბილისის მთავარი ბაზარი იყო, ციხესა და ხიდს შორის მოქცეული. ქარავნები თავრიზიდან, ერევნიდან და შავი ზღვის ნავსადგურებიდან მოდიოდა. იყიდებოდა აბრეშუმი, ხალიჩა, ჩირი და კამეჩის რუმბებით ჩამოტანილი კახური ღვინო. კარგი ვაჭარი ქართულადაც ვაჭრობდა, სომხურადაც, აზერბაიჯანულადაც და სპარსულადაც.

    ყოველ ხელობას თავისი რიგი და ამქარი ჰქონდა — დროშით, მფარველი წმინდანითა და არჩეული უსტაბაშით. მეზობელ ქუჩებს დღესაც ბამბის რიგი და რკინის რიგი ჰქვია. ბაზარმა ორი ქალაქური ტიპიც გააჩინა. შავჩოხიანი, ვერცხლისქამრიანი ყარაჩოხელი ხელოსანი და სიტყვის კაცი იყო, კინტო კი — თაბახიანი მეწვრილმანე, ენამახვილი და ეშმაკი. ორივე ცეკვამ შემოგვინახა.

    საბჭოთა დროს გზების გაყვანას ძველი მოედნის დიდი ნაწილი შეეწირა, თუმცა ქუჩის ქვეშ, აგურის თაღებში, ვაჭრობა ახლაც გრძელდება.
