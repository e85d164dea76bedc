category: transport
title:
  en: Taxis and hired drivers
  ru: Такси и водители
  ka: ტაქსი და დაქირავებული მძღოლი
body:
  en: |-
    Street taxis rarely have meters. In the big cities, order through an app such as Bolt, which shows the fare in advance. Elsewhere, agree on the total in lari before getting in, and make clear whether it covers waiting and the return trip. For three or four people, a driver for the day is often good value. If the driving frightens you, say “nela”, meaning “slowly”.
  ru: |-
    Счётчиков в такси обычно нет. В больших городах заказывайте через приложение, например Bolt: цена видна заранее. В остальных местах до посадки договоритесь о полной сумме в лари и уточните, входят ли ожидание и обратный путь. Втроём или вчетвером выгодно нанять водителя на день. Если он гонит, скажите «нела» — «медленно».
  ka: |-
    ტაქსებს მრიცხველი, როგორც წესი, არ აქვს. დიდ ქალაქებში მანქანა აპლიკაციით გამოიძახეთ, სადაც ფასი წინასწარ ჩანს. სხვაგან სრულ თანხაზე ჩაჯდომამდე შეთანხმდით და დააზუსტეთ, შედის თუ არა მასში ლოდინი და უკან დაბრუნება. სამი-ოთხი მგზავრისთვის მძღოლის მთელი დღით დაქირავება ხშირად ხელსაყრელია. თუ ჩქარა მიდის, შენელება თამამად სთხოვეთ.
