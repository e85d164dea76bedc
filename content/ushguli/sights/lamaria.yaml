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

    Ushguli tells a proud story about this place. A prince named Puta Dadeshkeliani tried to make its free people his subjects. They invited him to a feast here, aimed a gun at him from hiding, and tied a cord to the trigger. Then everyone pulled together, so that no single family would bear the blood feud.
  ru: |-
    За этим холмом домов больше нет, только пастбища, лёд и стена Шхары. Это высочайшая гора Грузии, около пяти тысяч двухсот метров, и из её ледника рождается Ингури. На таком фоне стоят низкая церковь, ограда и одна башня.

    Ламарией сваны зовут Деву Марию. Так же звали их древнюю богиню очага, зерна и материнства, и женские молитвы никогда строго их не различали. Храм построен в девятом или десятом веке. Дайте глазам привыкнуть, и из двух слоёв росписи проступят лица.

    Об этом месте рассказывают гордое предание. Князь Пута Дадешкелиани хотел подчинить вольных ушгульцев. Его позвали сюда на пир, навели из укрытия ружьё и привязали к курку верёвку. Потянули все вместе, чтобы кровная месть не легла на одну семью.
  ka: |-
    ამ ბორცვის იქით სახლები აღარ არის, მხოლოდ საძოვარი, ყინული და შხარის კედელია. ეს საქართველოს უმაღლესი მთაა, დაახლოებით ხუთი ათას ორასი მეტრი, და ენგური მისი მყინვარიდან იბადება. ამ ფონზე დაბალი ეკლესია, გალავანი და ერთი კოშკი დგას.

    ლამარიას სვანები ღვთისმშობელს უწოდებენ. ასევე ერქვა კერიის, მარცვლეულისა და დედობის ძველ ქალღმერთს და ქალთა ლოცვაში ისინი მკვეთრად არასოდეს გამიჯნულა. ტაძარი მეცხრე ან მეათე საუკუნისაა. თვალი სიბნელეს შეაჩვიეთ და მხატვრობის ორი ფენიდან სახეები გამოჩნდება.

    ამ ადგილზე ამაყ გადმოცემას ჰყვებიან. თავადმა ფუთა დადეშქელიანმა თავისუფალი უშგულელების დამორჩილება მოინდომა. ის აქ ნადიმზე მოიწვიეს, საფარიდან თოფი დაუმიზნეს და სასხლეტს თოკი გამოაბეს. ყველამ ერთად გამოსწია, რომ სისხლი ერთ ოჯახს არ დასდებოდა.
visitorInfo:
  en: A working monastery. Dress modestly and ask before taking photographs inside.
  ru: Действующий монастырь. Оденьтесь скромно и спросите разрешения на съёмку.
  ka: მოქმედი მონასტერია. მოკრძალებულად ჩაიცვით და შიგნით გადაღებამდე ნებართვა ითხოვეთ.
