name:
  en: National Gallery
  ru: Национальная галерея
  ka: ეროვნული გალერეა
aliases:
  - Blue Gallery
  - Голубая галерея
  - ცისფერი გალერეა
sightType: gallery
lat: 41.69831
lng: 44.79881
osmId: way/56677915
radiusM: 55
illustration: tbilisi-national-gallery
description:
  en: |-
    This hall was built in the 1880s as a Temple of Glory, to show off the trophies of Russia's Caucasian wars. In 1920 the painter Dimitri Shevardnadze turned it into a national gallery. He spent his life rescuing Georgian art, and lost it in 1937, after opposing a plan to demolish Metekhi church. The church is still standing.

    The reason to go in is Pirosmani. He painted on black oilcloth, and his great discovery was to leave the black showing. It serves as night, as shadow, as a man's coat, so that a few fast strokes of white are enough to make a face shine. Look for the fisherman in his red shirt, and for the animals, which gaze back as if they knew something about you. Three young avant-gardists, the Zdanevich brothers and Mikhail Le Dentu, came upon such pictures in the taverns in 1912, and could hardly believe their luck.

    Look too for David Kakabadze, who trained as a scientist and painted the hills of his native Imereti as a patchwork quilt. Between them, the tavern painter and the scientist did much to shape modern Georgian art.
  ru: |-
    Этот зал построили в восьмидесятых годах девятнадцатого века как «Храм славы» для трофеев кавказских войн. В 1920 году художник Димитрий Шеварднадзе превратил его в национальную галерею. Он всю жизнь спасал грузинское искусство и был расстрелян в 1937-м, после того как выступил против сноса храма Метехи. Храм стоит до сих пор.

    Зайти стоит ради Пиросмани. Он писал на чёрной клеёнке, и главным его открытием было оставлять её незакрашенной. Чёрное служит ночью, тенью, одеждой, и нескольких быстрых белых мазков хватает, чтобы засветилось лицо. Найдите рыбака в красной рубахе и зверей, которые смотрят так, будто что-то о вас знают. В 1912 году братья Зданевичи и Михаил Ле-Дантю наткнулись на такие картины в духанах и не поверили своему счастью.

    Поищите и Давида Какабадзе: естественник по образованию, он писал холмы родной Имеретии как лоскутный ковёр. Без этих двоих новую грузинскую живопись не представить.
  ka: |-
    ეს დარბაზი მეცხრამეტე საუკუნის ოთხმოციან წლებში „დიდების ტაძრად“ აშენდა, კავკასიური ომების ნადავლის გამოსაფენად. 1920 წელს მხატვარმა დიმიტრი შევარდნაძემ ის ეროვნულ გალერეად აქცია. მან სიცოცხლე ქართული ხელოვნების გადარჩენას მოანდომა. მხატვარი 1937 წელს დახვრიტეს, მას შემდეგ, რაც მეტეხის დანგრევას აღუდგა წინ. ტაძარი დღესაც დგას.

    შესვლა უპირველესად ფიროსმანისთვის ღირს. ის შავ მუშამბაზე ხატავდა და მისი მთავარი აღმოჩენა ის იყო, რომ ფონს დაუფარავს ტოვებდა. შავი ღამეცაა, ჩრდილიც, ჩოხაც, და რამდენიმე სწრაფი თეთრი მონასმი სახის გასანათებლად კმარა. მოძებნეთ წითელპერანგიანი მეთევზე და ცხოველები, რომლებიც ისე გიყურებენ, თითქოს თქვენზე რაღაც იციან. 1912 წელს ძმები ზდანევიჩები და მიხეილ ლე-დანტიუ ასეთ სურათებს დუქნებში წააწყდნენ და თვალებს არ დაუჯერეს.

    დავით კაკაბაძეც ნახეთ: განათლებით ბუნებისმეტყველი მშობლიური იმერეთის გორებს ჭრელ ხალიჩასავით ხატავდა. ახალი ქართული მხატვრობა ამ ორი კაცის გარეშე წარმოუდგენელია.
