category: arrival
title:
  en: Reaching Sighnaghi
  ru: Как добраться до Сигнахи
  ka: როგორ ჩავიდეთ სიღნაღში
body:
  en: |-
    Minibuses from Samgori metro in Tbilisi take about two hours. On arrival, ask when the last one goes back and reserve a seat, since they fill up at weekends. Connections to Telavi are sparse, so a taxi is the practical way to continue through Kakheti.
  ru: |-
    Маршрутки от тбилисского метро «Самгори» идут около двух часов. Сразу узнайте, когда последний обратный рейс, и займите место: в выходные их не хватает. В Телави транспорт ходит редко, дальше по Кахетии удобнее ехать на такси.
  ka: |-
    მიკროავტობუსი თბილისიდან, მეტრო „სამგორიდან“, დაახლოებით ორ საათში ჩადის. ჩასვლისთანავე იკითხეთ ბოლო რეისის დრო და ადგილი დაიჭირეთ: შაბათ-კვირას სწრაფად ივსება. თელავისკენ ტრანსპორტი იშვიათად დადის, ამიტომ კახეთში გზის გაგრძელება ტაქსით ჯობს.
