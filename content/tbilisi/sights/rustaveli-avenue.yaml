name:
  en: Rustaveli Avenue
  ru: Проспект Руставели
  ka: რუსთაველის გამზირი
aliases:
  - Golovin Avenue
  - Головинский проспект
sightType: street
lat: 41.70055
lng: 44.796
osmId: way/26344546
radiusM: 80
illustration: street-2
photos:
  - file: rustaveli-avenue-1.jpg
    author: Kober
    licence: Public domain
    sourceUrl: https://commons.wikimedia.org/wiki/File:Rustaveli_Avenue,_Tbilisi_(B).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rustaveli_Avenue,_Tbilisi_(B).jpg?width=1600
  - file: rustaveli-avenue-2.jpg
    author: Vyacheslav Argenberg
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi,_Rustaveli_Avenue,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi,_Rustaveli_Avenue,_Georgia.jpg?width=1600
description:
  en: |-
    A kilometre and a half of plane trees, theatres and ministries, this avenue was laid out in the nineteenth century along the old road north, and first named after General Golovin. It taught Tbilisi to promenade: officers, princes and schoolgirls paraded here every evening to see and be seen. The buildings run from Moorish fantasy to Stalinist grandeur. Keep an eye at knee and elbow height, too, for the small bronze figures that perch along the pavement.
  ru: |-
    Этот проспект — полтора километра платанов, театров и казённых зданий. Его проложили в девятнадцатом веке по старой дороге на север и назвали в честь генерала Головина. Проспект научил Тбилиси гулять: каждый вечер сюда выходили офицеры, князья и гимназистки. Архитектура здесь — от мавританских фантазий до сталинского ампира. Поглядывайте и пониже: вдоль тротуара расставлены маленькие бронзовые фигурки.
  ka: |-
    ჭადრების, თეატრებისა და უწყებების კილომეტრ-ნახევრიანი გამზირი მეცხრამეტე საუკუნეში ჩრდილოეთისკენ მიმავალ ძველ გზაზე გაიყვანეს და გენერალ გოლოვინის სახელი უწოდეს. მან თბილისს სეირნობა ასწავლა: საღამოობით აქ ოფიცრები, თავადები და გიმნაზიელები გამოდიოდნენ. არქიტექტურა მავრიტანული ფანტაზიიდან სტალინურ ამპირამდე იცვლება. ქვემოთაც იყურეთ: ტროტუარის გასწვრივ ბრინჯაოს პატარა ფიგურებია ჩამომსხდარი.
