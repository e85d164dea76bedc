name:
  en: Gabriadze Clock Tower
  ru: Башня Габриадзе
  ka: გაბრიაძის საათის კოშკი
aliases:
  - Leaning Tower of Tbilisi
  - Rezo Gabriadze Marionette Theatre
  - Театр марионеток Резо Габриадзе
sightType: tower
lat: 41.69581
lng: 44.80651
osmId: way/1062718406
radiusM: 30
illustration: gabriadze-clock-tower
photos:
  - file: gabriadze-clock-tower-1.jpg
    author: Benreis
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Rezo_Gabriadze_Marionette_Theater_Clock_Tower_(1).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rezo_Gabriadze_Marionette_Theater_Clock_Tower_(1).jpg?width=1600
  - file: gabriadze-clock-tower-2.jpg
    author: Andrew Milligan sumo
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:The_Clock_Tower,_Tbilisi,_Georgia_(48808607966).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/The_Clock_Tower,_Tbilisi,_Georgia_(48808607966).jpg?width=1600
description:
  en: |-
    It looks as if it has been falling over for three hundred years, with only a steel beam to stop it. In fact this tower went up in 2010, and every tilt is deliberate. Its maker was Rezo Gabriadze: painter, sculptor, and screenwriter of some of the best-loved Soviet comedies. Tired of seeing his scripts pass through other people's hands, he opened the marionette theatre next door in 1981, where he could write the play, build the actors and direct them too.

    Come close and study the tiles. Gabriadze designed and painted hundreds of them himself, and pieced the walls together with material from old houses. Now look up to the little balcony. On the hour, an angel comes out and strikes the bell with a hammer. Twice a day a window opens on a miniature play called The Circle of Life: a boy meets a girl, they marry, a child is born, there is a funeral, and it all begins again.

    Patched, propped up and in excellent spirits, the tower is as good a portrait of Tbilisi as anyone has made.
  ru: |-
    Кажется, что эта башня падает уже лет триста и держится на одной стальной балке. На самом деле её построили в 2010 году, и каждый перекос здесь задуман. Автор — Резо Габриадзе, художник, скульптор и сценарист «Мимино» и «Кин-дза-дза!». Устав отдавать свои сценарии в чужие руки, в 1981 году он открыл по соседству театр марионеток, где сам писал пьесы, мастерил актёров и ставил спектакли.

    Подойдите поближе к изразцам: сотни плиток Габриадзе расписал собственноручно. Теперь взгляните на балкончик. Каждый час туда выходит ангел и бьёт молоточком в колокол. А дважды в день здесь показывают крошечный спектакль «Круг жизни»: встреча, свадьба, рождение ребёнка, похороны — и всё сначала.

    Залатанная, подпёртая и неунывающая, башня вышла точным портретом самого Тбилиси.
  ka: |-
    თითქოს ეს კოშკი სამასი წელია იქცევა და მხოლოდ ფოლადის ძელი იმაგრებს. სინამდვილეში ის 2010 წელს აშენდა და ყოველი სიმრუდე განზრახაა ჩაფიქრებული. მისი ავტორია რეზო გაბრიაძე — მხატვარი, მოქანდაკე, „მიმინოსა“ და „შერეკილების“ სცენარისტი. 1981 წელს მან აქვე მარიონეტების თეატრი გახსნა, სადაც პიესასაც თავად წერდა, თოჯინებსაც ქმნიდა და სპექტაკლსაც დგამდა.

    ახლოდან დააკვირდით ფილებს: ასობით მათგანი გაბრიაძემ საკუთარი ხელით მოხატა. ახლა პატარა აივანს ახედეთ. ყოველ საათში იქ ანგელოზი გამოდის და ზარს ჩაქუჩს ჰკრავს. დღეში ორჯერ კი პაწაწინა წარმოდგენა იმართება, „სიცოცხლის წრე“: შეხვედრა, ქორწილი, შვილის დაბადება, დაკრძალვა — და ყველაფერი თავიდან იწყება.

    დაკერებული, ბიჯგშეყენებული და მაინც მხიარული კოშკი თავად თბილისის პორტრეტს ჰგავს.
