name:
  en: Rike Park
  ru: Парк Рике
  ka: რიყის პარკი
sightType: park
lat: 41.69313
lng: 44.8103
osmId: relation/9868102
radiusM: 110
illustration: park-1
photos:
  - file: rike-park-1.jpg
    author: falco
    licence: CC0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_Peace_Bridge_and_Rike_Park.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_Peace_Bridge_and_Rike_Park.jpg?width=1600
description:
  en: |-
    Rike means a bank of river pebbles, and for most of history that is all this was: a shore that flooded every spring, used for markets and for grazing caravan animals. Embankments tamed the river, and the present park was laid out around 2010, with curving paths, fountains and an outsized white grand piano. It offers the best ground-level view of the old town, stacked up the opposite slope. Near the Metekhi end stands a piece of the Berlin Wall, a gift from Germany.
  ru: |-
    «Рике» значит «галечный берег», и веками здесь ничего другого не было: весной берег заливало, а в остальное время тут торговали и держали караванный скот. Набережные укротили реку, и около 2010 года появился парк с фонтанами и огромным белым роялем. Отсюда лучше всего виден старый город на склоне напротив. Ближе к Метехи стоит фрагмент Берлинской стены, подарок Германии.
  ka: |-
    რიყე დიდხანს მართლაც მხოლოდ ქვიანი ნაპირი იყო: გაზაფხულზე წყალი ფარავდა, სხვა დროს კი აქ ვაჭრობდნენ და ქარავნის პირუტყვს აყენებდნენ. მერე მდინარე ჯებირებში მოაქციეს და დაახლოებით 2010 წელს პარკი გაშენდა, შადრევნებითა და უზარმაზარი თეთრი როიალით. აქედან გაღმა ფერდობზე შეფენილი ძველი ქალაქი ხელისგულივით ჩანს. მეტეხის მხარეს ბერლინის კედლის ფრაგმენტი დგას, გერმანიის საჩუქარი.
