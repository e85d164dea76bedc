name:
  en: White Bridge
  ru: Белый мост
  ka: თეთრი ხიდი
aliases:
  - Tetri Khidi
  - Picasso Boy
  - Мальчик со шляпами
sightType: bridge
lat: 42.26875
lng: 42.70038
osmId: way/100742596
radiusM: 55
illustration: white-bridge
photos:
  - file: white-bridge-1.jpg
    author: Kober
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kutaisi_White_Bridge_(August_2011).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kutaisi_White_Bridge_(August_2011).jpg?width=1600
description:
  en: |-
    Lean on the rail and look down at the riverbed. Those smooth, pale slabs are the white stones of the Rioni, and anyone raised in Kutaisi will become sentimental about them if given the chance. The water has come from the glaciers of the high Caucasus. The Greeks knew this river as the Phasis and thought of it as the edge of the navigable world; it was up the Phasis that Jason rowed. A bird they found on its banks still carries the name in English: the pheasant.

    The bridge dates from the nineteenth century and has been rebuilt since. Now find the bronze boy perched on the parapet with a hat in each hand. He comes from An Unusual Exhibition, a much-loved film comedy of 1968, written by Rezo Gabriadze, who grew up in this town. The boy has just snatched the hats from two respectable gentlemen and is about to escape by jumping into the river.

    Other cities put generals on their bridges. Kutaisi, which prizes a good joke above almost anything, chose a child getting away with it.
  ru: |-
    Облокотитесь на перила и посмотрите на русло. Гладкие светлые плиты внизу и есть белые камни Риони, о которых любой кутаисец говорит с нежностью. Вода пришла с ледников Большого Кавказа. Греки называли эту реку Фасисом и считали краем судоходного мира; по ней поднимался Ясон. А птица, которую они нашли на её берегах, до сих пор носит её имя: фазан.

    Мост появился в девятнадцатом веке и с тех пор перестраивался. Найдите на перилах бронзового мальчика с двумя шляпами. Он из комедии 1968 года «Необыкновенная выставка», сценарий которой написал выросший здесь Резо Габриадзе. Мальчишка только что сорвал шляпы с двух почтенных господ и сейчас прыгнет в реку.

    Другие города ставят на мостах полководцев. Кутаиси, где хорошую шутку ценят превыше всего, выбрал озорника, которому всё сошло с рук.
  ka: |-
    მოაჯირს დაეყრდენით და კალაპოტს ჩახედეთ. ეს გლუვი ლოდები რიონის თეთრი ქვებია, რომლებზეც ყველა ქუთაისელი განსაკუთრებული სითბოთი ლაპარაკობს. წყალი კავკასიონის მყინვარებიდან მოდის. ბერძნები ამ მდინარეს ფაზისს უწოდებდნენ და ნაოსნობის უკიდურეს საზღვრად მიაჩნდათ; სწორედ მას ამოუყვა იასონი. ხოხობი კი, რომელიც მის ნაპირებზე ნახეს, ბევრ ევროპულ ენაში დღემდე ფაზისის სახელს ატარებს.

    ხიდი მეცხრამეტე საუკუნეში აიგო და მოგვიანებით გადაკეთდა. მოაჯირზე ბრინჯაოს ბიჭი მოძებნეთ, ხელში ორი ქუდით. ის 1968 წლის ფილმიდანაა, „არაჩვეულებრივი გამოფენიდან“, რომლის სცენარიც აქ გაზრდილმა რეზო გაბრიაძემ დაწერა. ბიჭმა ეს-ესაა ორ პატივცემულ ბატონს ქუდები მოსტაცა და ახლა მდინარეში გადახტება.

    სხვა ქალაქები ხიდებზე სარდლებს დგამენ. ქუთაისმა კი, სადაც კარგ ხუმრობას ყველაფერზე მეტად აფასებენ, ონავარი აირჩია, რომელსაც ყველაფერი შერჩა.
