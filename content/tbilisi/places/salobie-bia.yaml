category: restaurant
name:
  en: Salobie Bia
  ru: Салобие Биа
  ka: სალობიე ბია
description:
  en: |-
    Country cooking done with care on Rustaveli Avenue. Order beans in a clay pot, cornbread and the tomato salad, then look round at the owners' art collection.
  ru: |-
    Деревенская еда, приготовленная с большим вниманием, на проспекте Руставели. Закажите лобио в горшочке, мчади и салат из помидоров.
  ka: |-
    გულით მომზადებული სოფლური კერძები რუსთაველის გამზირზე. შეუკვეთეთ ქოთნის ლობიო, მჭადი და პომიდვრის სალათა, მერე კი ნახატები დაათვალიერეთ.
lat: 41.6996
lng: 44.79743
osmId: node/8696822314
hoursText: 11:00–23:00
