name:
  en: Mtsvanekvavila
  ru: Мцванеквавила
  ka: მწვანეყვავილა
aliases:
  - Kutaisi Pantheon
  - Кутаисский пантеон
sightType: monastery
lat: 42.27597
lng: 42.71547
osmId: way/1182005175
radiusM: 110
illustration: monastery-2
description:
  en: |-
    The name means green flower, and this hill on the quiet side of the river suits it. Churches of very different ages stand close together, and the oldest, now a ruin, goes back a thousand years. Around them lies Kutaisi's pantheon, where the city buries its writers, actors and scholars. Wander among the sculpted headstones, then look across the valley: Bagrati Cathedral faces you from the opposite height.
  ru: |-
    Название означает «зелёный цветок», и тихому холму над рекой оно идёт. Здесь рядом стоят храмы разных эпох; от самого старого, тысячелетнего, остались руины. Вокруг лежит кутаисский пантеон, где хоронят писателей, актёров и учёных. С противоположной высоты на вас смотрит храм Баграта.
  ka: |-
    მდინარის წყნარ მხარეს აღმართულ ამ გორას სახელი ძალიან უხდება. აქ სხვადასხვა ეპოქის ტაძრები გვერდიგვერდ დგას; უძველესი ათასი წლისაა და მისგან ნანგრევებიღა შემორჩა. ირგვლივ ქუთაისის პანთეონია, სადაც მწერლები, მსახიობები და მეცნიერები განისვენებენ. მოპირდაპირე მაღლობიდან ბაგრატის ტაძარი შემოგცქერით.
