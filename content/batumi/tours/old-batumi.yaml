title:
  en: 'Old Batumi: Oil and Five Faiths'
  ru: 'Старый Батум: нефть и пять вер'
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
stopIds:
  - batumi-synagogue
  - batumi-cathedral
  - batumi-mosque
  - batumi-st-nicholas-church
  - batumi-armenian-church
  - batumi-apollo-cinema
  - europe-square
