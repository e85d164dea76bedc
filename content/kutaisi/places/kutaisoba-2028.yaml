category: event
name:
  en: Kutaisoba and Gviriloba
  ru: Кутаисоба и Гвирилоба
  ka: ქუთაისობა და გვირილობა
description:
  en: |-
    The city's own holiday fills the centre with concerts and stalls. Its emblem is the daisy, which young women once sold here to raise money for tuberculosis patients.
  ru: |-
    В день города центр заполняют концерты и ярмарки. Его символ — ромашка: когда-то девушки продавали эти цветы в пользу больных туберкулёзом.
  ka: |-
    ქალაქის დღეს ცენტრი კონცერტებითა და გამოფენებით ივსება. მისი სიმბოლო გვირილაა, რომელსაც ოდესღაც ქალიშვილები ჭლექით დაავადებულთა დასახმარებლად ყიდდნენ.
lat: 42.27128
lng: 42.70385
osmId: way/132076228
eventStart: 2028-05-02
eventEnd: 2028-05-02
