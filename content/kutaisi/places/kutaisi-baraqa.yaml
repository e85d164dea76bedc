category: restaurant
name:
  en: Baraqa
  ru: Барака
  ka: ბარაქა
description:
  en: |-
    The name means abundance, and the portions agree. A straightforward restaurant by the Colchis Fountain, right for a first round Imeretian khachapuri.
  ru: |-
    Название значит «изобилие», и порции это подтверждают. Простой ресторан у Колхидского фонтана, где стоит начать с имеретинского хачапури.
  ka: |-
    ულუფები სახელს ნამდვილად ამართლებს. უბრალო რესტორანი კოლხურ შადრევანთან, სადაც იმერული ხაჭაპურით დაწყება ღირს.
lat: 42.27069
lng: 42.7059
osmId: node/2272337294
