name:
  en: Vake Park
  ru: Парк Ваке
  ka: ვაკის პარკი
aliases:
  - Victory Park
  - Парк Победы
sightType: park
lat: 41.7096
lng: 44.7515
osmId: relation/17233994
radiusM: 400
illustration: park-1
description:
  en: |-
    Planted on waste ground just after the Second World War, this is the grandest of the city's parks, and the back garden of one of its most expensive districts. A formal axis leads from the entrance stairs, past the fountains, to the Tomb of the Unknown Soldier and a figure of Victory high on the slope. Roughly seven hundred thousand people from Georgia served in that war, and about half never returned. To either side the formality dissolves into shade, dog walkers and dominoes.
  ru: |-
    Самый парадный парк города разбили на пустыре сразу после Второй мировой, а теперь вокруг него один из самых дорогих районов. Главная ось ведёт от лестницы мимо фонтанов к могиле Неизвестного солдата и фигуре Победы на склоне. Из Грузии на ту войну ушло около семисот тысяч человек, и примерно половина не вернулась. По сторонам от аллеи — тень, собаки и домино.
  ka: |-
    ქალაქის ყველაზე საზეიმო პარკი მეორე მსოფლიო ომის შემდეგ ტრიალ მინდორზე გააშენეს. მთავარი ღერძი კიბიდან, შადრევნების გავლით, უცნობი ჯარისკაცის საფლავისა და ფერდობზე აღმართული გამარჯვების ქანდაკებისკენ მიდის. საქართველოდან იმ ომში დაახლოებით შვიდასი ათასი ადამიანი წავიდა და თითქმის ნახევარი ვეღარ დაბრუნდა. ხეივნის აქეთ-იქით კი ჩრდილი, ძაღლები და დომინოა.
