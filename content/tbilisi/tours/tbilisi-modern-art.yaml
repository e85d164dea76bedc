title:
  en: Bronze, Steel and Nerve
  ru: Бронза, сталь и дерзость
  ka: ბრინჯაო, ფოლადი და სითამამე
description:
  en: |-
    A film director in mid-leap, a government office under giant mushrooms, and a philosopher sculpted by the man who argued with Khrushchev. This walk looks at the art and architecture of the last half-century, most of it in the open air, and at the quarrels that it started.
  ru: |-
    Кинорежиссёр в прыжке, госучреждение под гигантскими грибами и философ работы скульптора, спорившего с Хрущёвым. Прогулка об искусстве и архитектуре последнего полувека, в основном под открытым небом, и о спорах, которые они вызвали.
  ka: |-
    ნახტომში გაშეშებული კინორეჟისორი, გიგანტური სოკოებით გადახურული უწყება და ფილოსოფოსი, რომელიც ხრუშჩოვთან მოკამათე მოქანდაკემ გამოძერწა. ეს გასეირნება ბოლო ნახევარი საუკუნის ხელოვნებასა და არქიტექტურას ეძღვნება — და კამათს, რომელიც მათ მოჰყვა.
theme: modern_art
travelMode: walk
productId: ge.ambavi.tour.tbilisi_modern_art
illustration: public-service-hall
stopIds:
  - parajanov-monument
  - berikaoba-sculpture
  - public-service-hall
  - dry-bridge-market
  - tsereteli-museum-of-modern-art
  - mamardashvili-monument
  - stamba
