category: arrival
title:
  en: Reaching Sighnaghi
  ru: Как добраться до Сигнахи
  ka: როგორ ჩავიდეთ სიღნაღში
body:
  en: |-
    Minibuses usually leave from Samgori metro in Tbilisi and take about two hours. On arrival, ask when the last one goes back and reserve a seat, since they fill up at weekends. Connections to Telavi are sparse, so a taxi is the practical way to continue through Kakheti.
  ru: |-
    Маршрутки обычно отправляются от тбилисского метро «Самгори» и идут около двух часов. Сразу узнайте, когда последний обратный рейс, и займите место: в выходные их не хватает. В Телави транспорт ходит редко, дальше по Кахетии удобнее ехать на такси.
  ka: |-
    მიკროავტობუსი თბილისიდან, როგორც წესი, მეტრო „სამგორიდან“ გადის და დაახლოებით ორ საათში ჩადის. ჩასვლისთანავე იკითხეთ ბოლო რეისის დრო და ადგილი დაჯავშნეთ: შაბათ-კვირას სწრაფად ივსება. თელავისკენ ტრანსპორტი იშვიათად დადის, ამიტომ კახეთში გზის გაგრძელება ტაქსით ჯობს.
