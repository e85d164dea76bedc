name:
  en: Sighnaghi Panorama
  ru: Панорама Сигнахи
  ka: სიღნაღის პანორამა
aliases:
  - Signagi
  - Signaghi
  - Сигнаги
sightType: viewpoint
lat: 41.61429
lng: 45.92148
osmId: node/4312238104
radiusM: 70
illustration: viewpoint-1
photos:
  - file: sighnaghi-4.jpg
    author: George Mel
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:General_view_of_Sighnaghi,_Georiga.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/General_view_of_Sighnaghi,_Georiga.jpg?width=1600
description:
  en: |-
    From here the whole town fits into one glance: red roofs along a ridge, a pointed bell tower, and then a sudden drop to the Alazani Valley. On a clear day the Greater Caucasus closes the horizon like a wall. Behind those mountains lies Dagestan, and that is the reason Sighnaghi exists.

    In the eighteenth century, raiding parties came over the passes year after year for cattle and captives. In 1762 King Erekle the Second fortified this hill so that the villagers below would have somewhere to run. The name comes from a Turkic word for shelter. Merchants and craftsmen followed the safety, and a refuge grew into a town.

    The surrounding district is called Kiziki, and its people are proud of one thing above all: they had no feudal lords. They answered directly to the king and paid him in military service. The neat facades are a later chapter, the result of a sweeping restoration in 2007.
  ru: |-
    Отсюда весь город виден разом: красные крыши на гребне, острая колокольня и обрыв к Алазанской долине. В ясный день горизонт стеной закрывает Большой Кавказ. За ним лежит Дагестан, и именно поэтому появился Сигнахи.

    В восемнадцатом веке из-за перевалов год за годом приходили отряды за скотом и пленниками. В 1762 году царь Ираклий Второй укрепил этот холм, чтобы крестьянам было куда бежать. Название происходит от тюркского слова «убежище». За стенами осели купцы и ремесленники, и убежище стало городом.

    Здешний край зовётся Кизики, и больше всего его жители гордятся тем, что не знали помещиков. Они подчинялись прямо царю и платили ему воинской службой. А нарядные фасады появились много позже, после большой реставрации 2007 года.
  ka: |-
    აქედან მთელი ქალაქი ხელისგულივით ჩანს: წითელი სახურავები ქედზე, წვეტიანი სამრეკლო და ალაზნის ველისკენ დაშვებული ფერდობი. მოწმენდილ ამინდში ჰორიზონტს კავკასიონი კედელივით კეტავს. მის მიღმა დაღესტანია და სიღნაღიც სწორედ ამიტომ გაჩნდა.

    მეთვრამეტე საუკუნეში მთებიდან ყოველწლიურად ჩამოდიოდნენ რაზმები საქონლისა და ტყვეების გასატაცებლად. 1762 წელს ერეკლე მეორემ ეს გორა გაამაგრა, რომ სოფლებს გასახიზნი ჰქონოდათ. სახელი თურქული სიტყვიდან მოდის და თავშესაფარს ნიშნავს. უსაფრთხო ადგილას ვაჭრები და ხელოსნები დასახლდნენ და სახიზარი ქალაქად იქცა.

    ამ მხარეს ქიზიყი ჰქვია. ქიზიყელები ყველაზე მეტად იმით ამაყობენ, რომ ბატონი არ ჰყოლიათ: პირდაპირ მეფეს ემორჩილებოდნენ და ლაშქრობით ემსახურებოდნენ. კოხტა ფასადები კი გაცილებით გვიანდელია, 2007 წლის დიდი რესტავრაციის შედეგი.
