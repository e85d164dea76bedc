category: shop
name:
  en: Badagi
  ru: Бадаги
  ka: ბადაგი
description:
  en: |-
    Kakhetian grape sweets brought to the coast. Walnut or hazelnut churchkhela keeps for weeks and makes better beach food than anything that melts.
  ru: |-
    Кахетинские виноградные сладости на побережье. Чурчхела с грецким орехом или фундуком долго хранится и не тает на пляже.
  ka: |-
    კახური ტკბილეული ზღვის პირას. ნიგვზისა თუ თხილის ჩურჩხელა დიდხანს ინახება და პლაჟზეც არ დადნება.
lat: 41.64931
lng: 41.6369
osmId: node/4339593591
