category: restaurant
name:
  en: Sunseti
  ru: Сансети
  ka: სანსეტი
description:
  en: |-
    A restaurant by Seti Square, serving Georgian and Svan dishes. Its central position is convenient when you are just off the trail.
  ru: |-
    Ресторан у площади Сети: грузинские и сванские блюда для тех, кто только что спустился с гор.
  ka: |-
    რესტორანი სეტის მოედანთან: ქართული და სვანური კერძები მათთვის, ვინც ახლახან ჩამოვიდა მთიდან.
lat: 43.04416
lng: 42.72614
osmId: node/1152553995
