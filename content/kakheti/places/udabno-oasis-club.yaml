category: restaurant
name:
  en: Oasis Club
  ru: Клуб «Оазис»
  ka: კლუბი „ოაზისი“
description:
  en: |-
    Started by Polish travellers in the steppe village of Udabno, this is the natural meal stop on the way to David Gareja. Ask ahead outside summer.
  ru: |-
    Заведение, открытое польскими путешественниками в степном селе Удабно, по дороге в Давид-Гареджи. Вне сезона уточняйте, работает ли.
  ka: |-
    პოლონელი მოგზაურების გახსნილი რესტორანი სოფელ უდაბნოში, დავითგარეჯის გზაზე. არასეზონზე წინასწარ იკითხეთ, მუშაობს თუ არა.
lat: 41.50076
lng: 45.37815
osmId: node/3711793971
