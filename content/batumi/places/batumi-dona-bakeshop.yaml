category: shop
name:
  en: Dona
  ru: Дона
  ka: დონა
description:
  en: |-
    A local confectioner with counters full of cream cakes, éclairs and pastries. Do as Batumi does and never arrive at someone's home without a box.
  ru: |-
    Местная кондитерская с тортами, эклерами и выпечкой. Поступайте по-батумски: не приходите в гости без коробки.
  ka: |-
    ადგილობრივი საკონდიტრო ტორტებით, ეკლერებითა და ფუნთუშებით. ბათუმურად მოიქეცით და სტუმრად ხელცარიელი ნუ მიხვალთ.
lat: 41.64497
lng: 41.62908
osmId: node/6531386686
