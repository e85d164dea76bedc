name:
  en: Norashen Church
  ru: Церковь Норашен
  ka: ნორაშენის ეკლესია
sightType: church
lat: 41.69098
lng: 44.80653
osmId: way/284620213
radiusM: 30
illustration: church-3
description:
  en: |-
    The name means newly built in Armenian, which was true some five hundred years ago. Most of what you see, including the arcaded brick walls and the delicate little belfry, comes from rebuilding in the eighteenth and nineteenth centuries. The Soviets closed the church and filled it with books. It has stayed shut since independence, because the Armenian and Georgian Churches have not agreed whose it should be. Inside, unseen, are murals by the Hovnatanian family of painters.
  ru: |-
    По-армянски название значит «новопостроенная», и лет пятьсот назад так и было. Почти всё, что вы видите, включая кирпичные аркады и изящную звонницу, относится к перестройкам восемнадцатого и девятнадцатого веков. Советская власть устроила здесь книгохранилище. Храм закрыт и поныне: Армянская и Грузинская церкви не договорились, кому он принадлежит. Внутри остаются росписи художников Овнатанянов.
  ka: |-
    სახელი სომხურად „ახლად აშენებულს“ ნიშნავს და ხუთასიოდე წლის წინ ასეც იყო. თითქმის ყველაფერი, რასაც ხედავთ, აგურის თაღებისა და ნატიფი სამრეკლოს ჩათვლით, მეთვრამეტე-მეცხრამეტე საუკუნეების გადაკეთებაა. საბჭოთა ხელისუფლებამ აქ წიგნსაცავი მოაწყო. ტაძარი დღემდე დაკეტილია: სომხური და ქართული ეკლესიები მის კუთვნილებაზე ვერ შეთანხმდნენ. შიგნით ოვნათანიანების მოხატულობაა შემორჩენილი.
