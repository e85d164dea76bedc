name:
  en: Café Fantasia, the Octopus
  ru: Кафе «Фантазия» («Осьминог»)
  ka: კაფე „ფანტაზია“ („რვაფეხა“)
aliases:
  - Octopus
  - Осьминог
  - რვაფეხა
sightType: artwork
lat: 41.6501
lng: 41.62528
osmId: way/423943865
illustration: batumi-fantasia
description:
  en: |-
    Officially this is Café Fantasia, but nobody in Batumi calls it anything except the Octopus. Walk all the way round. The creature's arms form the arches, its body is the roof, and the longer you look, the more sea life you find swimming over it. Every curve is covered in small pieces of coloured glass, set by hand.

    It dates from late Soviet times, and that is the puzzle. Soviet art is supposed to mean heroic workers and sheaves of wheat. But decoration for resorts, playgrounds and bus stops was thought too minor to need much ideology, and it was well funded. Georgian artists seized the opening. Along the Black Sea they made shapes that would have been condemned as formalism had they been hung in a gallery.

    The café closed in 2000 and stood decaying for years, shedding its scales, while similar works across the country were demolished. People who had eaten ice cream under it as children spoke up for it. Between 2017 and 2019 it was rebuilt and its mosaic skin renewed, and it is now a listed monument: an official treasure, with tentacles.
  ru: |-
    Официально это кафе «Фантазия», но в Батуми его зовут только «Осьминогом». Обойдите его кругом. Щупальца образуют арки, тело служит крышей, и чем дольше смотришь, тем больше морской живности на нём находишь. Каждый изгиб вручную выложен кусочками цветной смальты.

    Построили его в позднесоветские годы, и в этом загадка. Советскому искусству вроде бы положены рабочие и снопы. Но оформление курортов, детских площадок и остановок считалось слишком мелким делом для идеологии, а деньги на него давали. Грузинские художники этим воспользовались и создали у моря формы, которые в галерее заклеймили бы как формализм.

    В 2000 году кафе закрылось и долго ветшало, теряя чешую, пока похожие работы по всей стране сносили. За него вступились те, кто в детстве ел здесь мороженое. С 2017 по 2019 год «Осьминога» восстановили, и теперь это охраняемый памятник со щупальцами.
  ka: |-
    ოფიციალურად ეს კაფე „ფანტაზიაა“, მაგრამ ბათუმში ყველა „რვაფეხას“ ეძახის. ირგვლივ შემოუარეთ. საცეცები თაღებს ქმნის, ტანი სახურავია და რაც უფრო დიდხანს უყურებთ, მით მეტ ზღვის ბინადარს აღმოაჩენთ. ყოველი ნაკეცი ფერადი სმალტის ნატეხებით ხელითაა მოპირკეთებული.

    ის გვიან საბჭოთა ხანაში აშენდა და გამოცანაც ესაა. საბჭოთა ხელოვნებას თითქოს მუშები და ხორბლის ძნები შეეფერება. მაგრამ კურორტების, სათამაშო მოედნებისა და გაჩერებების გაფორმება იდეოლოგიისთვის მეტისმეტად წვრილმან საქმედ ითვლებოდა, ფული კი უხვად გამოიყოფოდა. ქართველმა მხატვრებმა ამით ისარგებლეს და ზღვის პირას ისეთი ფორმები შექმნეს, გალერეაში ფორმალიზმად რომ დაგმობდნენ.

    2000 წელს კაფე დაიხურა და წლობით ინგრეოდა, მსგავს ნამუშევრებს კი მთელ ქვეყანაში ანადგურებდნენ. მას ისინი გამოესარჩლნენ, ვისაც ბავშვობაში აქ ნაყინი უჭამია. 2017-დან 2019 წლამდე „რვაფეხა“ აღადგინეს და დღეს ის კულტურული მემკვიდრეობის ძეგლია, თანაც საცეცებიანი.
