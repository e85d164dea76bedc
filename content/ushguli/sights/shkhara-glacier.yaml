name:
  en: Shkhara Glacier
  ru: Ледник Шхара
  ka: შხარის მყინვარი
aliases:
  - Mount Shkhara
  - Шхара
sightType: nature
lat: 42.9705
lng: 43.0975
osmId: way/174901570
radiusM: 1000
illustration: nature-1
photos:
  - file: shkhara-1.jpg
    author: Jordan Sanchez
    licence: CC0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Shkhara_Glacier.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Shkhara_Glacier.jpg?width=1600
  - file: shkhara-2.jpg
    author: Boris Kuznetsov
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Shkhara_Mountain,_view_from_Chubedishi_Mountain.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Shkhara_Mountain,_view_from_Chubedishi_Mountain.jpg?width=1600
description:
  en: |-
    The stream running out of this dirty cliff of ice is the Enguri. Far downstream it fills the reservoir behind one of the world's tallest arch dams and supplies a large share of Georgia's electricity. Above you, the south face of Shkhara climbs for well over two kilometres. The summit was first reached in 1888, by the Englishman John Cockin and two Swiss guides, from the other side. Any thunder under a clear sky is falling ice.
  ru: |-
    Ручей, вытекающий из грязной ледяной стены, и есть Ингури. Далеко внизу он наполнит водохранилище за одной из высочайших арочных плотин мира и даст Грузии немалую часть электричества. Над вами больше чем на два километра поднимается южная стена Шхары. Впервые на вершину взошли в 1888 году с другой стороны: англичанин Джон Коккин и два швейцарских проводника. Гром при ясном небе означает обвал льда.
  ka: |-
    ყინულის ამ ჭუჭყიანი კედლიდან გამომავალი ნაკადი ენგურია. ქვემოთ ის მსოფლიოს ერთ-ერთი უმაღლესი თაღოვანი კაშხლის წყალსაცავს ავსებს და საქართველოს ელექტროენერგიის დიდ წილს აძლევს. თქვენ ზემოთ შხარის სამხრეთი კედელი ორ კილომეტრზე მეტზეა აღმართული. მწვერვალზე პირველად 1888 წელს, მეორე მხრიდან, ინგლისელი ჯონ კოკინი ავიდა ორ შვეიცარიელ გამყოლთან ერთად. მოწმენდილ ცაზე ქუხილი ყინულის ჩამონგრევის ხმაა.
visitorInfo:
  en: Allow most of a day from Ushguli and back. Keep away from the ice front, where stones fall constantly.
  ru: 'На дорогу из Ушгули и обратно уйдёт почти день. Не подходите к краю ледника: там постоянно падают камни.'
  ka: 'უშგულიდან წასვლა-მოსვლას თითქმის მთელი დღე სჭირდება. მყინვარის კიდეს მოერიდეთ: ქვები გამუდმებით ცვივა.'
