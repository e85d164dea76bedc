name:
  en: Mount Elia
  ru: Гора Святого Ильи
  ka: ელიას მთა
sightType: monastery
lat: 41.44179
lng: 46.10885
osmId: node/1182748651
radiusM: 250
illustration: church-4
description:
  en: |-
    A small church clings to the rock here, with stairs climbing to its door and the Shiraki plain stretching away below. It is dedicated to the prophet Elijah, who in Georgian folk belief took over the duties of an older lord of the weather. That mattered in this district, the country's dry wheat land, where people prayed to Elia for rain and against hail. The present building is a modern reconstruction.
  ru: |-
    Маленькая церковь прилепилась к скале, к двери ведут лестницы, а внизу расстилается Ширакская степь. Храм посвящён пророку Илье, который в народных верованиях унаследовал обязанности древнего хозяина погоды. Для этой засушливой житницы Грузии это было важно: Илью просили о дожде и защите от града. Нынешнее здание восстановлено в наше время.
  ka: |-
    პატარა ეკლესია კლდეს მიჰკვრია, კართან კიბე ადის, ქვემოთ კი შირაქის ველია გადაშლილი. ტაძარი ელია წინასწარმეტყველის სახელობისაა, რომელმაც ხალხურ რწმენაში ამინდის ძველი ღვთაების მოვალეობა იტვირთა. ამ გვალვიან, პურის მხარეში ელიას წვიმას და სეტყვისგან დაცვას შესთხოვდნენ. დღევანდელი შენობა ჩვენს დროშია აღდგენილი.
