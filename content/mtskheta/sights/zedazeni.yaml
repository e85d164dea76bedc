name:
  en: Zedazeni Monastery
  ru: Монастырь Зедазени
  ka: ზედაზნის მონასტერი
sightType: monastery
lat: 41.8713
lng: 44.76555
osmId: node/927748721
radiusM: 150
illustration: monastery-2
description:
  en: |-
    The name remembers Zaden, a pagan god whose idol is said to have stood on this wooded ridge. In the sixth century John, the leader of the Assyrian Fathers, chose the same summit for his cell, and from here sent his disciples out to found monasteries across eastern Georgia. His grave is inside the small basilica. Around it are the remains of a fortress, and far below lies the Aragvi valley.
  ru: |-
    Название хранит память о языческом боге Задене, чей идол, по преданию, стоял на этом лесистом хребте. В шестом веке вершину выбрал для кельи Иоанн, глава ассирийских отцов; отсюда он разослал учеников основывать монастыри по всей Восточной Грузии. Его могила находится в маленькой базилике. Вокруг остатки крепости, далеко внизу долина Арагви.
  ka: |-
    სახელი წარმართულ ღვთაება ზადენს გვახსენებს, რომლის კერპიც, გადმოცემით, ამ ტყიან ქედზე იდგა. მეექვსე საუკუნეში აქ ასურელ მამათა წინამძღვარი იოანე დამკვიდრდა და მოწაფეები აღმოსავლეთ საქართველოში მონასტრების დასაარსებლად აქედან გაგზავნა. მისი საფლავი პატარა ბაზილიკაშია. გარშემო ციხის ნაშთებია, ქვემოთ კი არაგვის ხეობა იშლება.
visitorInfo:
  en: The forest road from Saguramo is rough and slippery after rain.
  ru: Лесная дорога из Сагурамо неровная, после дождя скользкая.
  ka: საგურამოდან ამომავალი ტყის გზა უსწორმასწოროა, წვიმის შემდეგ კი სრიალა.
