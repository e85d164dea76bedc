name:
  en: Gelati Monastery
  ru: Гелатский монастырь
  ka: გელათის მონასტერი
aliases:
  - Gelati Academy
  - Гелати
sightType: monastery
lat: 42.29433
lng: 42.76798
osmId: way/660896493
radiusM: 150
illustration: gelati
photos:
  - file: gelati-1.jpg
    author: DDohler
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Gelati_monastery_complex.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Gelati_monastery_complex.jpg?width=1600
  - file: gelati-2.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Imeretia,_Gelati,_Monastyr_Gelati_(02).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Imeretia,_Gelati,_Monastyr_Gelati_(02).jpg?width=1600
  - file: gelati-3.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Church_of_the_Virgin_(Gelati)_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Church_of_the_Virgin_(Gelati)_02.jpg?width=1600
description:
  en: |-
    David the Builder founded Gelati in 1106 as both a monastery and an academy, and his contemporaries hailed it as a second Jerusalem and another Athens. In the main church, a mosaic Virgin stands against a field of gold, surrounded by centuries of frescoes. Then find the south gate. The great worn slab in its floor is held to be the king's grave, placed, tradition says, so that everyone who entered would step on him. The monastery is a World Heritage Site.
  ru: |-
    Давид Строитель основал Гелати в 1106 году как монастырь и академию; современники называли его вторым Иерусалимом и новыми Афинами. В главном храме среди фресок сияет мозаичная Богоматерь на золотом фоне. Найдите южные ворота: стёртая плита в их полу считается могилой царя, который, по преданию, хотел, чтобы на неё ступал каждый входящий. Монастырь входит в список всемирного наследия.
  ka: |-
    დავით აღმაშენებელმა გელათი 1106 წელს მონასტრად და აკადემიად დააარსა; თანამედროვენი მას მეორე იერუსალიმსა და სხვა ათინას უწოდებდნენ. მთავარ ტაძარში, ფრესკებს შორის, ოქროს ფონზე ღვთისმშობლის მოზაიკა ბრწყინავს. მოძებნეთ სამხრეთის კარიბჭე: მის იატაკში ჩასმული ლოდი მეფის საფლავად ითვლება, გადმოცემით კი დავითს სურდა, ყველა შემომსვლელს ზედ დაებიჯებინა. მონასტერი მსოფლიო მემკვიდრეობის ძეგლია.
visitorInfo:
  en: Long-running conservation work can close the churches; check before you travel.
  ru: Из-за долгой реставрации храмы бывают закрыты; уточните перед поездкой.
  ka: ხანგრძლივი რესტავრაციის გამო ტაძრები შეიძლება დაკეტილი დაგხვდეთ; წინასწარ გადაამოწმეთ.
