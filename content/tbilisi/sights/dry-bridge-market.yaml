name:
  en: Dry Bridge Market
  ru: Рынок на Сухом мосту
  ka: მშრალი ხიდის ბაზრობა
aliases:
  - Flea market
  - Блошиный рынок
  - Сухой мост
sightType: market
lat: 41.70124
lng: 44.80331
osmId: way/129425892
radiusM: 90
illustration: dry-bridge-market
photos:
  - file: dry-bridge-market-1.jpg
    author: Ekkatterrinna
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Dry_Bridge_Market._Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Dry_Bridge_Market._Tbilisi.jpg?width=1600
description:
  en: |-
    The bridge is dry because its river was taken away. It was built in the middle of the nineteenth century, by the Italian architect Giovanni Scudieri, over a side channel of the Mtkvari. In the 1930s the channel was drained and became a road, and the arch has had cars flowing under it ever since.

    The market grew out of disaster. When the Soviet economy collapsed, salaries and savings turned to nothing, and professors and engineers came here to lay the family china on a blanket. Some never left. Today you can browse medals, cameras, daggers, gramophones, drinking horns and enough chandelier crystals to rebuild an opera house.

    It is also an open-air gallery with no curator. In the garden beside the bridge, painters hang their canvases from lines and railings, and play backgammon while they wait. There are pomegranates by the hundred and Pirosmanis finished last Tuesday, but academy-trained artists sell here too, and now and then something will stop you in your tracks. The person who made it is probably standing next to you. Ask about it first, and bargain afterwards.
  ru: |-
    Мост сухой, потому что у него отняли реку. В середине девятнадцатого века итальянец Джованни Скудиери перекинул его через рукав Куры. В тридцатые годы рукав осушили и превратили в дорогу, и с тех пор под аркой текут машины.

    Рынок вырос из беды. Когда рухнула советская экономика, зарплаты и сбережения обратились в ничто, и профессора с инженерами вышли раскладывать на одеялах семейный фарфор. Некоторые так и остались. Сегодня здесь ордена, фотоаппараты, кинжалы, граммофоны, рога для вина и столько хрустальных подвесок, что хватит на оперный театр.

    Это ещё и галерея под открытым небом, где обходятся без куратора. В сквере у моста художники развешивают холсты и в ожидании играют в нарды. Тут сотни гранатов и Пиросмани, законченные в прошлый вторник, но торгуют и выпускники Академии, и порой перед какой-нибудь работой застываешь. Автор, скорее всего, стоит рядом. Сначала расспросите, потом торгуйтесь.
  ka: |-
    ხიდი მშრალია, რადგან მდინარე წაართვეს. მეცხრამეტე საუკუნის შუა წლებში ის იტალიელმა ჯოვანი სკუდიერიმ მტკვრის ტოტზე ააგო. ოცდაათიან წლებში ტოტი დააშრეს და გზად აქციეს; მას შემდეგ თაღის ქვეშ მანქანები მიედინება.

    ბაზრობა გაჭირვებამ გააჩინა. როცა საბჭოთა ეკონომიკა დაინგრა, ხელფასი და დანაზოგი გაუფასურდა, პროფესორები და ინჟინრები კი აქ ოჯახის ფაიფურის გასაყიდად გამოვიდნენ. ზოგი დღემდე აქ არის. ნახავთ მედლებს, ფოტოაპარატებს, ხანჯლებს, გრამოფონებს, ყანწებს და ჭაღის იმდენ ბროლს, ოპერის თეატრსაც რომ ეყოფა.

    ეს გალერეაცაა ღია ცის ქვეშ, რომელსაც კურატორი არ ჰყავს. ხიდთან, ბაღში, მხატვრები ტილოებს ფენენ და მყიდველის მოლოდინში ნარდს თამაშობენ. აქ ასობით ბროწეულია და გასულ სამშაბათს დამთავრებული ფიროსმანებიც, მაგრამ აკადემიადამთავრებულებიც ვაჭრობენ და ზოგჯერ რომელიმე ნამუშევარი ადგილზე გაგაშეშებთ. ავტორი, სავარაუდოდ, გვერდით გიდგათ. ჯერ გამოჰკითხეთ, მერე შეევაჭრეთ.
visitorInfo:
  en: Best on dry weekend mornings. Bring cash. Antiques and paintings may need an export permit.
  ru: Лучше приходить в выходной с утра и в сухую погоду, с наличными. На вывоз антиквариата и картин может понадобиться разрешение.
  ka: უმჯობესია მშრალ ამინდში, შაბათ-კვირას მიხვიდეთ, ნაღდი ფულით. ანტიკვარიატისა და ნახატების გატანას შესაძლოა ნებართვა დასჭირდეს.
