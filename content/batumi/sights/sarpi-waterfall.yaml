name:
  en: St Andrew's Waterfall
  ru: Водопад Андрея Первозванного
  ka: ანდრია პირველწოდებულის ჩანჩქერი
aliases:
  - Sarpi Waterfall
  - Водопад в Сарпи
sightType: nature
lat: 41.53257
lng: 41.54991
osmId: node/4553768381
radiusM: 80
illustration: nature-5
description:
  en: |-
    Just short of the Turkish border, a thin cascade comes down the cliff almost onto the highway. The figure beside it is the apostle Andrew. According to church tradition, he entered Georgia through Adjara and preached here three centuries before the country's kings were baptised. The village ahead, Sarpi, is home to the Laz people. The frontier cut it in two in 1921, and for decades relatives could see each other's houses but not visit.
  ru: |-
    У самой турецкой границы тонкий поток падает со скалы почти на шоссе. Рядом стоит апостол Андрей: по церковному преданию, он вошёл в Грузию через Аджарию за три века до крещения её царей. Впереди лазское село Сарпи. В 1921 году граница разрезала его надвое, и десятилетиями родные видели дома друг друга, но не могли зайти в гости.
  ka: |-
    თურქეთის საზღვართან წვრილი ნაკადი კლდიდან თითქმის გზატკეცილზე ეცემა. გვერდით ანდრია მოციქულის ქანდაკება დგას: საეკლესიო გადმოცემით, ის საქართველოში აჭარიდან შემოვიდა, ქართლის მოქცევამდე სამი საუკუნით ადრე. წინ ლაზების სოფელი სარფია. 1921 წელს საზღვარმა ის ორად გაყო და ნათესავები ათწლეულობით ხედავდნენ ერთმანეთის სახლებს, სტუმრად კი ვერ მიდიოდნენ.
