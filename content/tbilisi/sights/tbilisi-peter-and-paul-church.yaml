name:
  en: Church of Saints Peter and Paul
  ru: Костёл Петра и Павла
  ka: პეტრესა და პავლეს კათოლიკური ეკლესია
sightType: church
lat: 41.70995
lng: 44.80183
osmId: way/132312112
illustration: church-5
description:
  en: |-
    Many Poles came to the Caucasus against their will, as exiles or conscripts after failed risings against the tsar, and stayed to become its engineers, doctors and architects. This Baroque-fronted church was built in the 1870s, largely for them. Remarkably, it stayed open right through the Soviet period, when Catholics travelled from far across the region to be baptised or married here. Pope John Paul the Second, himself a Pole, came to the church during his visit to Georgia.
  ru: |-
    Многие поляки попали на Кавказ не по своей воле, ссыльными или солдатами после восстаний, и остались здесь инженерами, врачами и архитекторами. Костёл с барочным фасадом построили в семидесятых годах девятнадцатого века прежде всего для них. Удивительно, но он не закрывался всю советскую эпоху, и католики ехали сюда креститься и венчаться со всего края. Побывал здесь и Иоанн Павел Второй.
  ka: |-
    ბევრი პოლონელი კავკასიაში თავისი ნებით არ მოხვედრილა: აჯანყებების შემდეგ გადმოასახლეს ან ჯარში გაიწვიეს, მერე კი ინჟინრებად, ექიმებად და არქიტექტორებად დარჩნენ. ბაროკოს ფასადიანი ეკლესია მეცხრამეტე საუკუნის სამოცდაათიან წლებში უმთავრესად მათთვის აშენდა. ის საბჭოთა ხანაშიც არ დახურულა და კათოლიკეები მოსანათლად თუ ჯვრის დასაწერად შორიდან ჩამოდიოდნენ. ტაძარს იოანე პავლე მეორეც ესტუმრა.
