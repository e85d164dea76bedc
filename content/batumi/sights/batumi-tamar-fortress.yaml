name:
  en: Tamar's Fortress
  ru: Крепость Тамары
  ka: თამარის ციხე
aliases:
  - Batumi Fortress
  - Батумская крепость
sightType: fortress
lat: 41.66359
lng: 41.68297
osmId: way/221197182
radiusM: 80
illustration: fortress-2
description:
  en: |-
    Batumi began on this hillock by the mouth of the Korolistskali river, well away from today's centre. Excavations have found traces of settlement from long before the Romans, along with imported Greek pottery, and later garrisons kept reusing the spot to watch the bay. Popular memory gives the ruin to Queen Tamar, as it does almost every old wall and bridge in Adjara. The site was already ancient when she reigned.
  ru: |-
    Батуми начинался на этом холме у устья Королисцкали, далеко от нынешнего центра. Раскопки открыли следы поселения намного старше римлян и привозную греческую керамику; позже гарнизоны стерегли отсюда бухту. Молва приписывает руины царице Тамаре, как почти всякую старую стену в Аджарии, но уже при ней это место было древним.
  ka: |-
    ბათუმი ამ ბორცვზე, ყოროლისწყლის შესართავთან დაიწყო, დღევანდელი ცენტრიდან მოშორებით. გათხრებმა რომაელებზე ბევრად ძველი დასახლების კვალი და შემოტანილი ბერძნული კერამიკა გამოავლინა; მოგვიანებით აქედან ყურეს დარაჯობდნენ. ხალხი ნანგრევებს თამარ მეფეს მიაწერს, როგორც აჭარაში თითქმის ყველა ძველ კედელსა და ხიდს, თუმცა ეს ადგილი მის დროსაც უძველესი იყო.
