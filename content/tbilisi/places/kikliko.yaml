category: restaurant
name:
  en: Kikliko
  ru: Киклико
  ka: ყიყლიყო
description:
  en: |-
    In a city that wakes late, this Vake café takes breakfast seriously. It is named after the Georgian version of eggy bread, served here with assorted fillings.
  ru: |-
    В городе, который встаёт поздно, это кафе в Ваке всерьёз занимается завтраками. Киклико — грузинские гренки в яйце, здесь их подают с начинками.
  ka: |-
    ქალაქში, რომელიც გვიან იღვიძებს, ვაკის ეს კაფე საუზმეს სერიოზულად ეკიდება. ყიყლიყოს აქ სხვადასხვა გულსართით მოგართმევენ.
lat: 41.70573
lng: 44.76957
osmId: node/6414250885
