category: restaurant
name:
  en: Matsoni House
  ru: Дом мацони
  ka: მაწვნის სახლი
description:
  en: |-
    A café opposite Alaverdi Cathedral devoted to matsoni, Georgia's tart yoghurt. Try it with honey and walnuts on a hot afternoon.
  ru: |-
    Кафе напротив собора Алаверди, где главное блюдо — мацони. В жаркий день попробуйте его с мёдом и орехами.
  ka: |-
    კაფე ალავერდის ტაძრის პირდაპირ, სადაც მთავარი მაწონია. ცხელ დღეს თაფლითა და ნიგვზით გასინჯეთ.
lat: 42.03203
lng: 45.37579
osmId: node/3778157357
