category: arrival
title:
  en: From Tbilisi airport
  ru: Из аэропорта Тбилиси
  ka: თბილისის აეროპორტიდან
body:
  en: |-
    The centre is about half an hour away by car. A city bus, number 337 in recent years, runs by day to Freedom Square and the central station. Check the route at the stop, and expect to pay by card. Many flights land before dawn, when it is best to order a taxi by app or arrange a pickup. Drivers who approach you in the arrivals hall often ask several times the normal fare.
  ru: |-
    До центра около получаса на машине. Днём до площади Свободы и вокзала ходит автобус, в последние годы под номером 337. Маршрут уточните на остановке, а для оплаты приготовьте карту. Многие рейсы прилетают до рассвета, и тогда лучше вызвать такси через приложение или заказать встречу. Водители в зале прилёта часто просят в несколько раз больше обычного.
  ka: |-
    ცენტრამდე მანქანით დაახლოებით ნახევარი საათია. დღისით თავისუფლების მოედნამდე და ვაგზლამდე ავტობუსი დადის, ბოლო წლებში ნომრით 337. მარშრუტი გაჩერებაზე გადაამოწმეთ, გადასახდელად კი ბარათი მოამზადეთ. ბევრი რეისი გამთენიისას ჩამოდის და მაშინ ტაქსის აპლიკაციით გამოძახება ჯობია. ჩამოფრენის დარბაზში მძღოლები ხშირად რამდენჯერმე მეტს ითხოვენ.
