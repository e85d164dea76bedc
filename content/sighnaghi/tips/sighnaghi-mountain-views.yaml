category: seasons
title:
  en: When the mountains show
  ru: Когда видны горы
  ka: როდის ჩანს მთები
body:
  en: |-
    Summer haze often hides the Caucasus by late morning. Stay a night and look at sunrise, or come in spring or autumn after rain, when the snow line is sharp. In winter the town can sit in cloud all day, and some restaurants close.
  ru: |-
    Летом Кавказ часто пропадает в дымке ещё до полудня. Останьтесь на ночь и посмотрите на рассвете или приезжайте весной и осенью после дождя. Зимой город может весь день стоять в облаке, а часть ресторанов закрывается.
  ka: |-
    ზაფხულში კავკასიონი ხშირად შუადღემდე იკარგება ბურუსში. ღამე დარჩით და გამთენიისას გახედეთ, ან გაზაფხულსა და შემოდგომაზე, ნაწვიმარზე ჩამოდით. ზამთარში ქალაქი შეიძლება მთელი დღე ნისლში იყოს, ზოგი რესტორანი კი იკეტება.
