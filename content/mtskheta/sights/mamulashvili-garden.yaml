name:
  en: Mamulashvili's Garden
  ru: Сад Мамулашвили
  ka: მამულაშვილის ბაღი
sightType: park
lat: 41.84332
lng: 44.7214
osmId: way/1085659784
radiusM: 35
illustration: park-2
description:
  en: |-
    In a town of kings and saints, this plot belongs to a gardener. Mikheil Mamulashvili was born in Mtskheta in 1873, trained at the gardening school in Tbilisi, and spent eight years tending the grounds of the Russian governor's palace there. In 1907 he opened a flower salon in the capital. His lasting work, though, was this terraced garden at home, a few steps from the cathedral wall.

    It was like a small model of Georgia. Meadow flowers had the same standing here as prize roses, and the beds were furnished with pottery and with churches and forts at doll's-house scale. One memoir, by a guest who was five at the time, simply calls the place paradise.

    Mamulashvili died in 1973, in his hundredth year, and was buried among his plants. He had outlived an empire and two world wars, and shown that arranging flowers could be an art as Georgian as carving stone.
  ru: |-
    В городе царей и святых этот уголок принадлежит садовнику. Михаил Мамулашвили родился в Мцхете в 1873 году, окончил тбилисское училище садоводства и восемь лет работал в саду Воронцовского дворца. В 1907 году он открыл в Тбилиси цветочный салон. Но делом его жизни стал домашний сад на террасах, в двух шагах от собора.

    Получилась Грузия в миниатюре. Луговые цветы были здесь в таком же почёте, как сортовые розы, а клумбы хозяин украшал керамикой и макетами церквей и крепостей. В воспоминаниях человека, которого привезли сюда пятилетним, это место так и названо: рай.

    Мамулашвили умер в 1973 году, на сотом году жизни, и похоронен среди своих растений. Он пережил империю и две мировые войны и доказал, что букет может быть таким же грузинским искусством, как резьба по камню.
  ka: |-
    მეფეთა და წმინდანთა ქალაქში ეს კუთხე მებაღეს ეკუთვნის. მიხეილ მამულაშვილი მცხეთაში 1873 წელს დაიბადა, თბილისის საბაღოსნო სასწავლებელი დაამთავრა და რვა წელი მეფისნაცვლის ბაღში იმუშავა. 1907 წელს თბილისში ყვავილების სალონი გახსნა. მისი ცხოვრების მთავარი საქმე კი ტაძრის გალავანთან, საკუთარ ეზოში გაშენებული ტერასული ბაღი გახდა.

    ბაღი პატარა საქართველოს ჰგავდა. მინდვრის ყვავილს აქ ისეთივე პატივი ჰქონდა, როგორიც ჯიშიან ვარდს, კვლებს კი თიხის ჭურჭელი და ტაძრებისა თუ ციხეების მაკეტები ამშვენებდა. ერთი სტუმარი, რომელიც აქ ხუთი წლისა მოიყვანეს, მოგონებებში ამ ადგილს პირდაპირ სამოთხეს უწოდებს.

    მამულაშვილი 1973 წელს, ოთხმოცდაცხრამეტი წლისა გარდაიცვალა და თავის ბაღში დაკრძალეს. ის იმპერიის დაცემასაც მოესწრო და ორ მსოფლიო ომსაც. თავისი საქმით კი დაამტკიცა, რომ თაიგული ისეთივე ქართული ხელოვნება შეიძლება იყოს, როგორიც ჩუქურთმა.
visitorInfo:
  en: The gate may be shut; ask locally whether the house museum is receiving visitors.
  ru: Ворота бывают закрыты; уточните на месте, принимает ли дом-музей посетителей.
  ka: ჭიშკარი შეიძლება დაკეტილი დაგხვდეთ; ადგილზე იკითხეთ, იღებს თუ არა სახლ-მუზეუმი სტუმრებს.
