name:
  en: Tbilisi History Museum
  ru: Музей истории Тбилиси
  ka: თბილისის ისტორიის მუზეუმი
aliases:
  - Karvasla
  - Artsruni Caravanserai
  - Карвасла
sightType: museum
lat: 41.69096
lng: 44.80755
osmId: node/4325006493
radiusM: 35
illustration: museum-3
description:
  en: |-
    A caravanserai was hotel, warehouse and shopping centre in one, and this is the best place in town to walk around inside one. Merchants slept on the upper galleries, traded below, and stored their bales in vaults by the river. The building was raised on older foundations after the Persian sack of 1795, and later given an Art Nouveau front. It now holds models of vanished houses, guild banners, and reconstructions of the workshops and taverns of old Tiflis.
  ru: |-
    Караван-сарай был гостиницей, складом и торговым центром сразу, и здесь по нему можно походить. Купцы ночевали на верхних галереях, торговали внизу, а тюки держали в подвалах у реки. Здание подняли на старом фундаменте после персидского разорения 1795 года, а позже дали ему фасад в стиле модерн. Внутри — макеты исчезнувших домов, цеховые знамёна, мастерские и духаны старого Тифлиса.
  ka: |-
    ქარვასლა ერთდროულად სასტუმროც იყო, საწყობიც და სავაჭრო ცენტრიც, აქ კი მისი შიგნიდან ნახვა შეგიძლიათ. ვაჭრები ზედა აივნებზე ათევდნენ ღამეს, ქვემოთ ვაჭრობდნენ, საქონელს კი მტკვრისპირა სარდაფებში ინახავდნენ. შენობა 1795 წლის აოხრების შემდეგ ძველ საძირკველზე აიგო, მოგვიანებით მოდერნის ფასადიც მიიღო. შიგნით გამქრალი სახლების მაკეტები, ამქრების დროშები, სახელოსნოები და დუქნებია.
