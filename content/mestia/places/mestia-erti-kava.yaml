category: restaurant
name:
  en: Erti Kava
  ru: Эрти Кава
  ka: ერთი ყავა
description:
  en: |-
    A small coffee room in the centre whose name means one coffee. Good for an espresso before the morning cars leave for Ushguli.
  ru: |-
    Маленькая кофейня в центре, название значит «один кофе». Удобно выпить эспрессо перед утренней поездкой в Ушгули.
  ka: |-
    პატარა ყავახანა ცენტრში. კარგი ადგილია ესპრესოსთვის, სანამ დილის მანქანები უშგულისკენ გავა.
lat: 43.04382
lng: 42.72597
osmId: node/5614797022
