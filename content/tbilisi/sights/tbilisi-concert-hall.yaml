name:
  en: Tbilisi Concert Hall
  ru: Тбилисская филармония
  ka: თბილისის ფილარმონია
aliases:
  - Philharmonic
  - Muse statue
sightType: theatre
lat: 41.70763
lng: 44.78534
osmId: relation/18129586
radiusM: 90
illustration: architecture-3
description:
  en: |-
    Everyone calls this glass drum the Philharmonia, and everyone has at some time arranged to meet in front of it. Ivane Chkhenkeli's hall opened in 1971, and at night its lit foyers turn the audience into a show for the street. The tall bronze woman outside is the Muse, by Merab Berdzenishvili. If the posters announce the Sukhishvili national ballet, get a ticket: the men dance on the knuckles of their toes, and real sparks fly from the swords.
  ru: |-
    Этот стеклянный барабан все зовут Филармонией, и каждый хоть раз назначал возле него встречу. Зал по проекту Иванэ Чхенкели открылся в 1971 году; вечером освещённые фойе превращают публику в спектакль для улицы. Бронзовая женщина перед входом — «Муза» Мераба Бердзенишвили. Если на афише ансамбль Сухишвили, берите билет: мужчины танцуют на пальцах, а от клинков летят настоящие искры.
  ka: |-
    მინის ამ ცილინდრს ყველა ფილარმონიას ეძახის და მის წინ ერთხელ მაინც ყველას დაუთქვამს შეხვედრა. ივანე ჩხენკელის დაპროექტებული დარბაზი 1971 წელს გაიხსნა; საღამოს განათებული ფოიე მაყურებელს ქუჩის სანახაობად აქცევს. შესასვლელთან მერაბ ბერძენიშვილის ბრინჯაოს „მუზა“ დგას. თუ აფიშაზე სუხიშვილებია, ბილეთი აიღეთ: ვაჟები ცერებზე ცეკვავენ და ხმლებს ნამდვილი ნაპერწკლები სცვივა.
