category: restaurant
name:
  en: Retro
  ru: Ретро
  ka: რეტრო
description:
  en: |-
    Many locals' answer to the question of where to eat Adjarian khachapuri. The cheese-filled boats come in several sizes, and the smaller ones are plenty.
  ru: |-
    Сюда многие батумцы отправят вас за хачапури по-аджарски. Лодочки бывают разных размеров, и небольшой вполне хватит.
  ka: |-
    აჭარული ხაჭაპურისთვის ბევრი ბათუმელი სწორედ აქ გამოგგზავნით. რამდენიმე ზომისას აცხობენ და პატარაც სავსებით გეყოფათ.
lat: 41.64546
lng: 41.62575
osmId: node/4159583189
