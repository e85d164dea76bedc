name:
  en: Aghmashenebeli Avenue
  ru: Проспект Агмашенебели
  ka: აღმაშენებლის გამზირი
aliases:
  - New Tiflis
  - Agmashenebeli
  - Plekhanov
  - Плеханова
sightType: street
lat: 41.70474
lng: 44.80146
osmId: way/444738659
radiusM: 70
illustration: street-2
photos:
  - file: aghmashenebeli-avenue-1.jpg
    author: Francisco Anzola
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Aghmashenebeli_Avenue,_Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Aghmashenebeli_Avenue,_Tbilisi.jpg?width=1600
description:
  en: |-
    Lift your eyes above the cafe umbrellas and the waiters waving menus. The upper floors here are a catalogue of what money could buy around 1900: plaster maidens, iron balconies like lace, the whiplash curves of Art Nouveau. This was Mikhailovsky Street, the smart address of the left bank. The Soviets renamed it after the Marxist Plekhanov, and older residents still proudly call themselves Plekhanovites. Officially it now honours King David the Builder.

    The best things are behind the doors. At number thirty-six, the merchant Erast Chavchanidze had his entrance hall painted with landscapes and scenes from Rustaveli's epic. After the revolution he was left with one room in his own house, but he managed to stop anyone from painting over the stairs. If a door stands open, look in quietly; people live here.

    This stretch was restored and closed to traffic in 2016, under the name New Tiflis. Some say that the street was saved, and others that it was turned into a stage set. Glance through any archway at the washing lines and sagging galleries, and you can compare before and after.
  ru: |-
    Поднимите глаза выше зонтиков и официантов с меню. Верхние этажи здесь — каталог того, что можно было купить за деньги около 1900 года: гипсовые девы, кружевные балконы, изгибы модерна. Это была Михайловская улица, лучший адрес левого берега. Советская власть дала ей имя Плеханова, и старожилы до сих пор гордо зовут себя плехановцами. Теперь проспект носит имя Давида Строителя.

    Самое интересное — за дверями. В доме тридцать шесть купец Эраст Чавчанидзе велел расписать парадную пейзажами и сценами из поэмы Руставели. После революции ему оставили одну комнату в собственном доме, но закрасить лестницу он не дал. Если дверь открыта, загляните тихо: здесь живут.

    Этот отрезок отреставрировали и сделали пешеходным в 2016 году, назвав Новым Тифлисом. Одни говорят, что улицу спасли, другие — что превратили в декорацию. Загляните в любую арку, где сохнет бельё, и сравните «до» и «после».
  ka: |-
    კაფეების ქოლგებს თვალი მოსწყვიტეთ და მაღლა აიხედეთ. ზედა სართულებზე ჩანს, რით იწონებდნენ თავს მდიდრები 1900 წლისთვის: თაბაშირის ქალწულები, მაქმანივით ნაჭედი აივნები, მოდერნის ხვეულები. ეს მიხეილის ქუჩა იყო, მარცხენა ნაპირის საუკეთესო მისამართი. საბჭოთა დროს პლეხანოვის სახელი დაარქვეს და ძველი მცხოვრებლები თავს დღემდე ამაყად პლეხანოველებს უწოდებენ. ახლა გამზირი დავით აღმაშენებლის სახელს ატარებს.

    ყველაზე საინტერესო კარს მიღმაა. ოცდათექვსმეტ ნომერში ვაჭარმა ერასტი ჭავჭანიძემ სადარბაზო პეიზაჟებითა და „ვეფხისტყაოსნის“ სცენებით მოახატვინა. გასაბჭოების შემდეგ საკუთარ სახლში ერთი ოთახი დაუტოვეს, მაგრამ მხატვრობის გადაღებვა არავის დაანება. თუ კარი ღიაა, ჩუმად შეიხედეთ: აქ ხალხი ცხოვრობს.

    ეს მონაკვეთი 2016 წელს განაახლეს, საფეხმავლოდ აქციეს და „ახალი ტფილისი“ უწოდეს. ზოგი ამბობს, ქუჩა გადაარჩინესო, ზოგი — დეკორაციად აქციესო. ნებისმიერ თაღში შეიხედეთ, სადაც სარეცხი ფენია, და თავად შეადარეთ.
