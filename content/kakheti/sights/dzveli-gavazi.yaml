name:
  en: Dzveli Gavazi Church
  ru: Церковь Дзвели-Гавази
  ka: ძველი გავაზი
sightType: church
lat: 41.913
lng: 45.97999
osmId: node/2324064103
radiusM: 100
illustration: church-1
description:
  en: |-
    Seen from above, this little church in Akhalsopeli would look like a four-leaf clover. Four rounded apses meet under a dome, with almost nothing else to complicate the idea. It is dated to the sixth century, which makes it one of the earliest buildings of that shape in Georgia and an ancestor of far grander ones. The low passage around the outside came later, and the dome has been rebuilt.
  ru: |-
    Сверху эта церковь в Ахалсопели походила бы на четырёхлистный клевер. Четыре круглые апсиды сходятся под куполом, и почти ничто не усложняет замысла. Её относят к шестому веку: это один из первых храмов такой формы в Грузии и предок гораздо более пышных. Низкий обход пристроили позже, купол переложен.
  ka: |-
    ზემოდან ახალსოფლის ეს პატარა ეკლესია ოთხფურცელა ყვავილს დაემსგავსებოდა. ოთხი მომრგვალებული აფსიდი გუმბათქვეშ იყრის თავს და ჩანაფიქრს თითქმის არაფერი ართულებს. მას მეექვსე საუკუნით ათარიღებენ: საქართველოში ერთ-ერთი უძველესი ტეტრაკონქია და ბევრად დიდებული ტაძრების წინაპარი. დაბალი გარშემოსავლელი გვიანაა მიშენებული, გუმბათი კი განახლებულია.
