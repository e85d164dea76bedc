category: arrival
title:
  en: From Tbilisi to Mtskheta
  ru: Из Тбилиси в Мцхету
  ka: თბილისიდან მცხეთაში
body:
  en: |-
    Minibuses leave from the station beside Didube metro and take about half an hour. Carry small cash, and ask the driver for Svetitskhoveli, as the route continues past the old town. To return, wave one down on the main road. Do not leave it until late evening, when a taxi may be the only choice.
  ru: |-
    Маршрутки отходят от автостанции у метро «Дидубе» и идут около получаса. Возьмите мелкие наличные и попросите остановить у Светицховели: маршрут идёт дальше старого города. Обратную машину ловят на главной дороге. Поздно вечером может остаться только такси.
  ka: |-
    მიკროავტობუსები მეტრო „დიდუბის“ ავტოსადგურიდან გადის და დაახლოებით ნახევარ საათში ჩადის. იქონიეთ ხურდა და მძღოლს სვეტიცხოველთან გაჩერება სთხოვეთ. უკან დასაბრუნებლად მანქანა მთავარ გზაზე გააჩერეთ. გვიან საღამოს შეიძლება მხოლოდ ტაქსი დარჩეს.
