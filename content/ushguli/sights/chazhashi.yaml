name:
  en: Chazhashi
  ru: Чажаши
  ka: ჩაჟაში
aliases:
  - Queen Tamar's Tower
  - Башня царицы Тамары
sightType: tower
lat: 42.91464
lng: 43.0098
osmId: way/598745283
radiusM: 60
illustration: chazhashi
photos:
  - file: ushguli-1.jpg
    author: Florian Pinel
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ushguli_Svaneti_Georgia.JPG
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ushguli_Svaneti_Georgia.JPG?width=1600
description:
  en: |-
    When UNESCO added Upper Svaneti to the World Heritage List in 1996, it was this one village that it named. Chazhashi preserves some two hundred medieval structures, towers, fortified houses, barns and churches, on the tongue of land where two rivers meet. Nowhere else can you see so completely what a Svan settlement was.

    Look at the stone. It is dark slate, split from the hillside and stacked in thin layers, and larger sheets of it cover the roofs. Besides the slim towers you will notice broader, blockier buildings. Those are tower houses, with animals, family and fighting platform stacked under one roof, a type especially common in Ushguli.

    The group on the rocky knoll is called Queen Tamar's winter residence. No document shows that she ever came here, but Svans speak of her almost as a living relative. Her grave has never been found, and one legend says that she was carried secretly to Ushguli, to the only people who could be trusted not to tell.
  ru: |-
    Когда в 1996 году ЮНЕСКО включила Верхнюю Сванетию в список всемирного наследия, речь шла именно об этом селе. На мысу у слияния двух рек сохранилось около двухсот средневековых построек: башни, укреплённые дома, сараи и церкви. Нигде больше сванское селение не видно так полно.

    Посмотрите на камень. Это тёмный сланец, уложенный тонкими слоями; большими плитами крыты и крыши. Кроме стройных башен, вы заметите широкие, приземистые. Это дома-крепости, где скот, семья и боевая площадка помещались под одной кровлей.

    Постройки на скалистом холме зовут зимней резиденцией царицы Тамары. Документов о её приезде нет, но сваны говорят о ней почти как о родственнице. Её могила не найдена, и, по одной легенде, царицу тайно привезли в Ушгули, к единственным людям, умевшим молчать.
  ka: |-
    როცა 1996 წელს იუნესკომ ზემო სვანეთი მსოფლიო მემკვიდრეობის სიაში შეიტანა, სწორედ ეს სოფელი დაასახელა. ორი მდინარის შესაყართან შუა საუკუნეების ორასამდე ნაგებობაა შემონახული: კოშკები, გამაგრებული სახლები, ბეღლები და ეკლესიები. სვანური დასახლება ასე სრულად სხვაგან არსად ჩანს.

    ქვას დააკვირდით. ეს მუქი ფიქალია, თხელ შრეებად დაწყობილი; სახურავებიც მისი ფილებითაა დაფარული. ტანწერწეტა კოშკების გვერდით განიერ შენობებსაც შენიშნავთ. ესენი ციხე-სახლებია, სადაც საქონელი, ოჯახი და საბრძოლო სართული ერთ ჭერქვეშ იყო.

    კლდოვან ბორცვზე მდგარ ნაგებობებს თამარ მეფის ზამთრის რეზიდენციას უწოდებენ. მისი აქ ყოფნის საბუთი არ არსებობს, მაგრამ სვანები მასზე ახლობელივით ლაპარაკობენ. თამარის საფლავი ნაპოვნი არ არის და, ერთი ლეგენდით, ის ფარულად უშგულში ამოასვენეს, იმ ხალხთან, ვინც საიდუმლოს არ გასცემდა.
