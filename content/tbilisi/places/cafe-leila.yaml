category: restaurant
name:
  en: Café Leila
  ru: Кафе «Лейла»
  ka: კაფე „ლეილა“
description:
  en: |-
    Ornate Persian-style plasterwork and a largely meat-free menu, a few steps from Anchiskhati. A good place to discover how much Georgians can do with vegetables and walnuts.
  ru: |-
    Лепнина в персидском духе и меню почти без мяса, в двух шагах от Анчисхати. Здесь видно, на что способны овощи и орехи.
  ka: |-
    სპარსული ყაიდის ნაძერწი ჭერი და თითქმის უხორცო მენიუ ანჩისხატთან. აქ ნახავთ, რამდენი რამ კეთდება ბოსტნეულითა და ნიგვზით.
lat: 41.69548
lng: 44.80649
osmId: node/4758326324
