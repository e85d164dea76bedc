name:
  en: Jvari Monastery
  ru: Монастырь Джвари
  ka: ჯვრის მონასტერი
aliases:
  - Djvari
  - Church of the Holy Cross
  - Мцыри
sightType: monastery
lat: 41.83834
lng: 44.73355
osmId: relation/21668876
radiusM: 150
illustration: jvari
photos:
  - file: jvari-1.jpg
    author: falco
    licence: CC0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Jvari_Monastery,_Mtskheta,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Jvari_Monastery,_Mtskheta,_Georgia.jpg?width=1600
  - file: jvari-2.jpg
    author: Neblandinka
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%A1_%D0%B2%D1%8B%D1%81%D0%BE%D1%82%D1%8B_%D0%BF%D1%82%D0%B8%D1%87%D1%8C%D0%B5%D0%B3%D0%BE_%D0%BF%D0%BE%D0%BB%D0%B5%D1%82%D0%B0_%D0%94%D0%B6%D0%B2%D0%B0%D1%80%D0%B8.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D0%A1_%D0%B2%D1%8B%D1%81%D0%BE%D1%82%D1%8B_%D0%BF%D1%82%D0%B8%D1%87%D1%8C%D0%B5%D0%B3%D0%BE_%D0%BF%D0%BE%D0%BB%D0%B5%D1%82%D0%B0_%D0%94%D0%B6%D0%B2%D0%B0%D1%80%D0%B8.jpg?width=1600
  - file: jvari-3.jpg
    author: Diego Delso
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Monasterio_de_Jvari,_Miskheta,_Georgia,_2016-09-29,_DD_08-10_HDR.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Monasterio_de_Jvari,_Miskheta,_Georgia,_2016-09-29,_DD_08-10_HDR.jpg?width=1600
description:
  en: |-
    Jvari means cross. Tradition says that a great wooden one was raised on this cliff when the kingdom turned Christian, and around the year 600 this church was built to enclose it. The stone base still fills the centre of the floor. Four apses carry a low dome, a design that Georgian builders copied for generations. On the east wall, find the carved princes who paid for it; over the south door, two angels lift a cross. Then go to the edge and watch two rivers, often of different colours, become one.
  ru: |-
    Джвари значит «крест». По преданию, после крещения страны на этой скале поставили большой деревянный крест, а около 600 года над ним возвели храм. Каменное основание и сейчас занимает его середину. Четыре апсиды несут невысокий купол: этот образец повторяли поколениями. На восточной стене найдите князей-заказчиков, над южной дверью двух ангелов с крестом. А с обрыва посмотрите, как сливаются две реки, часто разного цвета.
  ka: |-
    გადმოცემით, ქართლის მოქცევისას ამ კლდეზე დიდი ხის ჯვარი აღმართეს, დაახლოებით 600 წელს კი მას ტაძარი დააშენეს. ქვის კვარცხლბეკი დღესაც შუაგულში დგას. დაბალი გუმბათი და ოთხი აფსიდი თაობებისთვის ნიმუშად იქცა. აღმოსავლეთ ფასადზე ქტიტორი ერისმთავრები მოძებნეთ, სამხრეთის კარის თავზე კი ორი ანგელოზი ჯვრით. შემდეგ გადმოხედეთ, როგორ ერთდება ორი, ხშირად სხვადასხვა ფერის მდინარე.
visitorInfo:
  en: Reached by a long road around the hill; take a taxi. The top is very windy.
  ru: Дорога идёт далеко в объезд, удобнее взять такси. Наверху сильный ветер.
  ka: გზა მთას შორიდან უვლის, ჯობს ტაქსით ახვიდეთ. ზემოთ ძლიერი ქარია.
