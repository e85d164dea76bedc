name:
  en: Mother of Georgia
  ru: Мать Грузии
  ka: ქართლის დედა
aliases:
  - Kartlis Deda
  - Mother of Kartli
  - Картлис Деда
sightType: monument
lat: 41.68812
lng: 44.8046
osmId: way/1063062536
radiusM: 55
illustration: kartlis-deda
photos:
  - file: kartlis-deda-1.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_02.jpg?width=1600
  - file: kartlis-deda-2.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_05.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kartlis_Deda_-_Mother_of_a_Kartli_or_Mother_of_a_Georgian_-_Photo_by_Mostafa_Meraji_05.jpg?width=1600
description:
  en: |-
    From this close you mostly see her skirt, so step back along the path and check what she is holding. In her left hand is a bowl of wine, for those who come as friends. In her right is a sword, for those who do not. It is the shortest summary of Georgian history ever made, and visitors are expected to work out which one applies to them.

    Kartlis Deda, the Mother of Kartli, is twenty metres tall. She was put up in 1958, when Tbilisi celebrated its fifteen-hundredth birthday, and her sculptor, Elguja Amashukeli, was only about thirty. The first version was made of wood, as a temporary decoration. People liked her too much to let her go, so she was clad in aluminium, and in the 1990s replaced altogether by the figure you see. Other Soviet capitals got their giant mothers later, in Yerevan and in Kyiv, but only this one is offering a drink.

    Now share her view. The whole old town lies at her feet, and on a clear day the snows of the Caucasus show to the north. Behind her back the ridge falls away into the green ravine of the Botanical Garden.
  ru: |-
    Вблизи виден в основном подол, так что отойдите по дорожке и посмотрите, что у неё в руках. В левой — чаша вина для тех, кто пришёл как друг. В правой — меч для остальных. Это самое краткое изложение грузинской истории, и гостю предлагается самому решить, что причитается ему.

    Картлис Деда, Мать Картли, ростом двадцать метров. Её поставили в 1958 году к полуторатысячелетию Тбилиси, скульптору Элгудже Амашукели было около тридцати. Первая статуя была деревянной, временной. Но расставаться с ней не захотели, одели в алюминий, а в девяностые заменили нынешней. В Ереване и Киеве свои исполинские матери появились позже, однако выпить предлагает только эта.

    Теперь посмотрите туда же, куда она. Весь старый город лежит у её ног, а в ясный день на севере видны снега Кавказа. За её спиной хребет обрывается в зелёное ущелье Ботанического сада.
  ka: |-
    ასე ახლოდან უმთავრესად კაბა ჩანს, ამიტომ ბილიკზე ცოტა უკან დაიხიეთ და ნახეთ, რა უჭირავს. მარცხენა ხელში ღვინის ფიალა აქვს მათთვის, ვინც მოყვრად მოდის, მარჯვენაში კი ხმალი — ვინც მტრად. ეს საქართველოს ისტორიის ყველაზე მოკლე გადმოცემაა და სტუმარმა თავად უნდა გადაწყვიტოს, რომელი ეკუთვნის.

    ქართლის დედა ოცი მეტრის სიმაღლისაა. ის 1958 წელს, თბილისის ათას ხუთასი წლის იუბილეზე დაიდგა; მოქანდაკე ელგუჯა ამაშუკელი მაშინ ოცდაათიოდე წლის იყო. პირველი ქანდაკება ხისა იყო, დროებითი. ხალხმა ის ვეღარ დათმო, ამიტომ ალუმინით შემოსეს, ოთხმოცდაათიან წლებში კი ახლანდელით შეცვალეს. ერევანსა და კიევს თავიანთი გოლიათი დედები მოგვიანებით გაუჩნდათ, მაგრამ ღვინოს მხოლოდ ეს გთავაზობთ.

    ახლა იქით გაიხედეთ, საითაც ის იყურება. მთელი ძველი ქალაქი მის ფერხთითაა, მოწმენდილ დღეს კი ჩრდილოეთით კავკასიონის თოვლიც მოჩანს. მის ზურგს უკან ქედი ბოტანიკური ბაღის მწვანე ხეობაში ეშვება.
visitorInfo:
  en: Reached by steep stairs from Betlemi, or by cable car from Rike Park.
  ru: Подняться можно по крутой лестнице из Бетлеми или по канатной дороге из парка Рике.
  ka: ასვლა შეიძლება ბეთლემიდან ციცაბო კიბით ან რიყის პარკიდან საბაგიროთი.
