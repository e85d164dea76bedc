category: restaurant
name:
  en: Check-in Garden
  ru: Check-in Garden
  ka: Check-in Garden
description:
  en: |-
    Georgian cooking served in a garden by the Mtkvari, a few minutes from the cathedral and away from the souvenir stalls.
  ru: |-
    Грузинская кухня в саду у Куры, в нескольких минутах от собора и в стороне от сувенирных рядов.
  ka: |-
    ქართული სამზარეულო მტკვრისპირა ბაღში, ტაძრიდან რამდენიმე წუთის სავალზე, სუვენირების დახლებისგან მოშორებით.
lat: 41.84143
lng: 44.71872
osmId: node/968515549
