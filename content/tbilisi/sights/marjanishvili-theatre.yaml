name:
  en: Marjanishvili Theatre
  ru: Театр Марджанишвили
  ka: მარჯანიშვილის თეატრი
aliases:
  - Zubalashvili People's House
sightType: theatre
lat: 41.70877
lng: 44.79461
osmId: node/390460502
radiusM: 55
illustration: theatre-1
description:
  en: |-
    This handsome Art Nouveau building was a present to people who could not afford theatre tickets. The Zubalashvili brothers, Georgian Catholics who had made a fortune in oil, built it in the first decade of the twentieth century as a People's House, with a library, a tea room and a stage. Amateur companies of workers performed here in Georgian, Armenian, Russian and other languages of the city.

    In 1930 it became the home of Kote Marjanishvili's troupe. He had directed at the Moscow Art Theatre, and came back convinced that the purpose of art was simply to give people joy and courage. His young designer, Petre Otskheli, drew costumes so sharp and elongated that they still look like next season's fashion. Otskheli was shot in 1937, at the age of about thirty. You will see his figures on posters and tote bags all over town.

    Check the bills by the door. Tbilisi supports dozens of theatres, the audiences are strikingly young, and actors are public figures whose opinions make the news. Even in the 1990s, with no heating and little light, people sat through plays in their overcoats.
  ru: |-
    Это красивое здание в стиле модерн было подарком тем, кому театр не по карману. Братья Зубалашвили, грузинские католики, разбогатевшие на нефти, построили его в начале двадцатого века как Народный дом — с библиотекой, чайной и сценой. Рабочие кружки играли здесь на грузинском, армянском, русском и других языках города.

    В 1930 году сюда переехала труппа Котэ Марджанишвили. Он ставил в Московском Художественном театре и вернулся с убеждением, что цель искусства проста: дарить человеку радость и бодрость. Его молодой художник Петре Оцхели рисовал такие острые, вытянутые силуэты, что они и сейчас выглядят модой будущего сезона. В 1937 году Оцхели расстреляли, ему было около тридцати. Его фигуры вы встретите на плакатах и сумках по всему городу.

    Посмотрите афишу. В Тбилиси десятки театров, публика на удивление молода, а мнения актёров попадают в новости. Даже в девяностые, без тепла и почти без света, зрители сидели в зале в пальто.
  ka: |-
    მოდერნის სტილის ეს ლამაზი შენობა საჩუქარი იყო მათთვის, ვისაც თეატრის ბილეთის ფული არ ჰქონდა. ნავთობით გამდიდრებულმა ქართველმა კათოლიკეებმა, ძმებმა ზუბალაშვილებმა, ის მეოცე საუკუნის დასაწყისში სახალხო სახლად ააგეს — ბიბლიოთეკით, საჩაიეთი და სცენით. მუშათა დასები აქ ქართულად, სომხურად, რუსულად და ქალაქის სხვა ენებზე თამაშობდნენ.

    1930 წელს შენობაში კოტე მარჯანიშვილის დასი დამკვიდრდა. რეჟისორი მოსკოვის სამხატვრო თეატრში მუშაობდა და იმ რწმენით დაბრუნდა, რომ ხელოვნების მიზანი უბრალოა: მიანიჭოს ადამიანს სიხარული და შთაბეროს მხნეობა. მისი ახალგაზრდა მხატვრის, პეტრე ოცხელის წაგრძელებული სილუეტები დღესაც მომავალი სეზონის მოდას ჰგავს. ოცხელი 1937 წელს, ოცდაათიოდე წლისა დახვრიტეს. მის ფიგურებს პლაკატებსა და ჩანთებზე მთელ ქალაქში ნახავთ.

    აფიშას გადახედეთ. თბილისში ათობით თეატრია, მაყურებელი საოცრად ახალგაზრდაა, მსახიობების აზრი კი ახალ ამბებში ხვდება. ოთხმოცდაათიან წლებშიც, უშუქობასა და სიცივეში, ხალხი დარბაზში პალტოებით იჯდა.
