name:
  en: Ilia Lake
  ru: Озеро Ильи
  ka: ილიას ტბა
sightType: nature
lat: 41.95663
lng: 45.79346
osmId: relation/5919605
radiusM: 400
illustration: nature-2
description:
  en: |-
    At the edge of Kvareli the vineyards stop and the wooded wall of the Caucasus begins, with this small lake lying in between. A level path goes all the way round in under an hour, a welcome change after a day of cellars and churches. It is named for Ilia Chavchavadze, whose early poem to the mountains of Kvareli is a young man's farewell to these slopes. Mornings bring the best reflections.
  ru: |-
    На краю Кварели кончаются виноградники и начинается лесистая стена Кавказа, а между ними лежит это озеро. Ровная дорожка обходит его меньше чем за час: приятная перемена после погребов и храмов. Названо оно в честь Ильи Чавчавадзе, который юношей простился с этими склонами в стихотворении «Горам Кварели». Отражения лучше всего утром.
  ka: |-
    ყვარლის განაპირას ვენახები მთავრდება და კავკასიონის ტყიანი კედელი იწყება, მათ შორის კი ეს პატარა ტბაა. სწორი ბილიკით მას საათზე ნაკლებში შემოუვლით. ტბას ილია ჭავჭავაძის სახელი ჰქვია, რომელიც ჭაბუკობისას ამ მხარეს დაემშვიდობა ლექსით „ყვარლის მთებს“. მთები წყალში ყველაზე კარგად დილით ირეკლება.
