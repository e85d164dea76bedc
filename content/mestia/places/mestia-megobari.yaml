category: bar
name:
  en: Megobari Wine Café
  ru: Винное кафе «Мегобари»
  ka: ღვინის კაფე „მეგობარი“
description:
  en: |-
    Grapes do not ripen at this height, so the wine comes up from the lowlands. This café west of the square is a place to drink it.
  ru: |-
    На такой высоте виноград не вызревает, и вино привозят с равнины. Выпить его можно в этом кафе к западу от площади.
  ka: |-
    ამ სიმაღლეზე ყურძენი არ მწიფს და ღვინო ბარიდან ამოაქვთ. მისი დაგემოვნება ამ კაფეში შეგიძლიათ, მოედნის დასავლეთით.
lat: 43.04299
lng: 42.71995
osmId: node/6719721487
