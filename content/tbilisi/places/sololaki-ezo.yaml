category: restaurant
name:
  en: Ezo
  ru: Эзо
  ka: ეზო
description:
  en: |-
    The name means courtyard, and you eat in a real one, under the neighbours' balconies. The food is homely and built on produce from small farms.
  ru: |-
    Название значит «двор», и столики стоят в настоящем дворе, под соседскими балконами. Еда домашняя, из продуктов небольших хозяйств.
  ka: |-
    მაგიდები ნამდვილ თბილისურ ეზოში, მეზობლების აივნების ქვეშ დგას. კერძები შინაურია და მცირე მეურნეობების პროდუქტით მზადდება.
lat: 41.6898
lng: 44.79888
osmId: node/11922979577
