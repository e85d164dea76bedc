name:
  en: Sighnaghi Museum
  ru: Сигнахский музей
  ka: სიღნაღის მუზეუმი
aliases:
  - Pirosmani
  - Пиросмани
sightType: museum
lat: 41.6191
lng: 45.9229
isCoordinateVerified: false
radiusM: 130
illustration: museum-1
description:
  en: |-
    Few towns this small can show a room of paintings by their country's best-loved artist. Niko Pirosmani was born around 1862 in Mirzaani, a village a short drive away. Orphaned early, he worked as a servant, a railway brakeman and a dairy seller before drifting through the taverns of Tbilisi, painting signs and pictures for food and drink.

    If you go in, look closely at the blacks. He often painted on dark oilcloth and simply left it bare, so that the figures seem to step out of the night. His feasts and grape harvests are the Kakheti of his childhood.

    A legend says that he once sold all he had to fill a street with flowers for a French actress, a story that became the song A Million Scarlet Roses. The truth is sadder: he died in poverty in 1918, and his grave is unknown. The museum's other halls hold the archaeology of this region, from bronze weapons to ancient jewellery.
  ru: |-
    Редкий городок может показать целый зал самого любимого художника страны. Нико Пиросмани родился около 1862 года неподалёку, в селе Мирзаани. Рано осиротев, он был слугой, тормозным кондуктором, торговал молоком, а потом скитался по тбилисским духанам и писал вывески и картины за еду и вино.

    Если зайдёте, присмотритесь к чёрному цвету. Художник часто писал на тёмной клеёнке и оставлял её нетронутой, поэтому фигуры словно выходят из ночи. Его застолья и сборы винограда родом из кахетинского детства.

    По легенде, он продал всё, чтобы усыпать улицу цветами для французской актрисы; отсюда песня «Миллион алых роз». Правда печальнее: он умер в нищете в 1918 году, и могила его неизвестна. В других залах собрана археология края, от бронзового оружия до древних украшений.
  ka: |-
    იშვიათად თუ აქვს ასეთ პატარა ქალაქს ქვეყნის უსაყვარლესი მხატვრის მთელი დარბაზი. ნიკო ფიროსმანი დაახლოებით 1862 წელს აქვე, მირზაანში დაიბადა. ადრე დაობლდა, იყო მსახური, რკინიგზის მემუხრუჭე, რძის ნაწარმით ვაჭრობდა, მერე კი თბილისის დუქნებში აბრებსა და სურათებს საჭმელ-სასმლის ფასად ხატავდა.

    თუ შეხვალთ, შავ ფერს დააკვირდით. ის ხშირად შავ მუშამბაზე ხატავდა და ფონს ხელუხლებელს ტოვებდა, ამიტომ ფიგურები თითქოს ღამიდან გამოდიან. მისი ქეიფები და რთველი ბავშვობის კახეთია.

    ლეგენდის თანახმად, მან ყველაფერი გაყიდა, რომ ფრანგი მსახიობისთვის ქუჩა ყვავილებით მოეფინა; აქედან გაჩნდა სიმღერა მილიონ ალისფერ ვარდზე. სიმართლე უფრო სევდიანია: 1918 წელს სიღატაკეში გარდაიცვალა და მისი საფლავი უცნობია. სხვა დარბაზებში მხარის არქეოლოგიაა, ბრინჯაოს იარაღიდან ძველ სამკაულამდე.
