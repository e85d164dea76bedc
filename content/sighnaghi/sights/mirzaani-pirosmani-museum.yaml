name:
  en: Pirosmani's House in Mirzaani
  ru: Дом Пиросмани в Мирзаани
  ka: ფიროსმანის სახლ-მუზეუმი მირზაანში
sightType: museum
lat: 41.5614
lng: 45.9808
isCoordinateVerified: false
radiusM: 200
illustration: museum-2
description:
  en: |-
    For most of his life Niko Pirosmani had no home, sleeping in cellars and under staircases in Tbilisi. This is the village he came from, and the modest family house here is the nearest thing to an address that he left. A gallery in the grounds shows original paintings. After seeing them, look at the yards, donkeys and wine jars along the lane: his subjects are still here.
  ru: |-
    Почти всю жизнь у Нико Пиросмани не было дома, в Тбилиси он ночевал в подвалах и под лестницами. Из этого села он родом, и скромный семейный дом остался единственным подобием его адреса. В галерее рядом выставлены подлинники. Посмотрев их, приглядитесь к дворам, осликам и кувшинам вдоль улицы: его герои всё ещё здесь.
  ka: |-
    ნიკო ფიროსმანს თითქმის მთელი ცხოვრება საკუთარი ჭერი არ ჰქონია, თბილისში სარდაფებსა და კიბის ქვეშ ათევდა ღამეს. ის ამ სოფლიდან იყო და ოჯახის სადა სახლი მისი ერთადერთი ნამდვილი მისამართია. ეზოში, გალერეაში, დედნებია გამოფენილი. მათი ნახვის შემდეგ ორღობეში ეზოებს, ვირებსა და ქვევრებს შეხედეთ: მისი გმირები ისევ აქ არიან.
