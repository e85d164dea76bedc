name:
  en: Green Bazaar
  ru: Зелёный базар
  ka: მწვანე ბაზარი
aliases:
  - Kutaisi Market
  - Kolkheti relief
  - Кутаисский рынок
sightType: market
lat: 42.27205
lng: 42.7016
radiusM: 100
illustration: market-1
photos:
  - file: kutaisi-green-bazaar-1.jpg
    author: Andrzej Wójtowicz
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kutaisi_-_Market_(9460850030).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kutaisi_-_Market_(9460850030).jpg?width=1600
description:
  en: |-
    Under one big roof, Imereti lays out its larder: wheels of young cheese, walnuts, cornmeal, bundles of tarragon, bottles of sour plum sauce and heaps of ground marigold. Sellers expect you to taste. Before leaving, go round to the side facing the river, where an entire wall is covered by a rust-coloured relief called Kolkheti. Faces, warriors, animals and scraps of legend are crowded into it as tightly as the stalls are inside.
  ru: |-
    Под одной крышей Имеретия выкладывает свои припасы: молодой сыр, орехи, кукурузную муку, тархун, ткемали и горки молотых бархатцев. Пробовать здесь принято. Перед уходом обойдите рынок со стороны реки: целую стену занимает рыжий рельеф «Колхети», где лица, воины и звери теснятся не меньше, чем прилавки внутри.
  ka: |-
    ერთ დიდ ჭერქვეშ იმერეთი მთელ თავის დოვლათს აწყობს: ჭყინტ ყველს, ნიგოზს, მჭადის ფქვილს, ტარხუნას, ტყემალსა და ყვითელ ყვავილს. გასინჯვა აქ წესია. წასვლამდე ბაზარს მდინარის მხრიდან შემოუარეთ: მთელ კედელს ჟანგისფერი რელიეფი „კოლხეთი“ ფარავს, სადაც სახეები, მეომრები და ცხოველები დახლებივით მჭიდროდაა ჩაწყობილი.
visitorInfo:
  en: Come in the morning and bring small notes.
  ru: Приходите утром и возьмите мелкие купюры.
  ka: დილით მიდით და წვრილი ფული იქონიეთ.
