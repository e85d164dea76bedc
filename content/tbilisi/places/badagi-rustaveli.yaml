category: shop
name:
  en: Badagi
  ru: Бадаги
  ka: ბადაგი
description:
  en: |-
    Churchkhela, the string of nuts dipped in thickened grape juice, from a specialist maker. It comes properly packed, along with fruit leather, so it survives the flight home.
  ru: |-
    Чурчхела от специализированного производителя, а также пастила и сухофрукты. Всё упаковано так, что переживёт перелёт.
  ka: |-
    ჩურჩხელა სპეციალიზებული მწარმოებლისგან, აგრეთვე ტყლაპი და ჩირი. ყველაფერი ისეა შეფუთული, რომ მგზავრობას გაუძლებს.
lat: 41.69988
lng: 44.79707
osmId: node/11370937228
