category: bar
name:
  en: Café Medea
  ru: Кафе «Медея»
  ka: კაფე „მედეა“
description:
  en: |-
    A small bar by the upper town wall. Come toward sunset for a glass of wine as the light leaves the valley.
  ru: |-
    Маленький бар у верхней городской стены. Приходите к закату выпить бокал вина, пока над долиной гаснет свет.
  ka: |-
    პატარა ბარი ზედა გალავანთან. მზის ჩასვლისას მიდით და ჭიქა ღვინით უყურეთ, როგორ ბინდდება ველი.
lat: 41.62144
lng: 45.92222
osmId: node/5015241421
