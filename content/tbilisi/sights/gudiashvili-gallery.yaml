name:
  en: Lado Gudiashvili's House
  ru: Дом Ладо Гудиашвили
  ka: ლადო გუდიაშვილის სახლი
aliases:
  - Lado Gudiashvili Exhibition Hall
sightType: gallery
lat: 41.69758
lng: 44.80021
osmId: node/4328045889
radiusM: 40
illustration: architecture-1
description:
  en: |-
    For decades, this address was the closest thing that Soviet Tbilisi had to a Paris salon. It was the home of Lado Gudiashvili, who hung his big reception room from floor to ceiling with his own pictures and kept the door open to poets, musicians and foreign guests. Boris Pasternak was a friend of the family.

    Gudiashvili knew the real Paris. He was sent there on a scholarship in 1919, sat in the cafes of Montparnasse, met Modigliani, and had a book written about him by a leading French critic while still in his twenties. Success was within reach. But he found that he could not paint without Georgia, and in the mid-1920s he came home for good.

    His style is easy to spot once you have been introduced. Look for almond eyes, boneless, flowing bodies, deer, and tipsy street pedlars. He learned those lines as a young man, copying medieval frescoes in ruined churches, and mixed them with Persian miniature. While the state demanded tractors and steelworkers, he went on painting enchanted women, and in private drew savage little satires of apes in authority. He lived to be eighty-four.
  ru: |-
    Десятилетиями этот дом заменял советскому Тбилиси парижский салон. Здесь жил Ладо Гудиашвили. Большой зал он увешал своими картинами от пола до потолка и держал двери открытыми для поэтов, музыкантов и иностранных гостей. Другом семьи был Борис Пастернак.

    Настоящий Париж Гудиашвили тоже знал. Он уехал туда стипендиатом в 1919 году, сидел в кафе Монпарнаса, познакомился с Модильяни, и ещё до тридцати о нём вышла книга известного французского критика. Успех был рядом. Но писать без Грузии он не мог и в середине двадцатых вернулся насовсем.

    Его манеру легко узнать: миндалевидные глаза, гибкие, текучие тела, лани и подгулявшие кинто. Этим линиям он научился в юности, копируя фрески в разрушенных храмах, и добавил к ним персидскую миниатюру. Государство требовало тракторов и сталеваров, а он писал волшебных красавиц и втайне рисовал злые сатиры, где у власти стоят обезьяны. Прожил он восемьдесят четыре года.
  ka: |-
    ათწლეულების განმავლობაში ეს სახლი საბჭოთა თბილისს პარიზული სალონის მაგივრობას უწევდა. აქ ლადო გუდიაშვილი ცხოვრობდა. დიდი დარბაზი იატაკიდან ჭერამდე საკუთარი სურათებით ჰქონდა სავსე, კარი კი პოეტების, მუსიკოსებისა და უცხოელი სტუმრებისთვის მუდამ ღია იყო. ოჯახის მეგობარი გახლდათ ბორის პასტერნაკი.

    გუდიაშვილი ნამდვილ პარიზსაც იცნობდა. იქ 1919 წელს სტიპენდიით გაემგზავრა, მონპარნასის კაფეებში იჯდა, მოდილიანი გაიცნო და ჯერ ოცდაათისაც არ იყო, როცა ცნობილმა ფრანგმა კრიტიკოსმა წიგნი მიუძღვნა. მაგრამ საქართველოს გარეშე ხატვა ვერ შეძლო და ოციანი წლების შუაში სამუდამოდ დაბრუნდა.

    მისი ხელწერა ადვილი საცნობია: ნუშისებრი თვალები, მოქნილი სხეულები, შვლები და შეზარხოშებული კინტოები. ეს ხაზი ახალგაზრდობაში, ძველი ფრესკების პირების გადაღებისას ისწავლა და სპარსულ მინიატიურას შეუზავა. სახელმწიფო ტრაქტორებსა და მეფოლადეებს ითხოვდა, ის კი ზღაპრულ ქალებს ხატავდა და ჩუმად მწარე სატირას ქმნიდა. ოთხმოცდაოთხი წელი იცოცხლა.
