name:
  en: The Cross above Mestia
  ru: Крест над Местией
  ka: ჯვარი მესტიის თავზე
aliases:
  - Tskhakvzagari
sightType: viewpoint
lat: 43.05949
lng: 42.72342
osmId: node/2508519148
radiusM: 150
illustration: viewpoint-1
description:
  en: |-
    You have climbed about eight hundred metres, and the towers below have shrunk to chess pieces. From here it is easy to see that Mestia is several separate hamlets, each with its own cluster, joined by newer streets. The white pyramid to the east is Tetnuldi, and the long icy ridge to the south is Laila. Turn around, and if the clouds allow, the summits of Ushba rise behind the meadows.
  ru: |-
    Вы поднялись примерно на восемьсот метров, и башни внизу стали шахматными фигурами. Отсюда видно, что Местиа состоит из отдельных селений, соединённых новыми улицами. Белая пирамида на востоке — Тетнульд, длинный ледяной гребень на юге — Лайла. Обернитесь: если позволят облака, за лугами покажутся вершины Ушбы.
  ka: |-
    დაახლოებით რვაასი მეტრი ამოიარეთ და კოშკები ჭადრაკის ფიგურებად იქცა. აქედან კარგად ჩანს, რომ მესტია ახალი ქუჩებით გადაბმული რამდენიმე სოფელია. აღმოსავლეთით თეთრი პირამიდა თეთნულდია, სამხრეთით გრძელი ყინულოვანი ქედი კი ლაილა. შემობრუნდით: თუ ღრუბელი არ შეგიშლით, მდელოების მიღმა უშბის მწვერვალებს დაინახავთ.
