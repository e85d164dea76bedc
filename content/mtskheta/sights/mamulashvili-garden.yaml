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

    People who came as children remember knocking at the gate with a stone hung on a chain. Inside, roses grew overhead and wild flowers underfoot. Between them he set clay jugs, crystals, tiny churches and castles, even a miniature ox cart carrying a wine jar. A young visitor might leave with a flower in a little pot.

    Mamulashvili died in 1973, in his hundredth year, and was buried among his plants. He had outlived an empire and two world wars, and shown that arranging flowers could be an art as Georgian as carving stone.
  ru: |-
    В городе царей и святых этот уголок принадлежит садовнику. Михаил Мамулашвили родился в Мцхете в 1873 году, окончил тбилисское училище садоводства и восемь лет работал в саду при дворце главы Кавказа. В 1907 году он открыл в Тбилиси цветочный салон. Но делом его жизни стал домашний сад на террасах, в двух шагах от собора.

    Те, кто бывал здесь в детстве, помнят, как стучали в ворота камнем на цепочке. Над головой цвели розы, под ногами полевые цветы. Между ними стояли кувшины, кристаллы, крошечные храмы и крепости и даже маленькая арба с квеври. Юный гость мог уйти с цветком в горшочке.

    Мамулашвили умер в 1973 году, на сотом году жизни, и похоронен среди своих растений. Он пережил империю и две мировые войны и доказал, что букет может быть таким же грузинским искусством, как резьба по камню.
  ka: |-
    მეფეთა და წმინდანთა ქალაქში ეს კუთხე მებაღეს ეკუთვნის. მიხეილ მამულაშვილი მცხეთაში 1873 წელს დაიბადა, თბილისის საბაღოსნო სასწავლებელი დაამთავრა და რვა წელი მეფისნაცვლის ბაღში იმუშავა. 1907 წელს თბილისში ყვავილების სალონი გახსნა. მისი ცხოვრების მთავარი საქმე კი ტაძრის გალავანთან, საკუთარ ეზოში გაშენებული ტერასული ბაღი გახდა.

    ვინც აქ ბავშვობაში ყოფილა, ახსოვს, როგორ აკაკუნებდნენ ჭიშკარზე ჯაჭვით დაკიდებული ქვით. თავზე ვარდები ყვაოდა, ფეხქვეშ მინდვრის ყვავილები. მათ შორის დოქები, კრისტალები, პაწაწინა ტაძრები და ციხეები იდგა, ქვევრიანი პატარა ურემიც კი. პატარა სტუმარს შეიძლებოდა ქოთნით ყვავილიც გაჰყოლოდა.

    მამულაშვილი 1973 წელს, ოთხმოცდაცხრამეტი წლისა გარდაიცვალა და თავის ბაღში დაკრძალეს. მან იმპერიაც გადაიტანა, ორი მსოფლიო ომიც და დაამტკიცა, რომ თაიგული ისეთივე ქართული ხელოვნება შეიძლება იყოს, როგორიც ჩუქურთმა.
visitorInfo:
  en: The gate may be shut; ask locally whether the house museum is receiving visitors.
  ru: Ворота бывают закрыты; уточните на месте, принимает ли дом-музей посетителей.
  ka: ჭიშკარი შეიძლება დაკეტილი დაგხვდეთ; ადგილზე იკითხეთ, იღებს თუ არა სახლ-მუზეუმი სტუმრებს.
