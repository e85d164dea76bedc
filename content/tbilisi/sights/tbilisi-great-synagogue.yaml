name:
  en: Great Synagogue
  ru: Большая синагога
  ka: დიდი სინაგოგა
aliases:
  - Akhaltsikhe Synagogue
  - Georgian Synagogue
sightType: synagogue
lat: 41.68999
lng: 44.80727
osmId: way/75311791
illustration: synagogue-1
photos:
  - file: tbilisi-great-synagogue-1.jpg
    author: Tamar kurtanidze
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%E1%83%97%E1%83%91%E1%83%98%E1%83%9A%E1%83%98%E1%83%A1%E1%83%98%E1%83%A1_%E1%83%93%E1%83%98%E1%83%93%E1%83%98_%E1%83%A1%E1%83%98%E1%83%9C%E1%83%90%E1%83%92%E1%83%9D%E1%83%92%E1%83%90.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E1%83%97%E1%83%91%E1%83%98%E1%83%9A%E1%83%98%E1%83%A1%E1%83%98%E1%83%A1_%E1%83%93%E1%83%98%E1%83%93%E1%83%98_%E1%83%A1%E1%83%98%E1%83%9C%E1%83%90%E1%83%92%E1%83%9D%E1%83%92%E1%83%90.jpg?width=1600
description:
  en: |-
    Find the Star of David in the red brick facade, and the menorah by the entrance. This synagogue was built around the turn of the twentieth century by Jewish families who had moved from Akhaltsikhe, in the south of Georgia, and older people still call it by that town's name. There are two prayer halls, one above the other. The upper is the grand one, painted in blue and gold, with a gallery for women.

    The community is far older than its building. Georgian chronicles say that Jews first arrived after Nebuchadnezzar took Jerusalem, some twenty-six centuries ago. They spoke Georgian, took Georgian surnames and kept their faith with great stubbornness. In 1969, eighteen Georgian Jewish families wrote to the United Nations, demanding the right to leave for Israel. To sign such a letter in the Soviet Union took real courage, and it helped to open the way for mass emigration.

    Most have since gone, but services continue. Within a few minutes of this gate stand a Georgian cathedral, an Armenian cathedral and a mosque, and few things make Tbilisi prouder.
  ru: |-
    Найдите на краснокирпичном фасаде звезду Давида, а у входа — менору. Синагогу построили на рубеже девятнадцатого и двадцатого веков евреи, переселившиеся из Ахалцихе, и старожилы до сих пор зовут её ахалцихской. Молельных залов два, один над другим. Верхний — парадный, в синеве и золоте, с женской галереей.

    Община намного старше здания. По грузинским летописям, евреи пришли сюда после взятия Иерусалима Навуходоносором, двадцать шесть веков назад. Они говорили по-грузински, носили грузинские фамилии и упорно хранили веру. В 1969 году восемнадцать семей написали в ООН, требуя отпустить их в Израиль. В Советском Союзе такая подпись требовала мужества, и письмо помогло открыть дорогу массовой эмиграции.

    Большинство уехало, но службы продолжаются. В нескольких минутах отсюда стоят грузинский собор, армянский собор и мечеть, и мало чем Тбилиси гордится больше.
  ka: |-
    წითელი აგურის ფასადზე დავითის ვარსკვლავი მოძებნეთ, შესასვლელთან კი — მენორა. სინაგოგა მეცხრამეტე და მეოცე საუკუნეების მიჯნაზე ახალციხიდან გადმოსახლებულმა ებრაელებმა ააშენეს და ძველი თბილისელები მას დღემდე ახალციხელების სალოცავს ეძახიან. შიგნით ორი დარბაზია, ერთმანეთის თავზე. ზედა საზეიმოა, ლურჯად და ოქროსფრად მოხატული, ქალთა ქანდარით.

    თემი შენობაზე ბევრად ძველია. „ქართლის ცხოვრების“ მიხედვით, ებრაელები აქ ოცდაექვსი საუკუნის წინ მოვიდნენ, როცა ნაბუქოდონოსორმა იერუსალიმი აიღო. ისინი ქართულად ლაპარაკობდნენ, ქართულ გვარებს ატარებდნენ და რწმენას მტკიცედ ინახავდნენ. 1969 წელს თვრამეტმა ოჯახმა გაეროს მისწერა და ისრაელში წასვლის უფლება მოითხოვა. საბჭოთა კავშირში ამას დიდი გამბედაობა სჭირდებოდა; წერილმა მასობრივ ემიგრაციას გზა გაუკვალა.

    უმეტესობა წავიდა, მაგრამ ლოცვა გრძელდება. აქედან რამდენიმე წუთის სავალზე ქართული ტაძარი, სომხური ეკლესია და მეჩეთი დგას, და თბილისი ამით გამორჩეულად ამაყობს.
visitorInfo:
  en: Men cover their heads. Avoid sightseeing and photography on the Sabbath.
  ru: Мужчинам нужен головной убор. В шаббат лучше не приходить с экскурсией и не фотографировать.
  ka: მამაკაცებმა თავი უნდა დაიფარონ. შაბათობით დათვალიერებასა და გადაღებას მოერიდეთ.
