name:
  en: Apollo Cinema
  ru: Кинотеатр «Аполло»
  ka: კინოთეატრი „აპოლო“
sightType: architecture
lat: 41.71545
lng: 44.79351
osmId: way/462898536
illustration: architecture-1
description:
  en: |-
    Moving pictures reached Tiflis in 1896, less than a year after the Lumière brothers' first show in Paris, and the city was smitten. The Apollo, opened in 1909, was its grandest electric theatre, and is a rare survivor among Europe's purpose-built cinemas of that age. The facade is pure Art Nouveau, all curves, wreaths and masks. This avenue was once lined with picture houses, and Georgia's film studio grew up along it too. Admire it from the pavement; its doors have mostly been shut in recent years.
  ru: |-
    Кино добралось до Тифлиса в 1896 году, меньше чем через год после первого сеанса Люмьеров, и город потерял голову. «Аполло», открытый в 1909-м, был самым роскошным здешним электротеатром; кинозданий такого возраста в Европе осталось мало. Фасад — чистый модерн с изгибами, венками и масками. Когда-то кинотеатры шли вдоль всего проспекта. Любуйтесь с тротуара: в последние годы двери чаще закрыты.
  ka: |-
    კინო ტფილისში 1896 წელს ჩამოვიდა, ლუმიერების პირველი სეანსიდან წელიწადზე ნაკლებ დროში, და ქალაქი მოაჯადოვა. 1909 წელს გახსნილი „აპოლო“ აქაური ყველაზე მდიდრული ელექტროთეატრი იყო; ამ ასაკის კინოშენობა ევროპაში ცოტაა შემორჩენილი. ფასადი წმინდა მოდერნია, ხვეულებით, გვირგვინებითა და ნიღბებით. ოდესღაც კინოთეატრები მთელ გამზირს მიუყვებოდა. შენობა გარედან დაათვალიერეთ: ბოლო წლებში კარი უმეტესად დაკეტილია.
