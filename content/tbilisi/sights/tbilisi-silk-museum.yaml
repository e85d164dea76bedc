name:
  en: State Silk Museum
  ru: Музей шёлка
  ka: აბრეშუმის მუზეუმი
sightType: museum
lat: 41.72189
lng: 44.78821
osmId: way/135869289
illustration: museum-3
description:
  en: |-
    Check the plasterwork for mulberry leaves, caterpillars and moths. This brick mansion was designed by the Polish architect Aleksander Szymkiewicz for the Caucasian Sericulture Station, founded in 1887, when village households across Georgia raised silkworms. The industry has all but vanished, yet the museum has kept its original cabinets, its library and thousands of cocoons from around the world. It is really a museum of a museum, and contemporary artists love to exhibit among the old glass cases.
  ru: |-
    Поищите в лепнине листья шелковицы, гусениц и бабочек. Кирпичный особняк построил польский архитектор Александр Шимкевич для Кавказской шелководственной станции, основанной в 1887 году, когда шелкопряда разводили в сёлах по всей Грузии. Промысел почти исчез, а музей сохранил старинные шкафы, библиотеку и тысячи коконов со всего света. Получился музей музея, и современные художники охотно выставляются среди его витрин.
  ka: |-
    ნაძერწ დეკორში თუთის ფოთლები, ჭიები და პეპლები მოძებნეთ. აგურის ეს შენობა პოლონელმა ალექსანდრე შიმკევიჩმა კავკასიის მეაბრეშუმეობის სადგურისთვის დააპროექტა, რომელიც 1887 წელს დაარსდა, როცა აბრეშუმის ჭია საქართველოს სოფლებში ყველგან ჰყავდათ. დარგი თითქმის გაქრა, მუზეუმმა კი ძველი კარადები, ბიბლიოთეკა და მთელი მსოფლიოდან შეგროვებული ათასობით პარკი შეინახა. მის ვიტრინებს შორის თანამედროვე ხელოვანებიც სიამოვნებით მართავენ გამოფენებს.
