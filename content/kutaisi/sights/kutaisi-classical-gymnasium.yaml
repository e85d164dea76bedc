name:
  en: Classical Gymnasium
  ru: Классическая гимназия
  ka: კლასიკური გიმნაზია
aliases:
  - Public School No. 1
  - Первая школа
sightType: architecture
lat: 42.27038
lng: 42.7017
osmId: node/12047527563
radiusM: 45
illustration: museum-2
description:
  en: |-
    Look at the plaques and monuments gathered around this school. Few classrooms anywhere have turned out so much literature. In tsarist times this was the leading school of western Georgia, where the sons of threadbare nobles were drilled in Latin and Russian, and could be punished for speaking their own language. The effect was the opposite of the one intended.

    Akaki Tsereteli studied here and became the best loved of Georgian poets. Later came Titsian Tabidze and Paolo Iashvili, who in 1916 scandalised the town with a Symbolist magazine called Blue Horns. And among the Georgian boys sat a Russian forester's son from a nearby village, who spoke their language fluently. His name was Vladimir Mayakovsky. During the revolution of 1905, aged twelve, he was out demonstrating in these streets.

    The century was not kind to that generation. Mayakovsky shot himself in 1930. Seven years later, Iashvili did the same in the Writers' Union in Tbilisi, under pressure to denounce his friends, and Tabidze was arrested and executed. The building is still a school, and children hurry past those names every morning.
  ru: |-
    Посмотрите, сколько досок и памятников собралось вокруг этой школы. Редкая школа воспитала столько поэтов. В царское время это была главная гимназия Западной Грузии: сыновей обедневших дворян муштровали латынью и русским, а за родную речь могли наказать. Результат вышел обратный.

    Здесь учился Акакий Церетели, самый любимый из грузинских поэтов. Позже пришли Тициан Табидзе и Паоло Яшвили, которые в 1916 году возмутили город символистским журналом «Голубые роги». А рядом с грузинскими мальчиками сидел сын русского лесничего из соседнего села, свободно говоривший по-грузински, Владимир Маяковский. В 1905 году, двенадцати лет, он ходил по этим улицам с демонстрантами.

    Век их не пощадил. Маяковский застрелился в 1930-м. Через семь лет в тбилисском Доме писателей покончил с собой Яшвили, от которого требовали обличать друзей, а Табидзе расстреляли. В здании по-прежнему школа, и об этих выпускниках здесь помнят.
  ka: |-
    შეხედეთ, რამდენი დაფა და ძეგლია ამ სკოლის გარშემო. იშვიათია სასწავლებელი, რომელსაც ამდენი პოეტი აღეზარდოს. მეფის რუსეთის დროს ეს დასავლეთ საქართველოს მთავარი გიმნაზია იყო: გაღარიბებულ აზნაურთა შვილებს ლათინურსა და რუსულს აზეპირებინებდნენ, ქართულად ლაპარაკისთვის კი სჯიდნენ. შედეგი საპირისპირო გამოვიდა.

    აქ სწავლობდა აკაკი წერეთელი. მოგვიანებით მოვიდნენ ტიციან ტაბიძე და პაოლო იაშვილი, რომლებმაც 1916 წელს ქალაქი სიმბოლისტური ჟურნალით, „ცისფერი ყანწებით“ ააფორიაქეს. ქართველი ბიჭების გვერდით კი ბაღდათელი რუსი მეტყევის შვილი იჯდა, რომელიც ქართულად თავისუფლად ლაპარაკობდა: ვლადიმირ მაიაკოვსკი. 1905 წელს, თორმეტი წლისა, ის ამ ქუჩებში დემონსტრაციებზე დადიოდა.

    საუკუნემ ეს თაობა არ დაინდო. მაიაკოვსკიმ 1930 წელს მოიკლა თავი. შვიდი წლის შემდეგ მწერალთა სახლში სიცოცხლე თვითმკვლელობით დაასრულა პაოლომ, რომელსაც მეგობრების გაწირვას სთხოვდნენ, ტიციანი კი დახვრიტეს. შენობაში დღესაც სკოლაა და ამ მოსწავლეებს აქ არ ივიწყებენ.
visitorInfo:
  en: This is a working school; view it from the street.
  ru: Школа действующая; осматривайте её с улицы.
  ka: სკოლა მოქმედია; დაათვალიერეთ ქუჩიდან.
