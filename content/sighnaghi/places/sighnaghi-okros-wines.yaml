category: restaurant
name:
  en: Okro's Wines
  ru: Okro's Wines
  ka: ოქროს ღვინო
description:
  en: |-
    A family winery's restaurant high in the town, pouring its own natural qvevri wines on a terrace above the rooftops.
  ru: |-
    Ресторан семейной винодельни в верхней части города: собственные натуральные вина из квеври и терраса над крышами.
  ka: |-
    საოჯახო მარნის რესტორანი ქალაქის ზემო ნაწილში: საკუთარი ნატურალური ქვევრის ღვინო და ტერასა სახურავების თავზე.
lat: 41.62083
lng: 45.92155
osmId: node/5015232822
