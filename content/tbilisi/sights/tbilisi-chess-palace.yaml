name:
  en: Chess Palace
  ru: Дворец шахмат
  ka: ჭადრაკის სასახლე
aliases:
  - Nona Gaprindashvili Chess Palace and Alpine Club
sightType: architecture
lat: 41.7082
lng: 44.78769
osmId: way/58071533
illustration: architecture-2
description:
  en: |-
    For almost thirty years, from 1962 to 1991, the women's world chess champion was a Georgian: first Nona Gaprindashvili, then Maia Chiburdanidze. This low, terraced building in Vera Park opened in 1973 in the glow of that success, and bears Gaprindashvili's name. She was the first woman to be made a grandmaster. The architects tucked it into the slope, wrapped it in glass and balconies, and shared it with another national obsession, the mountaineering club.
  ru: |-
    Почти тридцать лет, с 1962 по 1991 год, шахматная корона принадлежала грузинкам: сначала Ноне Гаприндашвили, потом Майе Чибурданидзе. Невысокое здание с террасами открылось в Верийском парке в 1973 году на волне этой славы и носит имя Гаприндашвили, первой женщины, получившей мужское звание гроссмейстера. Архитекторы вписали его в склон и поселили рядом другую национальную страсть — альпинистский клуб.
  ka: |-
    თითქმის ოცდაათი წელი, 1962-დან 1991 წლამდე, ქალთა შორის ჭადრაკის მსოფლიო ჩემპიონი ქართველი იყო: ჯერ ნონა გაფრინდაშვილი, მერე მაია ჩიბურდანიძე. ტერასებიანი დაბალი შენობა ვერის ბაღში 1973 წელს გაიხსნა და გაფრინდაშვილის, პირველი ქალი დიდოსტატის სახელს ატარებს. არქიტექტორებმა ის ფერდობში ჩასვეს და ჭადრაკს მეორე ეროვნული გატაცება, ალპური კლუბი მიუსახლეს.
