category: restaurant
name:
  en: Café Koshki
  ru: Кафе «Башня»
  ka: კაფე „კოშკი“
description:
  en: |-
    A village café whose name means tower, in the middle of Ushguli. Ask for kubdari, the Svan meat bread, and bring cash.
  ru: |-
    Сельское кафе в центре Ушгули. Спросите кубдари, сванскую лепёшку с мясом, и захватите наличные.
  ka: |-
    სოფლის კაფე შუა უშგულში. ცხელი კუბდარი იკითხეთ და ნაღდი ფული თან იქონიეთ.
lat: 42.91521
lng: 43.01356
osmId: node/1152554412
