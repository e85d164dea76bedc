category: restaurant
name:
  en: Kiwi Vegan Café
  ru: Веганское кафе «Киви»
  ka: ვეგანური კაფე „კივი“
description:
  en: |-
    A long-running, entirely vegan café in Sololaki, with wraps, burgers and soups at modest prices. Useful on the day you cannot face more cheese.
  ru: |-
    Давно работающее веганское кафе в Сололаки: роллы, бургеры и супы по скромным ценам. Выручит, когда сыра больше не хочется.
  ka: |-
    სოლოლაკის ძველი ვეგანური კაფე: რულეტები, ბურგერები და წვნიანები ხელმისაწვდომ ფასად. გამოგადგებათ, როცა ყველი მოგბეზრდებათ.
lat: 41.69183
lng: 44.79993
osmId: node/4032003789
hoursText: 12:00–23:00
