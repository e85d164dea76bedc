category: restaurant
name:
  en: Café Koshki
  ru: Кафе «Башня»
  ka: კაფე „კოშკი“
description:
  en: |-
    A family café whose name means tower, serving hot kubdari and khachapuri in the middle of Ushguli. Bring cash, and time.
  ru: |-
    Семейное кафе в середине Ушгули. Подают горячие кубдари и хачапури. Возьмите наличные и не спешите.
  ka: |-
    საოჯახო კაფე შუა უშგულში, ცხელი კუბდარითა და ხაჭაპურით. იქონიეთ ნაღდი ფული და ნუ იჩქარებთ.
lat: 42.91521
lng: 43.01356
osmId: node/1152554412
