category: restaurant
name:
  en: Sapere
  ru: Сапере
  ka: საფერე
description:
  en: |-
    A wine-minded restaurant on the right bank, pairing carefully presented Georgian dishes with bottles from small Imeretian cellars. Good for a quieter dinner.
  ru: |-
    Винный ресторан на правом берегу: аккуратно поданные грузинские блюда и бутылки небольших имеретинских хозяйств. Хорош для тихого ужина.
  ka: |-
    ღვინის რესტორანი მარჯვენა ნაპირზე: ლამაზად მორთმეული ქართული კერძები და მცირე იმერული მარნების ღვინო. მშვიდი ვახშმისთვის კარგია.
lat: 42.26902
lng: 42.69808
osmId: node/5121962225
