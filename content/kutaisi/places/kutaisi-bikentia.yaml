category: restaurant
name:
  en: Bikentia's Kebab House
  ru: Кебабная Бикентия
  ka: ბიკენტიას საქაბაბე
description:
  en: |-
    A Kutaisi institution with essentially one order: kebabs under spicy tomato sauce, a hunk of bread, and beer or lemonade. Expect to eat standing up.
  ru: |-
    Легендарная кутаисская закусочная, где все берут одно и то же: кебаб в остром томатном соусе, ломоть хлеба и пиво или лимонад. Едят обычно стоя.
  ka: |-
    ლეგენდარული ქუთაისური სასაუზმე, სადაც ყველა ერთსა და იმავეს უკვეთავს: ქაბაბი ცხარე საწებლით, პურის ნაჭერი და ლუდი ან ლიმონათი. ფეხზე მდგომი მიირთმევთ.
lat: 42.26959
lng: 42.70199
osmId: node/1437227320
