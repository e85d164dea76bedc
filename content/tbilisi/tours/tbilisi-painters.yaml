title:
  en: The Painters of Tbilisi
  ru: Художники Тбилиси
  ka: თბილისის მხატვრები
description:
  en: |-
    Follow Georgian art from a tiny ancient bronze to a homeless genius who painted for his supper, and on to the young modernists who went to Paris and came home to Stalin. The stories work from the street, but leave time to go inside the galleries. Most museums close on Mondays.
  ru: |-
    Путь грузинского искусства: от крошечной древней бронзы к бездомному гению, писавшему за ужин, и модернистам, которые уехали в Париж, а вернулись к Сталину. Слушать можно с улицы, но оставьте время на залы. По понедельникам большинство музеев закрыто.
  ka: |-
    ქართული ხელოვნების გზა: პაწაწინა უძველესი ბრინჯაოდან უსახლკარო გენიოსამდე, რომელიც ვახშმის ფასად ხატავდა, და პარიზიდან საბჭოთა სინამდვილეში დაბრუნებულ მოდერნისტებამდე. მოსმენა ქუჩიდანაც შეიძლება, თუმცა დრო დარბაზებისთვისაც დაიტოვეთ. ორშაბათობით მუზეუმების უმეტესობა ისვენებს.
theme: art
travelMode: walk
productId: ge.ambavi.tour.tbilisi_painters
illustration: gallery-1
stopIds:
  - pirosmani-monument
  - tamada-statue
  - amiranashvili-art-museum
  - gudiashvili-gallery
  - tbilisi-national-gallery
  - tbilisi-academy-of-arts
  - elene-akhvlediani-museum
