category: restaurant
name:
  en: Papavero
  ru: Папаверо
  ka: პაპავერო
description:
  en: |-
    A restaurant in the old centre whose name is Italian for poppy. Handy for dinner after a walk through the Royal Quarter.
  ru: |-
    Ресторан в старом центре; по-итальянски его название значит «мак». Удобно поужинать после прогулки по Королевскому кварталу.
  ka: |-
    რესტორანი ძველ ცენტრში; მისი სახელი იტალიურად ყაყაჩოს ნიშნავს. მოსახერხებელია ვახშმისთვის, სამეფო უბანში გასეირნების შემდეგ.
lat: 42.26998
lng: 42.70212
osmId: node/4391815793
