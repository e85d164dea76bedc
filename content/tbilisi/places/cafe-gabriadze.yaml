category: restaurant
name:
  en: Café Gabriadze
  ru: Кафе Габриадзе
  ka: კაფე „გაბრიაძე“
description:
  en: |-
    The marionette theatre's own café, decorated by Rezo Gabriadze down to the painted furniture. Come for Georgian dishes or cake before a performance.
  ru: |-
    Кафе при театре марионеток, которое Резо Габриадзе оформил сам, вплоть до расписной мебели. Зайдите поужинать перед спектаклем.
  ka: |-
    მარიონეტების თეატრის კაფე, რომელიც რეზო გაბრიაძემ მოხატულ ავეჯამდე თავად გააფორმა. შეიარეთ სპექტაკლამდე სავახშმოდ ან ნამცხვარზე.
lat: 41.69577
lng: 44.80656
osmId: node/2989015851
hoursText: 12:00–23:00
