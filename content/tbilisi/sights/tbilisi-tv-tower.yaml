name:
  en: Tbilisi TV Tower
  ru: Тбилисская телебашня
  ka: თბილისის ტელეანძა
sightType: tower
lat: 41.69571
lng: 44.78504
osmId: relation/15955263
radiusM: 100
illustration: viewpoint-1
description:
  en: |-
    Get lost anywhere in Tbilisi and this mast will set you right: it stands on Mtatsminda, just west of the centre. Built in 1972, it rises about two hundred and seventy-five metres from a summit that is already high above the river. From close up you can see how odd it is, a main shaft propped by two slanting legs, like a surveyor's tripod. It is a working transmitter with no viewing deck, and after dark it glitters like a fairground.
  ru: |-
    Если заблудитесь в Тбилиси, ищите эту мачту: она стоит на Мтацминде, к западу от центра. Построенная в 1972 году, она поднимается примерно на двести семьдесят пять метров над и без того высокой горой. Вблизи видно, как она необычна: ствол подпирают две наклонные ноги, словно у штатива. Смотровой площадки нет, зато ночью башня вся переливается огнями.
  ka: |-
    თბილისში გზა თუ აგებნათ, ეს ანძა მოძებნეთ: ის მთაწმინდაზე, ცენტრის დასავლეთით დგას. 1972 წელს აგებული კოშკი ისედაც მაღალ მთას კიდევ დაახლოებით ორას სამოცდათხუთმეტი მეტრით ასცდენია. ახლოდან ჩანს, რა უჩვეულოა: მთავარ ღერძს შტატივივით ორი დახრილი ფეხი იმაგრებს. გადასახედი არ აქვს, სამაგიეროდ ღამით მთლიანად ციმციმებს.
audioLanguages: []
