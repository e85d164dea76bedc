category: restaurant
name:
  en: Café Littera
  ru: Кафе «Литера»
  ka: კაფე „ლიტერა“
description:
  en: |-
    Chef Tekuna Gachechiladze made her name by lightening and rearranging Georgian classics. Her Sololaki restaurant is the one for a long, special dinner on a warm evening.
  ru: |-
    Шеф Текуна Гачечиладзе прославилась лёгкими авторскими версиями грузинской классики. Её ресторан в Сололаки хорош для долгого праздничного ужина.
  ka: |-
    შეფმა თეკუნა გაჩეჩილაძემ სახელი ქართული კლასიკის მსუბუქი, საავტორო ვერსიებით გაითქვა. მისი სოლოლაკური რესტორანი ხანგრძლივი სადღესასწაულო ვახშმისთვისაა.
lat: 41.69022
lng: 44.79975
osmId: node/12778997850
hoursText: 13:00–23:30
