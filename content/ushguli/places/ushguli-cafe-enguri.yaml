category: bar
name:
  en: Café-Bar Enguri
  ru: Кафе-бар «Энгури»
  ka: კაფე-ბარი „ენგური“
description:
  en: |-
    A simple stop near the river for tea or a beer while you wait for your driver. Do not count on it outside the walking season.
  ru: |-
    Простое место у реки, где можно выпить чаю или пива в ожидании водителя. Вне сезона может быть закрыто.
  ka: |-
    უბრალო ადგილი მდინარესთან, სადაც მძღოლის მოლოდინში ჩაის ან ლუდს დალევთ. არასეზონზე შეიძლება დაკეტილი იყოს.
lat: 42.91572
lng: 43.01136
osmId: node/5892268686
