name:
  en: Tbilisi State University
  ru: Тбилисский университет
  ka: თბილისის სახელმწიფო უნივერსიტეტი
aliases:
  - TSU
  - Ivane Javakhishvili University
sightType: architecture
lat: 41.70995
lng: 44.77844
osmId: relation/900361
radiusM: 90
illustration: museum-1
description:
  en: |-
    Georgians call it the white temple. Simon Kldiashvili designed the domed building as a school for the nobility, paid for by donations, at a time when the empire would not allow a Georgian university. The moment the empire fell, the historian Ivane Javakhishvili and his colleagues founded one here, early in 1918, months before the country had declared independence. They had to invent much of the scientific vocabulary as they went. Javakhishvili and other founders are buried in the garden.
  ru: |-
    Грузины зовут его белым храмом. Симон Клдиашвили построил здание с куполом на пожертвования, для дворянской гимназии: грузинского университета империя не разрешала. Едва она пала, историк Иванэ Джавахишвили с коллегами открыл его здесь в начале 1918 года, ещё до провозглашения независимости. Научную терминологию во многом приходилось создавать на ходу. Джавахишвили и другие основатели похоронены в саду.
  ka: |-
    მას თეთრ ტაძარს უწოდებენ. სიმონ კლდიაშვილმა გუმბათიანი შენობა შემოწირულობებით სათავადაზნაურო გიმნაზიისთვის ააგო, რადგან ქართული უნივერსიტეტის გახსნის ნებას იმპერია არ იძლეოდა. როგორც კი ის დაემხო, ივანე ჯავახიშვილმა თანამოაზრეებთან ერთად 1918 წლის დასაწყისში, დამოუკიდებლობის გამოცხადებამდე, აქ უნივერსიტეტი დააარსა. სამეცნიერო ტერმინოლოგია დიდწილად გზადაგზა იქმნებოდა. ჯავახიშვილი და სხვა დამფუძნებლები ეზოში განისვენებენ.
