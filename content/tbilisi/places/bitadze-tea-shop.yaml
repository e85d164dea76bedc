category: shop
name:
  en: Bitadze Tea Shop
  ru: Чайная лавка Битадзе
  ka: ბიტაძის ჩაის მაღაზია
description:
  en: |-
    A family of enthusiasts working to revive Georgian tea sells black, green and white leaf from small growers. Ask about the blueberry-leaf infusion from the mountains.
  ru: |-
    Семья энтузиастов, возрождающих грузинский чай, продаёт чёрный, зелёный и белый лист небольших хозяйств. Спросите про чай из листьев черники.
  ka: |-
    ქართული ჩაის აღორძინებაზე მზრუნველი ოჯახი მცირე მეურნეობების შავ, მწვანე და თეთრ ჩაის ყიდის. მოცვის ფოთლის ჩაიც იკითხეთ.
lat: 41.69091
lng: 44.80116
osmId: node/10116345664
