category: bar
name:
  en: Woland's Speakeasy
  ru: Woland's Speakeasy
  ka: Woland's Speakeasy
description:
  en: |-
    A concealed basement cocktail bar in Sololaki that takes its name and mood from the devil in Bulgakov's The Master and Margarita. Finding the door is part of it.
  ru: |-
    Потайной коктейльный бар в сололакском подвале, вдохновлённый «Мастером и Маргаритой». Дверь придётся поискать.
  ka: |-
    სოლოლაკის სარდაფში დამალული კოქტეილ-ბარი, ბულგაკოვის რომანით „ოსტატი და მარგარიტა“ შთაგონებული. კარის პოვნაც გართობის ნაწილია.
lat: 41.69237
lng: 44.79989
osmId: node/6544202686
