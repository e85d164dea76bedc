category: restaurant
name:
  en: Old Boulevard
  ru: Старый бульвар
  ka: ძველი ბულვარი
description:
  en: |-
    A formal restaurant beside the seaside park, with Georgian and European dishes and often live music. Choose it for the evening when you dress up.
  ru: |-
    Парадный ресторан у приморского парка: грузинская и европейская кухня, нередко живая музыка. Подойдёт для нарядного вечера.
  ka: |-
    საზეიმო რესტორანი ზღვისპირა პარკთან: ქართული და ევროპული სამზარეულო, ხშირად ცოცხალი მუსიკა. განსაკუთრებული საღამოსთვის გამოგადგებათ.
lat: 41.65079
lng: 41.62931
osmId: node/4327597193
