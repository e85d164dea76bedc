category: restaurant
name:
  en: Baraqa
  ru: Барака
  ka: ბარაქა
description:
  en: |-
    The name means abundance. A straightforward restaurant by the Colchis Fountain, right for a first round Imeretian khachapuri.
  ru: |-
    Название значит «изобилие». Простой ресторан у Колхидского фонтана, где стоит начать с имеретинского хачапури.
  ka: |-
    უბრალო რესტორანი კოლხურ შადრევანთან, სადაც პირველ რიგში იმერული ხაჭაპური უნდა გასინჯოთ.
lat: 42.27069
lng: 42.7059
osmId: node/2272337294
