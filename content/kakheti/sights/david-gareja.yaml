name:
  en: David Gareja Lavra
  ru: Лавра Давид-Гареджи
  ka: დავითგარეჯის ლავრა
aliases:
  - Davit Gareji
  - David Gareji
  - Давид Гареджа
sightType: monastery
lat: 41.4472
lng: 45.3764
osmId: node/5924036990
radiusM: 300
illustration: david-gareja
photos:
  - file: david-gareja-1.jpg
    author: Vyacheslav Argenberg
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:David_Gareja,_Georgia.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/David_Gareja,_Georgia.jpg?width=1600
  - file: david-gareja-2.jpg
    author: Martin Cígler
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kl%C3%A1%C5%A1tern%C3%AD_komplex_Davida_Gared%C5%BEi_-_panoramio.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kl%C3%A1%C5%A1tern%C3%AD_komplex_Davida_Gared%C5%BEi_-_panoramio.jpg?width=1600
description:
  en: |-
    In the sixth century a monk named David left Tbilisi for this waterless country and moved into a cave. His followers cut cells into the slanting rock until the desert held a whole network of monasteries. Look for the grooves in the slope, which lead every drop of rain to a cistern. Legend says that David walked to Jerusalem, felt unworthy to enter, and brought home a single stone holding a third of the city's grace. His tomb is in the rock-cut church.
  ru: |-
    В шестом веке монах Давид ушёл из Тбилиси в этот безводный край и поселился в пещере. Ученики высекали кельи в наклонной скале, пока пустыня не покрылась монастырями. Найдите на склоне желобки, ведущие каждую каплю дождя в цистерну. По легенде, Давид дошёл до Иерусалима, не посмел войти и унёс один камень с третью благодати города. Его гробница находится в скальном храме.
  ka: |-
    მეექვსე საუკუნეში ბერი დავითი თბილისიდან ამ უწყლო მხარეში წამოვიდა და გამოქვაბულში დასახლდა. მოწაფეები დაქანებულ კლდეში სენაკებს კვეთდნენ, სანამ უდაბნო მონასტრებით არ აივსო. ფერდობზე მოძებნეთ ღარები, რომლებითაც წვიმის ყოველი წვეთი აუზში ჩადის. ლეგენდით, დავითმა იერუსალიმში შესვლა ვერ გაბედა და იქიდან ერთი ქვა, ქალაქის მადლის მესამედი, წამოიღო. მისი საფლავი კლდეში ნაკვეთ ტაძარშია.
visitorInfo:
  en: Bring water and closed shoes; vipers live here. Monks' quarters are private.
  ru: 'Возьмите воду и закрытую обувь: здесь водятся гюрзы. В кельи входить нельзя.'
  ka: 'წაიღეთ წყალი და დახურული ფეხსაცმელი: აქ გიურზა ბინადრობს. სენაკებში შესვლა არ შეიძლება.'
