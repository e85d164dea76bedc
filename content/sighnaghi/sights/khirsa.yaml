name:
  en: Khirsa Monastery
  ru: Монастырь Хирса
  ka: ხირსის მონასტერი
sightType: monastery
lat: 41.57771
lng: 46.00073
osmId: way/880686842
radiusM: 80
illustration: monastery-1
description:
  en: |-
    Tradition gives this monastery in Tibaani to Stephen, one of the Assyrian Fathers of the sixth century, who is believed to lie beside the sanctuary. The building has changed shape repeatedly. It began as a basilica, gained a dome around the tenth century, and was heavily repaired in the nineteenth. That explains the unusually long body of cobbles and sandstone beneath a tall brick drum. Few visitors to Sighnaghi come this far, so you may have it to yourself.
  ru: |-
    Монастырь в Тибаани, по преданию, основал Стефан, один из ассирийских отцов шестого века; считается, что он покоится у алтаря. Здание не раз меняло облик: базилика около десятого века получила купол, а в девятнадцатом пережила большой ремонт. Отсюда необычно длинный корпус из булыжника и песчаника под высоким кирпичным барабаном. Гости Сигнахи сюда доезжают редко.
  ka: |-
    ტიბაანის ეს მონასტერი, გადმოცემით, მეექვსე საუკუნეში ასურელმა მამამ, სტეფანე ხირსელმა დააარსა; მიიჩნევენ, რომ ის საკურთხევლის გვერდით განისვენებს. შენობამ სახე არაერთხელ იცვალა: ბაზილიკას დაახლოებით მეათე საუკუნეში გუმბათი დაადგეს, მეცხრამეტეში კი საფუძვლიანად შეაკეთეს. აქედანაა უჩვეულოდ გრძელი ქვის კორპუსი და აგურის მაღალი ყელი. სიღნაღის სტუმრები აქამდე იშვიათად მოდიან.
