category: restaurant
name:
  en: Café Daphna
  ru: Кафе «Дафна»
  ka: კაფე „დაფნა“
description:
  en: |-
    Juicy khinkali in a coral-pink dining room close to the Dry Bridge. It is a handy reward after the flea market.
  ru: |-
    Сочные хинкали в кораллово-розовом зале недалеко от Сухого моста. Удобно зайти после блошиного рынка.
  ka: |-
    წვნიანი ხინკალი მარჯნისფერ დარბაზში, მშრალ ხიდთან ახლოს. მოსახერხებელია ბაზრობის დათვალიერების შემდეგ შესავლელად.
lat: 41.69991
lng: 44.8022
osmId: node/8432033717
