name:
  en: Kutaisi Opera House
  ru: Кутаисский оперный театр
  ka: ქუთაისის ოპერისა და ბალეტის თეატრი
aliases:
  - Meliton Balanchivadze Theatre
sightType: theatre
lat: 42.27089
lng: 42.70224
osmId: way/354075551
radiusM: 45
illustration: kutaisi-opera
description:
  en: |-
    Start with the roofline, where a row of classical figures stands against the sky like a chorus waiting for its cue. It takes confidence for a town of this size to keep an opera and ballet company, and Kutaisi has had one since 1969. But people here were singing in harmony long before they had a stage. Imeretian town songs, in three parts with a guitar, took a good deal from Italian opera and made it local.

    The theatre is named after Meliton Balanchivadze, who was born in a village near here and wrote one of the first Georgian operas. He also ran a music school in Kutaisi. His life had its own operatic turns: while living in Saint Petersburg he came into a fortune, by family account through a lottery ticket, and soon lost it all.

    You may know the family better than you think. One of his sons, Andria, became a leading Soviet composer. The other, Giorgi, left Russia with a small troupe of dancers in 1924, and the impresario Diaghilev shortened his awkward surname. As George Balanchine, he co-founded the New York City Ballet.
  ru: |-
    Начните с крыши: античные фигуры стоят на фоне неба, словно хор в ожидании вступления. Нужна смелость, чтобы в таком небольшом городе держать оперу и балет, а Кутаиси держит их с 1969 года. Впрочем, на голоса здесь пели задолго до появления сцены. Городские песни под гитару многое взяли у итальянской оперы и сделали своим.

    Театр носит имя Мелитона Баланчивадзе, уроженца соседнего села и автора одной из первых грузинских опер. В Кутаиси он руководил музыкальным училищем. Его жизнь сама похожа на либретто: в Петербурге он разбогател, по семейному преданию выиграв в лотерею, и вскоре всё потерял.

    Эту семью вы, возможно, знаете. Один его сын, Андрей, стал видным советским композитором. Другой, Георгий, в 1924 году уехал с маленькой труппой, и Дягилев укоротил его трудную фамилию. Под именем Джорджа Баланчина он стал одним из основателей труппы «Нью-Йорк Сити балет».
  ka: |-
    ჯერ სახურავს ახედეთ: ანტიკური ფიგურები ცის ფონზე ისე დგანან, თითქოს გუნდი დირიჟორის ნიშანს ელოდება. ამ ზომის ქალაქს საკუთარი ოპერა და ბალეტი იშვიათად აქვს, ქუთაისში კი ეს თეატრი 1969 წლიდან მუშაობს. თუმცა ხმაშეწყობით აქ სცენის გაჩენამდე დიდი ხნით ადრეც მღეროდნენ. გიტარით შესრულებულმა ქალაქურმა სიმღერამ იტალიური ოპერისგან ბევრი რამ აიღო და გაითავისა.

    თეატრი მელიტონ ბალანჩივაძის სახელობისაა. ის ახლომდებარე სოფელში დაიბადა, ერთ-ერთი პირველი ქართული ოპერა დაწერა და ქუთაისში სამუსიკო სასწავლებელს ხელმძღვანელობდა. მისი ცხოვრებაც ლიბრეტოს ჰგავს: პეტერბურგში გამდიდრდა, ოჯახური გადმოცემით ლატარიის ბილეთით, და მალე ყველაფერი დაკარგა.

    ამ ოჯახს ალბათ იცნობთ. ერთი ვაჟი, ანდრია, ცნობილი კომპოზიტორი გახდა. მეორე, გიორგი, 1924 წელს მოცეკვავეთა პატარა დასთან ერთად უცხოეთში წავიდა, დიაგილევმა კი ძნელი გვარი შეუმოკლა. ჯორჯ ბალანჩინის სახელით ის ნიუ-იორკის ბალეტის ერთ-ერთი დამაარსებელი გახდა.
