name:
  en: Anchiskhati Basilica
  ru: Базилика Анчисхати
  ka: ანჩისხატის ბაზილიკა
aliases:
  - Anchiskhati Church
  - Анчисхати
sightType: church
lat: 41.6955
lng: 44.80687
osmId: way/337365208
radiusM: 30
illustration: anchiskhati
photos:
  - file: anchiskhati-1.jpg
    author: კოლხი
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Church_of_Anchiskhati.2.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Church_of_Anchiskhati.2.jpg?width=1600
  - file: anchiskhati-2.jpg
    author: Kober
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Anchiskhati_church,_Tbilisi,_Georgia._November_2022.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Anchiskhati_church,_Tbilisi,_Georgia._November_2022.jpg?width=1600
description:
  en: |-
    Notice that you have to step down to reach this church. The city has been burned and rebuilt so often that the street has risen around it. Anchiskhati is the oldest surviving church in Tbilisi, founded, the chronicles say, in the sixth century by King Dachi, who moved the capital here from Mtskheta.

    You can read its life in the walls. The big blocks of yellowish stone are the early building; the thin bricks above belong to seventeenth-century repairs, as does the bell tower over the gate. The name came in that century too. It means the icon of Ancha, an image of the Saviour in a frame by the medieval goldsmith Beka Opizari, carried here for safety from a cathedral that now lies in Turkey. The icon has since passed to the national art collection.

    If you hear singing, stay. In the late 1980s, young men at this church began reviving the old three-voice Georgian chant from neglected manuscripts. The Anchiskhati Choir went on to tour the world, and helped return that sound to churches across the country.
  ru: |-
    Заметьте: к этому храму приходится спускаться. Город столько раз жгли и отстраивали, что улица поднялась выше его порога. Анчисхати — старейшая из сохранившихся церквей Тбилиси. По летописи, её основал в шестом веке царь Дачи, перенёсший сюда столицу из Мцхеты.

    Биография храма читается по стенам. Крупные желтоватые камни — древняя кладка, тонкий кирпич выше — ремонт семнадцатого века, как и колокольня над воротами. Тогда же появилось название: «Анчийская икона». Образ Спасителя в окладе златокузнеца Беки Опизари привезли сюда из собора в Анче, на территории нынешней Турции. Позже икона перешла в музейное собрание.

    Если услышите пение, задержитесь. В конце восьмидесятых молодые певчие начали возрождать здесь по забытым рукописям старинное трёхголосие. Хор Анчисхати объехал мир и помог вернуть это звучание в храмы всей Грузии.
  ka: |-
    დააკვირდით: ამ ტაძართან კიბით უნდა ჩახვიდეთ. ქალაქი იმდენჯერ დაიწვა და აშენდა, რომ ქუჩის დონემ მის ზღურბლს გადააჭარბა. ანჩისხატი თბილისში შემორჩენილი უძველესი ეკლესიაა. მატიანის თანახმად, ის მეექვსე საუკუნეში ააგო მეფე დაჩიმ, რომელმაც დედაქალაქი მცხეთიდან აქ გადმოიტანა.

    ტაძრის ისტორია კედლებზე იკითხება. მოყვითალო თლილი ქვა ძველი წყობაა, ზემოთ აგური კი მეჩვიდმეტე საუკუნისაა, ისევე როგორც სამრეკლო. სახელიც მაშინ დაერქვა: კლარჯეთიდან, ანჩის ტაძრიდან, აქ ბექა ოპიზრის მოჭედილი მაცხოვრის ხატი გადმოასვენეს. მოგვიანებით ხატი მუზეუმს გადაეცა.

    თუ გალობა შემოგესმათ, შეჩერდით. გასული საუკუნის ოთხმოციანი წლების ბოლოს ახალგაზრდა მგალობლებმა აქ მივიწყებული ხელნაწერებიდან ძველი სამხმიანი გალობის აღდგენა დაიწყეს. ანჩისხატის გუნდმა მსოფლიო მოიარა და ამ ჰანგების ტაძრებში დაბრუნებას დიდად შეუწყო ხელი.
visitorInfo:
  en: 'A working church: cover shoulders and knees; women usually wear a headscarf.'
  ru: 'Храм действующий: закройте плечи и колени, женщинам принято покрывать голову.'
  ka: 'ტაძარი მოქმედია: დაიფარეთ მხრები და მუხლები; ქალები, წესისამებრ, თავსაბურავით შედიან.'
