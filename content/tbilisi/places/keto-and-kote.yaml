category: restaurant
name:
  en: Keto and Kote
  ru: Кето и Котэ
  ka: ქეთო და კოტე
description:
  en: |-
    Polished Georgian cooking in an old house with a glazed veranda and a garden, hidden up a lane above Rustaveli metro. Named after a favourite comic opera.
  ru: |-
    Изысканная грузинская кухня в старом доме с верандой и садом, в переулке над метро «Руставели». Назван в честь любимой комической оперы.
  ka: |-
    დახვეწილი ქართული სამზარეულო ძველ შუშაბანდიან სახლში, ბაღით, მეტრო „რუსთაველის“ ზემოთ მიმალულ ჩიხში. სახელი საყვარელი კომიკური ოპერისგან აქვს.
lat: 41.70482
lng: 44.78857
osmId: node/5109327321
