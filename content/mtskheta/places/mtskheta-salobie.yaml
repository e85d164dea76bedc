category: restaurant
name:
  en: Salobie
  ru: Салобие
  ka: სალობიე
description:
  en: |-
    A roadside institution named after its main dish: beans stewed in a clay pot, eaten with cornbread and pickles.
  ru: |-
    Знаменитое придорожное заведение, названное по главному блюду: лобио в глиняном горшочке с мчади и соленьями.
  ka: |-
    ცნობილი გზისპირა რესტორანი, სადაც მთავარი კერძი ქოთნის ლობიოა, მჭადითა და მწნილით.
lat: 41.82845
lng: 44.7251
osmId: way/474585722
