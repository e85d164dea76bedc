category: restaurant
name:
  en: Iasamani
  ru: Иасамани
  ka: იასამანი
description:
  en: |-
    High ceilings and artfully peeling walls frame a short, contemporary Georgian menu in Sololaki. The name means lilac; the crowd stays on for wine.
  ru: |-
    Высокие потолки, живописно облупленные стены и короткое современное грузинское меню в Сололаки. Название переводится как «сирень».
  ka: |-
    მაღალი ჭერი, ლამაზად გაცრეცილი კედლები და მოკლე თანამედროვე ქართული მენიუ სოლოლაკში. სტუმრები ღვინოზე გვიანობამდე რჩებიან.
lat: 41.68964
lng: 44.79848
osmId: node/9672633217
