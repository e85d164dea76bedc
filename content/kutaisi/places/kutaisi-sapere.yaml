category: restaurant
name:
  en: Sapere
  ru: Сапере
  ka: საფერე
description:
  en: |-
    A restaurant on the right bank of the Rioni, serving Georgian food and wine. Ask what they have from small Imeretian cellars.
  ru: |-
    Ресторан на правом берегу Риони с грузинской кухней и вином. Спросите, что есть из вин небольших имеретинских хозяйств.
  ka: |-
    რესტორანი რიონის მარჯვენა ნაპირზე, ქართული კერძებითა და ღვინით. იკითხეთ, რა აქვთ მცირე იმერული მარნებიდან.
lat: 42.26902
lng: 42.69808
osmId: node/5121962225
