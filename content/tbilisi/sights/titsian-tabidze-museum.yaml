name:
  en: Titsian Tabidze House Museum
  ru: Дом-музей Тициана Табидзе
  ka: ტიციან ტაბიძის სახლ-მუზეუმი
sightType: museum
lat: 41.70063
lng: 44.7939
osmId: node/12193291534
illustration: museum-2
description:
  en: |-
    He wore a red carnation in his buttonhole and said that he did not write poems: they wrote him. Titsian Tabidze was a founder of the Blue Horns, the symbolist brotherhood that brought modern poetry to Georgia, and this flat was their open house. Yesenin and Pasternak sat at its table. Tabidze was arrested in 1937 and shot, though his wife was left for years to believe him alive. Pasternak, who translated him, supported the family throughout.
  ru: |-
    Он носил в петлице красную гвоздику и говорил: «Не я пишу стихи. Они, как повесть, пишут меня». Тициан Табидзе был одним из основателей «Голубых рогов», братства грузинских символистов, и эта квартира была открыта для всех. За её столом сидели Есенин и Пастернак. В 1937 году поэта расстреляли, а жена ещё долгие годы считала его живым. Пастернак всё это время помогал семье.
  ka: |-
    ღილკილოში წითელ მიხაკს ატარებდა და ამბობდა: „მე არ ვწერ ლექსებს, ლექსი თვითონ მწერს“. ტიციან ტაბიძე „ცისფერყანწელთა“ ერთ-ერთი დამაარსებელი იყო და ამ ბინის კარი ყველასთვის ღია ჰქონდა. მის სუფრასთან ესენინი და პასტერნაკი ისხდნენ. 1937 წელს პოეტი დახვრიტეს, მეუღლეს კი წლების განმავლობაში ცოცხალი ეგონა. პასტერნაკი მთელი ეს დრო ოჯახს ეხმარებოდა.
