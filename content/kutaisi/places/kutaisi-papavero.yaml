category: restaurant
name:
  en: Papavero
  ru: Папаверо
  ka: პაპავერო
description:
  en: |-
    An atmospheric dining room in the restored old quarter, mixing Georgian dishes with pasta and other European plates. Handy when a group cannot agree.
  ru: |-
    Атмосферный зал в старом квартале, где грузинские блюда соседствуют с пастой. Выручает, когда компания не может договориться.
  ka: |-
    სასიამოვნო დარბაზი ძველ უბანში, სადაც ქართულ კერძებთან ერთად პასტაცაა. გამოგადგებათ, როცა მეგობრები ვერ თანხმდებიან.
lat: 42.26998
lng: 42.70212
osmId: node/4391815793
