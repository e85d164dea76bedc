name:
  en: Geguti Palace
  ru: Дворец Гегути
  ka: გეგუთის სასახლე
sightType: palace
lat: 42.19085
lng: 42.69102
osmId: way/205022839
radiusM: 100
illustration: fortress-2
description:
  en: |-
    Medieval Georgia left hundreds of churches but hardly any royal houses, which makes these brick arches on the plain precious. Geguti began as a hunting lodge with an enormous fireplace and grew, by the twelfth century, into a palace with a domed hall some fourteen metres across. Queen Tamar knew it well. It was also here that rebellious nobles proclaimed her banished first husband, the Russian prince Yuri, as king. She defeated them.
  ru: |-
    От средневековой Грузии остались сотни храмов и почти ни одного царского дома, тем ценнее эти кирпичные арки. Гегути начинался как охотничий приют с огромным камином, а к двенадцатому веку стал дворцом с купольным залом. Здесь бывала царица Тамара, и здесь же мятежные князья провозгласили царём её изгнанного мужа, русского князя Юрия. Она их разбила.
  ka: |-
    შუა საუკუნეების საქართველოდან ასობით ტაძარი შემოგვრჩა, სამეფო სახლი კი თითქმის არცერთი, ამიტომ ეს აგურის თაღები განსაკუთრებით ძვირფასია. გეგუთი თავდაპირველად დიდბუხრიანი სანადირო სახლი იყო, მეთორმეტე საუკუნისთვის კი გუმბათიანი დარბაზის მქონე სასახლედ იქცა. აქ თამარ მეფე ჩამოდიოდა და აქვე გამოაცხადეს აჯანყებულმა დიდებულებმა მეფედ მისი განდევნილი ქმარი, გიორგი რუსი. თამარმა ისინი დაამარცხა.
