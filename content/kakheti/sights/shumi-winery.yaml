name:
  en: Shumi Vine Collection
  ru: Коллекция лоз «Шуми»
  ka: „შუმის“ ვაზის კოლექცია
sightType: winery
lat: 41.90063
lng: 45.56733
osmId: node/4679792791
radiusM: 100
illustration: winery-1
description:
  en: |-
    Most vineyards repeat one grape for hectares. In the garden of this Tsinandali winery the variety changes every few steps, for it keeps a living collection of hundreds of Georgian vines, many of them close to vanishing. Compare the leaves, and in September the berries, from green and gold to nearly black. A small museum shows old vessels and tools. Shumi is an old Georgian word for pure, undiluted wine.
  ru: |-
    Обычно один сорт тянется гектарами. В саду этой цинандальской винодельни он меняется через несколько шагов: здесь растут сотни грузинских лоз, многие из которых едва не исчезли. Сравните листья, а в сентябре ягоды, от зелёных и золотых до почти чёрных. В маленьком музее собраны старые сосуды. «Шуми» в старину называли чистое, неразбавленное вино.
  ka: |-
    ჩვეულებრივ ვენახში ერთი ჯიში ჰექტრებზეა გაშენებული. წინანდლის ამ მარნის ბაღში კი ის ყოველ რამდენიმე ნაბიჯში იცვლება: აქ ასობით ქართული ვაზი ხარობს, ბევრი გაქრობის პირას მისული. შეადარეთ ფოთლები, სექტემბერში კი მტევნებიც. პატარა მუზეუმში ძველი ჭურჭელია. „შუმი“ ძველად წმინდა, წყალგაურეველ ღვინოს ერქვა.
