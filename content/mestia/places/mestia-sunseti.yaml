category: restaurant
name:
  en: Sunseti
  ru: Сансети
  ka: სანსეტი
description:
  en: |-
    A long-running café by Seti Square, serving Georgian and Svan dishes in portions suited to people just off the trail.
  ru: |-
    Давно работающее кафе у площади Сети: грузинские и сванские блюда для тех, кто только что спустился с гор.
  ka: |-
    ძველი კაფე სეტის მოედანთან: ქართული და სვანური კერძები მათთვის, ვინც ახლახან ჩამოვიდა მთიდან.
lat: 43.04416
lng: 42.72614
osmId: node/1152553995
