name:
  en: Sataplia Nature Reserve
  ru: Заповедник Сатаплиа
  ka: სათაფლიის ნაკრძალი
aliases:
  - Dinosaur footprints
  - Следы динозавров
sightType: nature
lat: 42.31172
lng: 42.67505
osmId: node/803245795
radiusM: 350
illustration: nature-3
description:
  en: |-
    Dinosaurs once crossed a muddy shore here, and the mud turned to stone with their three-toed prints still in it. A Kutaisi teacher and naturalist, Petre Chabukiani, recognised them in the 1930s and got the hill protected. A path leads from the tracks through Colchic forest to a cave with a huge heart-shaped stalagmite, and to a glass platform above the plain. Sataplia means the place of honey, after the wild bees that nested in its cliffs.
  ru: |-
    Когда-то динозавры прошли здесь по илистому берегу, и ил окаменел вместе с трёхпалыми следами. В тридцатые годы их распознал кутаисский учитель Петре Чабукиани и добился создания заповедника. Тропа ведёт через колхидский лес к пещере со сталагмитом-сердцем и к стеклянной площадке над равниной. Сатаплиа значит «медовое место»: в скалах гнездились дикие пчёлы.
  ka: |-
    ოდესღაც აქ დინოზავრებმა შლამიან ნაპირზე გაიარეს და შლამი სამთითა ნაკვალევთან ერთად გაქვავდა. ოცდაათიან წლებში კვალი ქუთაისელმა მასწავლებელმა პეტრე ჭაბუკიანმა ამოიცნო და ნაკრძალის შექმნას მიაღწია. ბილიკი კოლხური ტყით მღვიმემდე მიდის, სადაც გულის ფორმის სტალაგმიტია, შემდეგ კი მინის გადასახედამდე. სახელი მთას კლდეებში დაბუდებული გარეული ფუტკრის გამო შეერქვა.
