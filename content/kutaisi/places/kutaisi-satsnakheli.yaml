category: bar
name:
  en: Satsnakheli Wine Bar
  ru: Винный бар «Сацнахели»
  ka: ღვინის ბარი „საწნახელი“
description:
  en: |-
    Named after the trough in which grapes are trodden, this cellar is a good classroom for Imeretian wine. Start with Tsitska and Tsolikouri, both lighter than Kakheti's ambers.
  ru: |-
    Погреб, названный в честь давильни для винограда, знакомит с винами Имеретии. Начните с цицки и цоликоури: они легче кахетинских.
  ka: |-
    ეს სარდაფი იმერული ღვინის გასაცნობად კარგი ადგილია. ციცქათი და ცოლიკოურით დაიწყეთ: ორივე კახურზე მსუბუქია.
lat: 42.26871
lng: 42.70209
osmId: node/6487303385
