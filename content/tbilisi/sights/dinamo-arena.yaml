name:
  en: Dinamo Arena and Bassiani
  ru: «Динамо Арена» и «Бассиани»
  ka: „დინამო არენა“ და „ბასიანი“
aliases:
  - Boris Paichadze Stadium
  - Bassiani club
sightType: architecture
lat: 41.72303
lng: 44.78979
osmId: relation/17823425
radiusM: 180
illustration: dinamo-arena
description:
  en: |-
    This concrete bowl, rebuilt in 1976, holds two kinds of Georgian ecstasy. The first is football. Dinamo Tbilisi were famous throughout the Soviet league for their flair. They beat Liverpool three-nil here in 1979, and two years later won the European Cup Winners' Cup. In March 2024, on this pitch, the national team beat Greece on penalties to reach its first major tournament, and the city did not sleep.

    The second kind is underneath. In 2014 a techno club called Bassiani opened in the bowels of the stadium, with a drained swimming pool for a dance floor. It became one of the most admired clubs in Europe, and a rare safe place for gay Georgians in a deeply conservative country.

    In May 2018 armed police raided it, in what they called an operation against drug dealers. By the next day thousands of people had set up speakers in front of Parliament and were dancing in protest, under the slogan: we dance together, we fight together. The interior minister came out and apologised. The tug of war over what sort of country this should be has only grown harder since.
  ru: |-
    В этой бетонной чаше, перестроенной в 1976 году, живут два вида грузинского восторга. Первый — футбол. Артистичной игрой тбилисских динамовцев восхищался весь Союз. В 1979 году они разгромили здесь «Ливерпуль» три-ноль, а через два года взяли Кубок кубков. В марте 2024-го на этом поле сборная обыграла по пенальти Грецию и впервые вышла на большой турнир. Город не спал до утра.

    Второй восторг — внизу. В 2014 году в недрах стадиона открылся техно-клуб «Бассиани» с танцполом в пустом бассейне. Он стал одним из самых уважаемых клубов Европы и редким безопасным местом для геев в очень консервативной стране.

    В мае 2018 года туда ворвалась вооружённая полиция, объяснив это борьбой с наркоторговлей. Назавтра тысячи людей поставили колонки перед парламентом и танцевали в знак протеста под лозунгом «Вместе танцуем, вместе боремся». Министр внутренних дел вышел и извинился. Спор о том, какой быть стране, с тех пор стал только жёстче.
  ka: |-
    1976 წელს განახლებულ ამ ბეტონის თასში ორგვარი ქართული აღტაცება ცხოვრობს. პირველი ფეხბურთია. თბილისის „დინამო“ არტისტული თამაშით მთელ საბჭოთა კავშირში იყო განთქმული. 1979 წელს გუნდმა აქ „ლივერპული“ სამით ნოლი დაამარცხა, ორი წლის შემდეგ კი თასების მფლობელთა თასი მოიგო. 2024 წლის მარტში ამ მოედანზე ნაკრებმა საბერძნეთს პენალტებით სძლია და პირველად გავიდა ევროპის ჩემპიონატზე. იმ ღამეს ქალაქს არ უძინია.

    მეორე აღტაცება ქვემოთაა. 2014 წელს სტადიონის წიაღში ტექნოკლუბი „ბასიანი“ გაიხსნა, საცეკვაო მოედნით დაცლილ აუზში. ის ევროპის ერთ-ერთ ყველაზე აღიარებულ კლუბად და კონსერვატიულ ქვეყანაში ქვიარ ადამიანების იშვიათ უსაფრთხო სივრცედ იქცა.

    2018 წლის მაისში კლუბში შეიარაღებული პოლიცია შეიჭრა, რაც ნარკოვაჭრობასთან ბრძოლით ახსნეს. მეორე დღეს ათასობით ადამიანი პარლამენტის წინ პროტესტის ნიშნად ცეკვავდა, ლოზუნგით „ერთად ვცეკვავთ, ერთად ვიბრძვით“. შინაგან საქმეთა მინისტრი გამოვიდა და ბოდიში მოიხადა. დავა იმაზე, როგორი უნდა იყოს ქვეყანა, მას შემდეგ მხოლოდ გამწვავდა.
