name:
  en: Old City Wall
  ru: Старая городская стена
  ka: ძველი ქალაქის გალავანი
sightType: fortress
lat: 41.69543
lng: 44.8025
osmId: way/184765813
radiusM: 70
illustration: tower-3
description:
  en: |-
    Look down beside the pavement, and you are looking at the edge of medieval Tbilisi. These towers and stretches of wall, made of river stones and flat brick, came to light during roadworks on Pushkin Street in 2012. The street itself follows the ravine that served as a moat. Farther downhill, along Baratashvili Street, the wall still stands to a good height. Once it was no longer needed for defence, practical citizens built their houses and balconies right on top of it.
  ru: |-
    Посмотрите вниз с тротуара: перед вами край средневекового Тбилиси. Башни и прясла из речного камня и плоского кирпича открылись в 2012 году при ремонте улицы Пушкина. Сама улица идёт по оврагу, служившему рвом. Ниже, на улице Бараташвили, стена сохранилась на приличную высоту: когда обороняться стало не от кого, практичные горожане поставили дома с балконами прямо на неё.
  ka: |-
    ტროტუარიდან ქვემოთ ჩაიხედეთ: ეს შუა საუკუნეების თბილისის კიდეა. რიყის ქვითა და ბრტყელი აგურით ნაგები კოშკები და კედლები 2012 წელს, პუშკინის ქუჩის შეკეთებისას გამოჩნდა. თავად ქუჩა ხევს მიუყვება, რომელიც თხრილის მაგივრობას სწევდა. ქვემოთ, ბარათაშვილის ქუჩაზე, გალავანი საკმაო სიმაღლეზეა შემორჩენილი: როცა თავდაცვა აღარ სჭირდებოდათ, მოქალაქეებმა აივნიანი სახლები ზედ დააშენეს.
