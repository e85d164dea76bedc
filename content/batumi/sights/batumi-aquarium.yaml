name:
  en: Batumi Aquarium
  ru: Батумский аквариум
  ka: ბათუმის აკვარიუმი
sightType: museum
lat: 41.64735
lng: 41.62256
osmId: way/405852447
radiusM: 60
illustration: museum-3
description:
  en: |-
    This small aquarium is a survivor from the days when Batumi was a centre of Soviet marine research; the dolphinarium nearby, opened in the 1970s, grew from the same work. The tanks are modest, but the sea outside is one of the strangest on earth. Below roughly two hundred metres the Black Sea has no oxygen at all, so every fish in it lives in a thin layer at the top.
  ru: |-
    Небольшой аквариум остался с тех времён, когда Батуми был центром советских морских исследований; из них же в семидесятые вырос соседний дельфинарий. Экспозиция скромная, зато море рядом удивительное. Глубже примерно двухсот метров в Чёрном море совсем нет кислорода, и вся его рыба живёт в тонком верхнем слое.
  ka: |-
    ეს პატარა აკვარიუმი იმ დროიდან შემორჩა, როცა ბათუმი საზღვაო კვლევების ცენტრი იყო; სამოცდაათიან წლებში იმავე საქმიანობიდან გაჩნდა მეზობელი დელფინარიუმიც. ექსპოზიცია მოკრძალებულია, სამაგიეროდ, თავად ზღვაა საოცარი. დაახლოებით ორას მეტრზე ღრმად შავ ზღვაში ჟანგბადი საერთოდ არ არის და მთელი თევზი თხელ ზედა ფენაში ცხოვრობს.
audioLanguages: []
