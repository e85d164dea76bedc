name:
  en: Black Grouse Waterfall
  ru: Тетеревиный водопад
  ka: როჭოს ჩანჩქერი
sightType: nature
lat: 41.87571
lng: 46.30371
osmId: node/4278130554
radiusM: 200
illustration: nature-5
description:
  en: |-
    This is the smaller of Lagodekhi's two well-known falls, only a few metres high, reached by following the boulder-strewn Shromiskhevi river into the forest. It takes its name from the Caucasian black grouse, a bird found almost only in this mountain region. You are unlikely to meet one, since they live far above, at the tree line. Listen instead for woodpeckers, and watch the stream for dippers walking under water.
  ru: |-
    Это меньший из двух известных водопадов Лагодехи, высотой всего несколько метров; тропа к нему идёт по валунам вдоль реки Шромисхеви. Назван он в честь кавказского тетерева, который почти нигде больше не встречается. Увидеть его трудно: он живёт гораздо выше, у границы леса. Зато слышны дятлы, а в ручье ныряют оляпки.
  ka: |-
    ლაგოდეხის ორი ცნობილი ჩანჩქერიდან ეს პატარაა, სულ რამდენიმე მეტრი; ბილიკი შრომისხევის ლოდებიან კალაპოტს მიუყვება. სახელი კავკასიური როჭოსგან მიიღო, რომელიც ამ მთების გარდა თითქმის არსად გვხვდება. მის ნახვას ნუ ელით: გაცილებით მაღლა, ტყის ზედა საზღვართან ბინადრობს. სამაგიეროდ კოდალას გაიგონებთ, ნაკადულში კი წყლის შაშვს შენიშნავთ.
visitorInfo:
  en: Start at the visitor centre in Lagodekhi and ask there about the river level.
  ru: Маршрут начинается у визит-центра в Лагодехи; узнайте там об уровне воды.
  ka: მარშრუტი ლაგოდეხის ვიზიტორთა ცენტრიდან იწყება; იქვე იკითხეთ წყლის დონე.
