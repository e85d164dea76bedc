category: restaurant
name:
  en: Ornament Express
  ru: Ornament Express
  ka: Ornament Express
description:
  en: |-
    Georgian dishes in the lane just north of the cathedral wall, served into the evening, after the day trippers have left.
  ru: |-
    Грузинские блюда на улочке к северу от соборной стены. Работает и вечером, когда экскурсии уже уехали.
  ka: |-
    ქართული კერძები ტაძრის გალავნის ჩრდილოეთით, პატარა ქუჩაზე. საღამოსაც მუშაობს, როცა ექსკურსიები უკვე წასულია.
lat: 41.84326
lng: 44.72082
osmId: node/5750366221
hoursText: 10:00–23:00
