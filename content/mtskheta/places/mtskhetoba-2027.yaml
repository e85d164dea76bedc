category: event
name:
  en: Mtskhetoba
  ru: Мцхетоба
  ka: მცხეთობა-სვეტიცხოვლობა
description:
  en: |-
    The feast of Svetitskhoveli and a national holiday. A solemn liturgy fills the cathedral, then the town turns to folk song, dancing and food stalls. Expect closed roads.
  ru: |-
    Праздник Светицховели и выходной по всей стране. После торжественной литургии в городе песни, танцы и ярмарка. Дороги перекрывают.
  ka: |-
    სვეტიცხოვლის დღესასწაული და უქმე დღე. საზეიმო წირვის შემდეგ ქალაქში სიმღერა, ცეკვა და ბაზრობაა. გზები იკეტება.
lat: 41.84227
lng: 44.72099
osmId: way/20593299
eventStart: 2027-10-14
eventEnd: 2027-10-14
