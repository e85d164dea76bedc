category: bar
name:
  en: Black Dog Bar
  ru: Black Dog Bar
  ka: Black Dog Bar
description:
  en: |-
    Craft beer in wine country: a friendly Sololaki bar with local brews on tap, a mixed crowd of residents and travellers, and a welcome for dogs.
  ru: |-
    Крафтовое пиво в стране вина: дружелюбный бар в Сололаки с местными сортами на кранах. С собаками пускают.
  ka: |-
    კრაფტ-ლუდი ღვინის ქვეყანაში: მეგობრული ბარი სოლოლაკში, ადგილობრივი ჩამოსასხმელი ლუდით. ძაღლთან ერთადაც შეგიშვებენ.
lat: 41.68963
lng: 44.7982
osmId: node/12142670659
