category: shop
name:
  en: Georgian Natural Gifts
  ru: Georgian Natural Gifts
  ka: Georgian Natural Gifts
description:
  en: |-
    A gift shop near the centre. The thing to ask for in Mestia is Svan salt, pounded with garlic, blue fenugreek and other spices.
  ru: |-
    Сувенирная лавка недалеко от центра. В Местии стоит спросить сванскую соль, растёртую с чесноком, уцхо-сунели и другими пряностями.
  ka: |-
    სუვენირების მაღაზია ცენტრთან. მესტიაში სვანური მარილი იკითხეთ, ნივრით, უცხო სუნელითა და სხვა სანელებლებით დანაყილი.
lat: 43.04295
lng: 42.72656
osmId: node/5663914582
