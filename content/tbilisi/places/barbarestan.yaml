category: restaurant
name:
  en: Barbarestan
  ru: Барбарестан
  ka: ბარბარესთან
description:
  en: |-
    A family restaurant that cooks from the nineteenth-century recipe book of Barbare Jorjadze, a princess and early feminist. Expect dishes rarely seen elsewhere, and book ahead.
  ru: |-
    Семейный ресторан, где готовят по книге княгини Барбаре Джорджадзе, писательницы девятнадцатого века. Такие блюда мало где встретишь; столик лучше бронировать.
  ka: |-
    ოჯახური რესტორანი, სადაც ბარბარე ჯორჯაძის მეცხრამეტე საუკუნის წიგნის მიხედვით ამზადებენ. ასეთ კერძებს სხვაგან იშვიათად ნახავთ; მაგიდა წინასწარ დაჯავშნეთ.
lat: 41.71319
lng: 44.79446
osmId: node/6403347686
