category: restaurant
name:
  en: El Depo
  ru: Эль Депо
  ka: ელ დეპო
description:
  en: |-
    A khinkali house just across the White Bridge. Local parties order dumplings by the dozen, with pickles and something from the grill.
  ru: |-
    Хинкальная за Белым мостом. Местные компании заказывают десятками, добавляя соленья и шашлык.
  ka: |-
    სახინკლე თეთრი ხიდის გადაღმა. ქუთაისელები ხინკალს ათობით უკვეთავენ, მწნილთან და მწვადთან ერთად.
lat: 42.26797
lng: 42.69791
osmId: node/5073107021
