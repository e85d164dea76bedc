name:
  en: Church of the Annunciation
  ru: Благовещенский храм
  ka: ხარების ტაძარი
aliases:
  - Former Catholic Church
  - Khareba
sightType: church
lat: 42.27496
lng: 42.70616
osmId: way/1182217438
illustration: church-5
description:
  en: |-
    Something about this church seems to have strayed from Italy. The front is classical with a touch of Baroque, and there is none of the usual Georgian interlace. It was built in the nineteenth century for Roman Catholics, and the lanes around it were known as the French quarter, although hardly anyone in them had seen France. In old Georgia, any Catholic was simply called a Frenchman.

    They were local families, converted by Capuchin friars who had made themselves welcome at the Imeretian court as doctors. With the new faith came Latin, schooling and the sound of the organ. That last import had consequences. A man named Petre Paliashvili served at this church, and his many children grew up in its choir. One of them, Zakaria, learned his music here and went on to compose Abesalom and Eteri, the great Georgian opera. Today's national anthem is adapted from his melodies.

    Closed under Soviet rule, the building reopened at the end of the 1980s as an Orthodox church. The Catholics went to court to recover it, and lost. Both communities regard it as part of their story, and both are right about that.
  ru: |-
    Этот храм будто забрёл сюда из Италии: классический фасад с оттенком барокко и никакой грузинской плетёнки. Его построили в девятнадцатом веке католики, а окрестные улицы звались французским кварталом, хотя Франции там почти никто не видел. В старой Грузии французом называли любого католика.

    Это были местные семьи, обращённые капуцинами, которых при имеретинском дворе ценили как врачей. С новой верой пришли латынь, школа и орган. Последнее имело последствия. При храме служил Петре Палиашвили, и его многочисленные дети выросли в здешнем хоре. Один из них, Захарий, написал потом «Абесалома и Этери», главную грузинскую оперу. Из его мелодий сложен нынешний гимн страны.

    При советской власти храм закрыли, а в конце восьмидесятых открыли уже как православный. Католики пытались вернуть его через суд, но проиграли. Обе общины считают его частью своей истории, и в этом обе правы.
  ka: |-
    ეს ტაძარი თითქოს იტალიიდან მოხვდა აქ: კლასიკური ფასადი ბაროკოს ელფერით და არავითარი ქართული წნული. ის მეცხრამეტე საუკუნეში კათოლიკეებმა ააგეს, მიმდებარე ქუჩებს კი ფრანგების უბანს ეძახდნენ, თუმცა საფრანგეთი იქ თითქმის არავის ენახა. ძველ საქართველოში ფრანგი ყველა კათოლიკეს ერქვა.

    ესენი ადგილობრივი ოჯახები იყვნენ, კაპუცინი ბერების მიერ მოქცეულნი, რომლებსაც იმერეთის კარზე ექიმობისთვის აფასებდნენ. ახალ რწმენას ლათინური, სკოლა და ორგანის ხმა მოჰყვა. ამ უკანასკნელს დიდი შედეგი ჰქონდა. ეკლესიაში პეტრე ფალიაშვილი მსახურობდა და მისი მრავალრიცხოვანი შვილები აქაურ გუნდში გაიზარდნენ. ერთ-ერთმა, ზაქარიამ, შემდეგ „აბესალომ და ეთერი“ დაწერა. საქართველოს დღევანდელი ჰიმნიც მის მელოდიებს ეფუძნება.

    საბჭოთა დროს დახურული ტაძარი ოთხმოციანი წლების ბოლოს უკვე მართლმადიდებლურად გაიხსნა. კათოლიკეებმა მისი დაბრუნება სასამართლოს გზით სცადეს, მაგრამ დავა წააგეს. ორივე თემი მას საკუთარი ისტორიის ნაწილად მიიჩნევს და ამაში ორივე მართალია.
