category: safety
title:
  en: Before you hike
  ru: Перед выходом в горы
  ka: ლაშქრობის წინ
body:
  en: |-
    High trails are usually free of snow from July to September. Tell your host your route, start early, and carry waterproofs and your passport. Glacial streams rise through the day, so cross them in the morning. Phone coverage is patchy; the emergency number is 112. Give herding dogs and their cattle a wide berth.
  ru: |-
    Высокие тропы обычно свободны от снега с июля по сентябрь. Сообщите хозяевам маршрут, выходите рано, возьмите дождевик и паспорт. Ледниковые реки за день прибывают, переходите их утром. Связь есть не везде; номер спасателей — 112. Стада и пастушьих собак обходите подальше.
  ka: |-
    მაღალი ბილიკები თოვლისგან ჩვეულებრივ ივლისიდან სექტემბრამდეა თავისუფალი. მასპინძელს მარშრუტი უთხარით, ადრე გადით, საწვიმარი და პასპორტი წაიღეთ. მყინვარული მდინარეები დღისით დიდდება, ამიტომ დილით გადადით. კავშირი ყველგან არ არის; საგანგებო ნომერია 112. ნახირსა და ნაგაზებს შორიდან მოუარეთ.
