category: shop
name:
  en: Shalauri Wine Cellars
  ru: Винный погреб «Шалаури»
  ka: შალაურის მარანი
description:
  en: |-
    A small producer just outside Telavi making dry qvevri wines from local grapes. Arrange a tasting in advance and buy at the cellar door.
  ru: |-
    Небольшое хозяйство под Телави с сухими винами из квеври. О дегустации договоритесь заранее; вино продают на месте.
  ka: |-
    მცირე მარანი თელავთან, ადგილობრივი ჯიშების მშრალი ქვევრის ღვინით. დეგუსტაციაზე წინასწარ შეთანხმდით; ღვინო ადგილზე იყიდება.
lat: 41.90208
lng: 45.50973
osmId: node/5879247385
