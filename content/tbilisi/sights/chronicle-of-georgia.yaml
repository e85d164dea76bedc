name:
  en: Chronicle of Georgia
  ru: Летопись Грузии
  ka: საქართველოს მატიანე
aliases:
  - History Memorial of Georgia
  - Georgian Stonehenge
  - Хроники Грузии
sightType: monument
lat: 41.77067
lng: 44.8104
osmId: way/707446533
radiusM: 130
illustration: chronicle-of-georgia
photos:
  - file: chronicle-of-georgia-1.jpg
    author: 'MSO (Tagzania user ID: 3984)'
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Georgiaren_Kronikak_(Tbilisi)_-_The_Chronicle_of_Georgia_-_Tagzania_-_1775459623095.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Georgiaren_Kronikak_(Tbilisi)_-_The_Chronicle_of_Georgia_-_Tagzania_-_1775459623095.jpg?width=1600
description:
  en: |-
    Sixteen dark pillars, each about thirty metres high, stand on a windy hill like the ruins of a civilisation of giants. Zurab Tsereteli began the monument in 1985, and it has never quite been finished. Read it in layers: scenes from the life of Christ at the bottom, and kings, queens and writers above. Then walk through to the far side. Below lies the reservoir that locals grandly call the Tbilisi Sea, and behind you, rank upon rank of Soviet housing.
  ru: |-
    Шестнадцать тёмных столпов высотой около тридцати метров стоят на ветреном холме, как руины цивилизации великанов. Зураб Церетели начал монумент в 1985 году, и он так и не вполне закончен. Читайте по ярусам: внизу евангельские сцены, выше цари, царицы и писатели. Потом пройдите насквозь: с одной стороны откроется водохранилище, гордо именуемое Тбилисским морем, с другой — ряды советских многоэтажек.
  ka: |-
    თექვსმეტი მუქი, დაახლოებით ოცდაათმეტრიანი სვეტი ქარიან გორაზე გოლიათთა ცივილიზაციის ნანგრევებივით დგას. ზურაბ წერეთელმა მონუმენტი 1985 წელს დაიწყო და ის ბოლომდე არც დასრულებულა. იარუსებად წაიკითხეთ: ქვემოთ სახარების სცენებია, ზემოთ — მეფეები და მწერლები. მერე სვეტებს შორის გაიარეთ: ერთ მხარეს თბილისის ზღვა გადაიშლება, მეორე მხარეს — საბჭოთა კორპუსების რიგები.
visitorInfo:
  en: Far from the centre; a taxi is simplest. There is a long flight of steps.
  ru: Далеко от центра, проще всего на такси. К монументу ведёт длинная лестница.
  ka: ცენტრიდან შორსაა, ყველაზე მარტივია ტაქსით მისვლა. მონუმენტამდე გრძელი კიბე ადის.
