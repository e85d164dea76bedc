category: restaurant
name:
  en: Amo Rame
  ru: Амо Раме
  ka: ამო რამე
description:
  en: |-
    A relaxed left-bank café with a following for its small, delicate khinkali, above all those filled with soft nadughi cheese. Order more than seems sensible.
  ru: |-
    Уютное кафе на левом берегу, известное небольшими нежными хинкали, особенно с мягким сыром надуги. Заказывайте с запасом.
  ka: |-
    მყუდრო კაფე მარცხენა სანაპიროზე, ცნობილი პატარა, ნაზი ხინკლით, განსაკუთრებით ნადუღიანით. ჯობია, ცოტა მეტი შეუკვეთოთ.
lat: 41.70741
lng: 44.7987
osmId: node/3872570720
hoursText: 12:00–24:00
