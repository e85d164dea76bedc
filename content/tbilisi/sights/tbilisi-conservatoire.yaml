name:
  en: Tbilisi Conservatoire
  ru: Тбилисская консерватория
  ka: თბილისის კონსერვატორია
sightType: theatre
lat: 41.69947
lng: 44.79521
osmId: relation/18222383
illustration: theatre-2
description:
  en: |-
    Stand still under the windows, and you will get a free concert of six pieces at once. The pianist Anton Rubinstein gave the takings of a recital towards a home for the city's music school, and in 1917 it became the first conservatoire in the Caucasus. The composer Giya Kancheli and the pianist Eliso Virsaladze both studied here. It is also a world centre for research into Georgian folk polyphony. Check the notices at the door, as student recitals are frequent.
  ru: |-
    Постойте под окнами — и услышите бесплатный концерт из шести пьес сразу. Антон Рубинштейн отдал сбор от своего выступления на здание для городского музыкального училища, а в 1917 году оно стало первой консерваторией на Кавказе. Здесь учились Гия Канчели и Элисо Вирсаладзе, здесь же изучают грузинское народное многоголосие. Посмотрите объявления у входа: студенты выступают часто.
  ka: |-
    ფანჯრებთან შეჩერდით და ერთდროულად ექვსი ნაწარმოების უფასო კონცერტს მოისმენთ. ანტონ რუბინშტეინმა თავისი გამოსვლის შემოსავალი ქალაქის სამუსიკო სასწავლებლის შენობას შესწირა, 1917 წელს კი სასწავლებელი კავკასიის პირველ კონსერვატორიად იქცა. აქ სწავლობდნენ გია ყანჩელი და ელისო ვირსალაძე, აქვე იკვლევენ ქართულ ხალხურ მრავალხმიანობას. შესასვლელთან აფიშებს გადახედეთ: სტუდენტები ხშირად გამოდიან.
