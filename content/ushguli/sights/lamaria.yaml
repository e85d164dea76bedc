name:
  en: Lamaria Church
  ru: Церковь Ламария
  ka: ლამარია
sightType: church
lat: 42.91864
lng: 43.01993
osmId: node/5715849621
radiusM: 80
illustration: lamaria
photos:
  - file: lamaria-1.jpg
    author: Jaba1977; improvements by Giorgi Balakhadze
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Lamaria_of_Ushguli_(edited).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Lamaria_of_Ushguli_(edited).jpg?width=1600
  - file: lamaria-2.jpg
    author: D.Rovchak
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Virgin_Mary_Church_%22Lamaria%22,_view_of_Shkhara_mountain.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Virgin_Mary_Church_%22Lamaria%22,_view_of_Shkhara_mountain.jpg?width=1600
description:
  en: |-
    Beyond this hill there are no more houses, only pasture, ice and the wall of Shkhara. At about five thousand two hundred metres, it is the highest mountain in Georgia, and the Enguri is born from its glacier. Against that background stand a low church, a ring of wall and a single tower.

    Lamaria is what Svans call the Virgin Mary. It is also the name of their old goddess of the hearth, grain and childbirth, and women's prayers here have never drawn a sharp line between the two. The church dates from the ninth or tenth century. Let your eyes adjust inside, and faces emerge from two layers of medieval painting.

    Look for a large stone seat in the yard. A legend ties it to Puta Dadeshkeliani, a prince from Becho who already ruled most of Svaneti and would not rest until he had Ushguli too. The villagers had never had a master and did not want one. It was on this seat, they say, that he was killed.
  ru: |-
    За этим холмом домов больше нет, только пастбища, лёд и стена Шхары. Это высочайшая гора Грузии, около пяти тысяч двухсот метров, и из её ледника рождается Ингури. На таком фоне стоят низкая церковь, ограда и одна башня.

    Ламарией сваны зовут Деву Марию. Так же звали их древнюю богиню очага, зерна и материнства, и женские молитвы никогда строго их не различали. Храм построен в девятом или десятом веке. Дайте глазам привыкнуть, и из двух слоёв росписи проступят лица.

    Найдите во дворе большое каменное сиденье. Легенда связывает его с князем Путой Дадешкелиани из Бечо, который подчинил почти всю Сванетию и захотел получить ещё и Ушгули. Вольные ушгульцы господина над собой не потерпели. Говорят, на этом самом камне его и убили.
  ka: |-
    ამ ბორცვის იქით სახლები აღარ არის, მხოლოდ საძოვარი, ყინული და შხარის კედელია. ეს საქართველოს უმაღლესი მთაა, დაახლოებით ხუთი ათას ორასი მეტრი, და ენგური მისი მყინვარიდან იბადება. ამ ფონზე დაბალი ეკლესია, გალავანი და ერთი კოშკი დგას.

    ლამარიას სვანები ღვთისმშობელს უწოდებენ. ასევე ერქვა კერიის, მარცვლეულისა და დედობის ძველ ქალღმერთს და ქალთა ლოცვაში ისინი მკვეთრად არასოდეს გამიჯნულა. ტაძარი მეცხრე ან მეათე საუკუნისაა. თვალი სიბნელეს შეაჩვიეთ და მხატვრობის ორი ფენიდან სახეები გამოჩნდება.

    ეზოში მოზრდილი ქვის სავარძელი მოძებნეთ. ლეგენდა მას ბეჩოელ თავადს, ფუთა დადეშქელიანს უკავშირებს, რომელმაც სვანეთის დიდი ნაწილი დაიპყრო და უშგულზეც გამოილაშქრა. თავისუფალმა უშგულელებმა ბატონი არ ინდომეს. ამბობენ, თავადს სიცოცხლე სწორედ ამ ქვაზე მოუსწრაფეს.
visitorInfo:
  en: A working monastery. Dress modestly and ask before taking photographs inside.
  ru: Действующий монастырь. Оденьтесь скромно и спросите разрешения на съёмку.
  ka: მოქმედი მონასტერია. მოკრძალებულად ჩაიცვით და შიგნით გადაღებამდე ნებართვა ითხოვეთ.
