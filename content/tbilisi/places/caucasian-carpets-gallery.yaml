category: shop
name:
  en: Caucasian Carpets Gallery
  ru: Галерея кавказских ковров
  ka: კავკასიური ხალიჩების გალერეა
description:
  en: |-
    Old rugs and flat-woven kilims from across the Caucasus, piled high near Sioni Cathedral. Antique pieces need an export permit, so ask before you pay.
  ru: |-
    Старые ковры и килимы со всего Кавказа рядом с собором Сиони. На вывоз антикварных нужно разрешение, спросите до покупки.
  ka: |-
    ძველი ხალიჩები და ფარდაგები მთელი კავკასიიდან, სიონის მახლობლად. ანტიკვარულის გატანას ნებართვა სჭირდება, ყიდვამდე იკითხეთ.
lat: 41.69192
lng: 44.80694
osmId: node/489541875
