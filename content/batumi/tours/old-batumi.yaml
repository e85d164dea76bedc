title:
  en: 'Old Batumi: Oil and Five Faiths'
  ru: 'Старый Батуми: нефть и пять вер'
  ka: 'ძველი ბათუმი: ნავთობი და რწმენა'
description:
  en: |-
    In one generation, Baku oil turned a small Ottoman harbour into a port known to shipping agents all over the world. Walk the low, balconied streets where Georgians, Greeks, Armenians, Jews and Turks settled side by side, and hear what became of the houses of prayer they built.
  ru: |-
    За одно поколение бакинская нефть превратила маленькую османскую гавань в порт, известный судовладельцам всего мира. Пройдите по невысоким улицам с балконами, где бок о бок селились грузины, греки, армяне, евреи и турки, и узнайте, что стало с их храмами.
  ka: |-
    ბაქოს ნავთობმა პატარა ოსმალური ნავსაყუდელი ერთი თაობის თვალწინ მსოფლიოში ცნობილ პორტად აქცია. გაიარეთ აივნიანი ქუჩები, სადაც ქართველები, ბერძნები, სომხები, ებრაელები და თურქები გვერდიგვერდ სახლდებოდნენ, და მოისმინეთ, რა ბედი ეწია მათ სალოცავებს.
theme: history
travelMode: walk
productId: ge.ambavi.tour.old_batumi
illustration: europe-square
photos:
  - file: europe-square-1.jpg
    author: Robot8A
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Dec_2019_08_35_59_112000.jpeg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Dec_2019_08_35_59_112000.jpeg?width=1600
stopIds:
  - batumi-synagogue
  - batumi-cathedral
  - batumi-mosque
  - batumi-st-nicholas-church
  - batumi-armenian-church
  - batumi-apollo-cinema
  - europe-square
waypoints:
  batumi-cathedral:
    - [41.64721, 41.63421]
    - [41.64634, 41.63498]
    - [41.6473, 41.63717]
    - [41.64637, 41.638]
    - [41.64653, 41.63829]
  batumi-mosque:
    - [41.64653, 41.63829]
    - [41.64834, 41.64179]
    - [41.64847, 41.64229]
    - [41.64846, 41.64253]
    - [41.64838, 41.64301]
    - [41.64837, 41.64361]
    - [41.64872, 41.64352]
  batumi-st-nicholas-church:
    - [41.64872, 41.64352]
    - [41.64929, 41.64332]
    - [41.64915, 41.64246]
    - [41.65017, 41.64168]
    - [41.65006, 41.64145]
  batumi-armenian-church:
    - [41.65006, 41.64145]
    - [41.6491, 41.63936]
    - [41.64949, 41.63903]
  batumi-apollo-cinema:
    - [41.64949, 41.63903]
    - [41.65124, 41.63754]
    - [41.6516, 41.63832]
  europe-square:
    - [41.6516, 41.63832]
    - [41.65081, 41.63656]
