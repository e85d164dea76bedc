name:
  en: Orbeliani Palace
  ru: Дворец Орбелиани
  ka: ორბელიანების სასახლე
aliases:
  - Presidential Palace
sightType: palace
lat: 41.69955
lng: 44.80297
osmId: way/65333597
radiusM: 70
illustration: palace-1
description:
  en: |-
    This whole riverside quarter once belonged to the Orbelianis, a princely clan that produced generals, rebels and poets, sometimes in the same person. The restrained nineteenth-century palace that carries their name has had a varied career. After independence it served as the embassy of the United States, and in 2018 it became the official residence of Georgia's president, replacing the far larger glass-domed palace across the river. You can see it through the railings, but not go in.
  ru: |-
    Весь этот квартал у реки когда-то принадлежал Орбелиани — княжескому роду, дававшему генералов, мятежников и поэтов, иногда в одном лице. У сдержанного дворца девятнадцатого века пёстрая биография. После обретения независимости здесь было посольство США, а в 2018 году он стал резиденцией президента вместо огромного дворца со стеклянным куполом за рекой. Смотреть можно только через ограду.
  ka: |-
    მტკვრისპირა ეს უბანი ოდესღაც ორბელიანებს ეკუთვნოდა — გვარს, რომელიც გენერლებს, შეთქმულებსა და პოეტებს ზრდიდა; ზოგი მათგანი სამივე ერთად იყო. მეცხრამეტე საუკუნის სადა სასახლეს ჭრელი ბიოგრაფია აქვს. დამოუკიდებლობის აღდგენის შემდეგ აქ ამერიკის საელჩო იყო, 2018 წელს კი ავლაბრის მინისგუმბათიანი სასახლის ნაცვლად პრეზიდენტის რეზიდენციად იქცა. დათვალიერება მხოლოდ ღობის გარედან შეიძლება.
