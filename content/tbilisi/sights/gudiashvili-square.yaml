name:
  en: Gudiashvili Square
  ru: Площадь Гудиашвили
  ka: გუდიაშვილის მოედანი
aliases:
  - Lado Gudiashvili Square
  - Lermontov House
sightType: square
lat: 41.69097
lng: 44.80363
osmId: way/172908444
illustration: architecture-4
description:
  en: |-
    There is hardly a right angle in this little square. Its shape is medieval, although the houses went up in the nineteenth century, after a Persian army had burned the city in 1795. The builders simply followed the old foundations, and sometimes kept the old cellars. Find the house with the deep, lacy wooden balcony. Russian officers once lodged there, and tradition counts the poet Lermontov among them.

    Balconies like that are the signature of Tbilisi. They were summer bedrooms, dining rooms and theatre boxes, from which the whole life of the street could be watched and discussed. The fretwork kept off the sun and let the breeze through.

    You very nearly missed all this. By 2011 the houses were collapsing, and a developer's pictures appeared, showing smooth facades and luxury shops. Residents and students responded by occupying the square with concerts, flea markets and picnics, weekend after weekend. One building was wrecked, but the scheme was dropped, and the city eventually paid for a careful restoration. The campaign had taken the best part of a decade.
  ru: |-
    На этой маленькой площади почти нет прямых углов. Очертания у неё средневековые, хотя дома построены в девятнадцатом веке, после того как в 1795 году город сожгли персы. Строили по старым фундаментам, иногда сохраняя и подвалы. Найдите дом с глубоким кружевным балконом. Когда-то там квартировали русские офицеры, и предание числит среди них Лермонтова.

    Такие балконы — визитная карточка Тбилиси. Они служили летней спальней, столовой и театральной ложей, откуда наблюдали и обсуждали всю жизнь улицы. Резьба задерживала солнце и пропускала ветер.

    Всего этого вы могли не увидеть. К 2011 году дома разваливались, и появились эскизы застройщика с гладкими фасадами и бутиками. В ответ жители и студенты заняли площадь концертами, барахолками и пикниками. Одно здание успели разрушить, но от проекта отказались, и город в итоге оплатил бережную реставрацию. На эту победу у горожан ушло почти десять лет.
  ka: |-
    ამ პატარა მოედანზე მართ კუთხეს ძნელად იპოვით. მისი მოხაზულობა შუა საუკუნეებისაა, თუმცა სახლები მეცხრამეტე საუკუნეში აშენდა, მას შემდეგ, რაც 1795 წელს ქალაქი სპარსელებმა გადაწვეს. აშენებდნენ ძველ საძირკვლებზე და ზოგჯერ სარდაფებსაც ინარჩუნებდნენ. მოძებნეთ სახლი განიერი, მაქმანივით მოჩუქურთმებული აივნით. ოდესღაც იქ რუსი ოფიცრები ცხოვრობდნენ და გადმოცემით, მათ შორის ლერმონტოვიც იყო.

    ასეთი აივანი თბილისის სავიზიტო ბარათია. ის ზაფხულის საძინებელიც იყო, სასადილოც და თეატრის ლოჟაც, საიდანაც მთელი ქუჩის ცხოვრებას ადევნებდნენ თვალს. ჭვირული ჩუქურთმა მზეს აკავებდა, ნიავს კი ატარებდა.

    ეს ყველაფერი შეიძლებოდა ვეღარ გენახათ. 2011 წლისთვის სახლები ინგრეოდა და ინვესტორის ესკიზებიც გამოჩნდა, გლუვი ფასადებითა და ბუტიკებით. პასუხად მცხოვრებლებმა და სტუდენტებმა მოედანი კონცერტებით, ბაზრობებითა და პიკნიკებით დაიკავეს. ერთი შენობის დანგრევა მოასწრეს, მაგრამ პროექტი გაუქმდა და ქალაქმა ბოლოს ფრთხილი რესტავრაცია დააფინანსა. ამ გამარჯვებას თბილისელებმა თითქმის ათი წელი მოანდომეს.
