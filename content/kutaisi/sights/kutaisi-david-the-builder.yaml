name:
  en: David the Builder Monument
  ru: Памятник Давиду Строителю
  ka: დავით აღმაშენებლის ძეგლი
sightType: monument
lat: 42.2614
lng: 42.71209
osmId: way/537234371
radiusM: 70
illustration: monument-2
description:
  en: |-
    The horseman by the railway station is the king whom Georgians rank above all others. David the Fourth inherited a country so ravaged by Seljuk raids that farmers had fled to the mountains. He rebuilt the army, won a famous victory at Didgori in 1121 and took Tbilisi the following year. Kutaisi has forgiven him for then moving the capital. He is said to have carried books on campaign, and he wrote hymns of repentance that are still read.
  ru: |-
    Всадник у вокзала — царь, которого грузины ставят выше всех. Давид Четвёртый получил страну, разорённую сельджуками, создал новое войско, победил при Дидгори в 1121 году и через год взял Тбилиси. Кутаиси простил ему перенос столицы. Рассказывают, что в походы он возил книги, а его покаянные песнопения читают до сих пор.
  ka: |-
    სადგურთან მდგარი მხედარი ის მეფეა, რომელსაც ქართველები ყველაზე მაღლა აყენებენ. დავით მეოთხემ სელჩუკთაგან აოხრებული ქვეყანა ჩაიბარა, ახალი ლაშქარი შექმნა, 1121 წელს დიდგორში გაიმარჯვა, მომდევნო წელს კი თბილისი აიღო. დედაქალაქის გადატანა ქუთაისმა აპატია. მემატიანის თქმით, წიგნებს ლაშქრობაშიც არ იშორებდა, მის „გალობანი სინანულისანს“ კი დღესაც კითხულობენ.
