name:
  en: Betlemi Stairs
  ru: Лестница Бетлеми
  ka: ბეთლემის კიბე
aliases:
  - Betlemi Quarter
  - Betlemi Street Stairs
  - Kldisubani
  - Петхаин
sightType: street
lat: 41.68931
lng: 44.80417
osmId: way/26340672
radiusM: 45
illustration: betlemi-quarter
photos:
  - file: betlemi-1.jpg
    author: Aleksey Muhranoff
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Betlemi_stairs,_Tbilisi_(Photo_A._Muhranoff,_2011).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Betlemi_stairs,_Tbilisi_(Photo_A._Muhranoff,_2011).jpg?width=1600
description:
  en: |-
    Betlemi is Georgian for Bethlehem, and this street, which is really a staircase, climbs towards two churches of that name. The steps were laid in the middle of the nineteenth century. Take them slowly, as the residents do, with a pause on each landing to see how the view has grown.

    The quarter clings to the rock beneath the fortress wall, and it keeps the tangled plan of the medieval city better than any other. One family's roof is the next family's yard. Spiral stairs, glazed galleries and vines are attached wherever there was room. For centuries most of the people here were Armenian craftsmen and traders, who called the place Petkhain and built the churches in their present form. Both are now Georgian Orthodox, a change that the Armenian Church still disputes.

    By the end of the Soviet period the hillside was close to ruin, and an earthquake in 2002 made things worse. Conservationists worked with the residents, house by house, mending balconies and these very steps with traditional methods. That is why Betlemi still has cats, grandmothers and the smell of frying onions, when other old quarters have only hotels.
  ru: |-
    Бетлеми по-грузински — Вифлеем, и эта улица, а на деле лестница, ведёт к двум церквям с таким названием. Ступени уложили в середине девятнадцатого века. Поднимайтесь не спеша, как местные, и на каждой площадке оглядывайтесь: вид становится всё шире.

    Квартал лепится к скале под крепостной стеной и лучше других хранит путаный план средневекового города. Крыша одной семьи служит двором другой. Винтовые лестницы, застеклённые галереи и виноград пристроены везде, где нашлось место. Веками здесь жили в основном армянские ремесленники и торговцы, которые звали это место Петхаин и придали церквям нынешний вид. Сейчас оба храма грузинские православные, что Армянская церковь оспаривает.

    К концу советской эпохи склон обветшал, а землетрясение 2002 года добавило бед. Реставраторы вместе с жильцами, дом за домом, чинили балконы и эти самые ступени старыми методами. Поэтому в Бетлеми по-прежнему есть кошки, бабушки и запах жареного лука, а не одни гостиницы.
  ka: |-
    ეს ქუჩა სინამდვილეში კიბეა და ბეთლემის ორი ტაძრისკენ ადის. საფეხურები მეცხრამეტე საუკუნის შუა წლებში დააგეს. ნელა იარეთ, როგორც აქაურები დადიან, და ყოველ ბაქანზე ნახეთ, როგორ იშლება ხედი.

    უბანი ციხის კედლის ქვეშ კლდეს მიჰკვრია და შუა საუკუნეების ქალაქის ჩახლართულ გეგმას ყველაზე უკეთ ინახავს. ერთი ოჯახის ბანი მეორის ეზოა. ხვეული კიბეები, შუშაბანდები და ვაზი ყველგანაა, სადაც ადგილი მოიძებნა. საუკუნეების განმავლობაში აქ უმეტესად სომეხი ხელოსნები და ვაჭრები ცხოვრობდნენ, რომლებიც ამ ადგილს ფეთხაინს ეძახდნენ და ეკლესიებსაც დღევანდელი სახე მისცეს. ახლა ორივე ტაძარი ქართული მართლმადიდებლურია, რასაც სომხური ეკლესია სადავოდ მიიჩნევს.

    საბჭოთა ხანის ბოლოს ფერდობი თითქმის დანგრეული იყო, 2002 წლის მიწისძვრამ კი მდგომარეობა დაამძიმა. რესტავრატორები მცხოვრებლებთან ერთად, სახლ-სახლ, ტრადიციული ხერხებით აღადგენდნენ აივნებსა და ამ საფეხურებს. ამიტომაც ბეთლემში მარტო სასტუმროები კი არა, კატები, ბებიები და მოშუშული ხახვის სუნიც დაგხვდებათ.
visitorInfo:
  en: Long flights of steps, with no step-free way up.
  ru: Длинная лестница; пути без ступеней нет.
  ka: კიბე გრძელია; უსაფეხურო გზა არ არის.
