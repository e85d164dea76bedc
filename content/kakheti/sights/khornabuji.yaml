name:
  en: Khornabuji Fortress
  ru: Крепость Хорнабуджи
  ka: ხორნაბუჯის ციხე
sightType: fortress
lat: 41.48606
lng: 46.13578
osmId: node/4006528027
radiusM: 250
illustration: fortress-2
description:
  en: |-
    The walls seem to grow straight out of a blade of limestone. Khornabuji is mentioned in accounts of the fifth century and later governed the whole south-eastern frontier, with a town at its feet. Some blame the Mongols for that town's end, others the Persians. Local people call the ruin Tamar's castle, as they do many whose builders are forgotten. From the top you see two Georgias at once: the green Alazani Valley and the dry hills toward Shiraki.
  ru: |-
    Стены будто растут прямо из известнякового гребня. Хорнабуджи упоминается в рассказах о пятом веке, позже отсюда управляли всем юго-восточным пограничьем, а у подножия лежал город. В его гибели одни винят монголов, другие персов. В народе руины зовут крепостью Тамары. С вершины видны сразу две Грузии: зелёная Алазанская долина и сухие холмы в стороне Шираки.
  ka: |-
    კედლები თითქოს პირდაპირ კირქვის ქიმიდან ამოზრდილა. ხორნაბუჯი მეხუთე საუკუნის ამბებში იხსენიება, შემდეგ კი სამხრეთ-აღმოსავლეთის მთელი სასაზღვრო მხარის ცენტრი იყო და ძირას ქალაქი ეკრა. ქალაქის გაპარტახებას ზოგი მონღოლებს მიაწერს, ზოგი კი სპარსელებს. ხალხი ნანგრევებს თამარის ციხეს ეძახის. მწვერვალიდან ალაზნის მწვანე ველიც ჩანს და შირაქისკენ გაწოლილი მშრალი გორებიც.
visitorInfo:
  en: The last part is a scramble beside unfenced drops.
  ru: Последний участок крутой, обрывы не огорожены.
  ka: ბოლო მონაკვეთი ციცაბოა, უფსკრული კი შემოუღობავი.
