name:
  en: Three Hundred Aragvians Memorial
  ru: Памятник трёмстам арагвинцам
  ka: სამასი არაგველის მემორიალი
sightType: monument
lat: 41.68657
lng: 44.82047
osmId: node/3747603019
radiusM: 70
illustration: artwork-1
description:
  en: |-
    In September 1795 the Persian ruler Agha Mohammad Khan reached Tbilisi with an army several times the size of Georgia's. Promised Russian help never came. Three hundred highlanders from the Aragvi valley, tradition says, swore not to leave the field alive, and nearly all kept their word, covering the escape of the aged King Erekle. The city was burned to the ground. This tall stone stele stands near the scene of the last fighting, and the Georgian Church counts the men as martyrs.
  ru: |-
    В сентябре 1795 года Ага-Мохаммед-хан подошёл к Тбилиси с войском в несколько раз больше грузинского. Обещанная русская помощь не пришла. По преданию, триста горцев из Арагвского ущелья поклялись не уходить с поля живыми и почти все сдержали слово, прикрыв отход старого царя Ираклия. Город сожгли дотла. Стела стоит недалеко от места последних боёв, а церковь чтит арагвинцев как мучеников.
  ka: |-
    1795 წლის სექტემბერში აღა-მაჰმად-ხანი თბილისს ქართულზე რამდენჯერმე დიდი ლაშქრით მოადგა. დაპირებული რუსული დახმარება არ მოვიდა. გადმოცემით, სამასმა არაგველმა დაიფიცა, რომ ბრძოლის ველს ცოცხალი არ დატოვებდა; თითქმის ყველამ შეასრულა სიტყვა და მოხუცი ერეკლე მეფე გადაარჩინა. ქალაქი გადაწვეს. სტელა უკანასკნელი ბრძოლების ადგილის მახლობლად დგას, ეკლესიამ კი არაგველები წმინდანებად შერაცხა.
