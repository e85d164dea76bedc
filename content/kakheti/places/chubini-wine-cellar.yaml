category: shop
name:
  en: Chubini Wine Cellar
  ru: Винный погреб «Чубини»
  ka: ჩუბინის მარანი
description:
  en: |-
    A family cellar among the vineyards between Gremi and Nekresi, selling its own qvevri wines in small quantities. Get in touch before you come.
  ru: |-
    Семейный погреб среди виноградников между Греми и Некреси с небольшими партиями вин из квеври. Предупредите о приезде.
  ka: |-
    საოჯახო მარანი გრემსა და ნეკრესს შორის, მცირე რაოდენობით დაყენებული ქვევრის ღვინით. მისვლამდე დაუკავშირდით.
lat: 41.9853
lng: 45.70215
osmId: node/6691793288
