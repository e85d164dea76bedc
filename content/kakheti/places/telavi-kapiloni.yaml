category: restaurant
name:
  en: Kapiloni
  ru: Капилони
  ka: კაპილონი
description:
  en: |-
    A popular restaurant just below the fortress in Telavi. Order the Kakhetian staples: skewered pork, fresh bread and a jug of amber wine.
  ru: |-
    Популярный ресторан у крепости в Телави. Закажите кахетинскую классику: свиной шашлык, свежий хлеб и кувшин янтарного вина.
  ka: |-
    პოპულარული რესტორანი თელავის ციხესთან. შეუკვეთეთ კახური კლასიკა: ღორის მწვადი, ცხელი პური და დოქით ქარვისფერი ღვინო.
lat: 41.91698
lng: 45.47645
osmId: node/5028164921
