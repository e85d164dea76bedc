name:
  en: Kutaisi Botanical Garden
  ru: Кутаисский ботанический сад
  ka: ქუთაისის ბოტანიკური ბაღი
aliases:
  - Chapel in an oak
  - Часовня в дубе
sightType: park
lat: 42.27885
lng: 42.70946
osmId: node/6321379486
radiusM: 180
illustration: park-2
description:
  en: |-
    Few visitors find this garden on the right bank of the Rioni, so its evergreen avenues are usually left to students and grandparents. The mild, damp climate lets trees from East Asia and the Americas grow beside Georgian natives. Its great curiosity is an old oak whose hollow trunk has been fitted out as a chapel, with icons inside and room for three worshippers. The tree is alive and still growing around them.
  ru: |-
    До этого сада на правом берегу Риони доходят немногие, и его вечнозелёные аллеи обычно достаются студентам и бабушкам с внуками. В мягком влажном климате деревья из Азии и Америки растут рядом с местными. Главная диковина — живой старый дуб, в дупле которого устроена часовня с иконами, где помещаются три человека.
  ka: |-
    რიონის მარჯვენა ნაპირზე გაშენებულ ამ ბაღამდე ცოტა სტუმარი თუ აღწევს და მარადმწვანე ხეივნები ძირითადად სტუდენტებსა და ბებია-ბაბუებს რჩებათ. რბილ, ნოტიო ჰავაში აზიური და ამერიკული ხეები ადგილობრივების გვერდით ხარობს. მთავარი საოცრება ცოცხალი ბებერი მუხაა, რომლის ფუღუროშიც პაწაწინა სამლოცველოა მოწყობილი; შიგ სამი ადამიანი ეტევა.
