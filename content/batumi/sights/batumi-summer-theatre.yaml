name:
  en: Summer Theatre
  ru: Летний театр
  ka: საზაფხულო თეატრი
sightType: theatre
lat: 41.65357
lng: 41.63289
osmId: way/423943880
radiusM: 60
illustration: batumi-summer-theatre
description:
  en: |-
    After so much steel and glass, here is a building that looks as though it was cut out with a fretsaw. Go close and study the woodwork: the great round windows, the carved ornament, the patterns of lighter and darker timber. This is the language of the Georgian balcony, enlarged until it can hold an audience.

    The first theatre on the spot went up just after the Second World War. Batumi was becoming a resort for the whole Soviet Union, and a holiday was supposed to improve the mind as well as the tan. Companies from the big cities toured the Black Sea every summer, happy to be paid for a month at the seaside, and a seat here on a warm night was part of the ritual. Then, in 2001, the wooden theatre burned.

    What you see is a reconstruction, opened in 2013. That was the height of Batumi's appetite for skyscrapers, and it says something that the city also wanted this back. Not every landmark is loved for its size. Some are loved because people remember whom they sat next to.
  ru: |-
    После стали и стекла перед вами здание, словно выпиленное лобзиком. Подойдите и рассмотрите дерево: большие круглые окна, резьбу, узор из светлых и тёмных досок. Это язык грузинского балкона, только увеличенного до размеров зрительного зала.

    Первый театр появился здесь вскоре после Второй мировой войны. Батуми становился всесоюзным курортом, а отдыху полагалось давать не только загар, но и пищу для ума. Столичные труппы каждое лето охотно гастролировали у моря, и тёплый вечер в этом зале входил в отпускной ритуал. А в 2001 году деревянный театр сгорел.

    Нынешнее здание воссоздано и открыто в 2013 году. Батуми тогда больше всего увлекался небоскрёбами, и тем показательнее, что городу захотелось вернуть и его. Не всякую достопримечательность любят за размеры. Иные любят потому, что помнят, с кем сидели рядом.
  ka: |-
    ამდენი ფოლადისა და მინის შემდეგ თქვენ წინაშეა შენობა, რომელიც თითქოს ბეწვა ხერხითაა გამოჭრილი. ახლოს მიდით და ხეს დააკვირდით: დიდ მრგვალ სარკმლებს, ჩუქურთმას, ღია და მუქი ფიცრების ნახატს. ეს ქართული აივნის ენაა, ოღონდ მაყურებელთა დარბაზის ზომამდე გაზრდილი.

    პირველი თეატრი აქ მეორე მსოფლიო ომის შემდეგ აშენდა. ბათუმი საკავშირო კურორტი ხდებოდა, დასვენებას კი რუჯთან ერთად სულიერი საზრდოც უნდა მოეტანა. დიდი ქალაქების დასები ყოველ ზაფხულს სიამოვნებით ჩამოდიოდნენ ზღვაზე გასტროლებით და ამ დარბაზში გატარებული თბილი საღამო შვებულების განუყოფელი ნაწილი იყო. 2001 წელს კი ხის თეატრი დაიწვა.

    დღევანდელი შენობა აღდგენილია და 2013 წელს გაიხსნა. ბათუმი მაშინ ცათამბჯენებით იყო გატაცებული და მით უფრო საგულისხმოა, რომ ქალაქმა მისი დაბრუნებაც მოინდომა. ზოგი ადგილი სიდიდის გამო კი არ უყვართ, არამედ იმიტომ, რომ ახსოვთ, ვის გვერდით ისხდნენ.
