name:
  en: Ejmiatsin Church
  ru: Церковь Эчмиадзин
  ka: ეჩმიაძინის ეკლესია
sightType: church
lat: 41.69255
lng: 44.81375
osmId: way/220702092
illustration: church-3
description:
  en: |-
    Refugees from around Ejmiatsin, the holy city of Armenia, settled in Avlabari some two centuries ago and named their brick church after home. It is one of only two Armenian churches still working in a city that once had more than twenty. Inside, notice how it differs from its Georgian neighbours: the altar stands on a raised stage with a curtain, instead of behind a wall of icons. On Sundays the yard fills with families switching between three languages in a sentence.
  ru: |-
    Переселенцы из окрестностей Эчмиадзина, священного города Армении, осели в Авлабаре около двух веков назад и назвали кирпичную церковь в память о доме. Это один из двух действующих армянских храмов в городе, где их было больше двадцати. Заметьте отличие от грузинских церквей: алтарь стоит на возвышении за завесой, а не за иконостасом. По воскресеньям во дворе говорят на трёх языках сразу.
  ka: |-
    სომხეთის წმინდა ქალაქის, ეჩმიაძინის მიდამოებიდან გადმოსახლებულები ორიოდე საუკუნის წინ ავლაბარში დამკვიდრდნენ და აგურის ეკლესიას მშობლიური ადგილის სახელი დაარქვეს. ეს ორი მოქმედი სომხური ტაძრიდან ერთ-ერთია ქალაქში, სადაც ოდესღაც ოცზე მეტი იყო. დააკვირდით განსხვავებას: საკურთხეველი კანკელის ნაცვლად ფარდის მიღმა, შემაღლებაზეა. კვირაობით ეზოში ერთდროულად სამ ენაზე საუბრობენ.
