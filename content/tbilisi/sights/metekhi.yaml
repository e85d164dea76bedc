name:
  en: Metekhi Church
  ru: Храм Метехи
  ka: მეტეხის ტაძარი
aliases:
  - Metekhi Church of the Assumption
  - Vakhtang Gorgasali statue
sightType: church
lat: 41.69015
lng: 44.81125
osmId: way/1064270003
radiusM: 60
illustration: metekhi
photos:
  - file: metekhi-1.jpg
    author: Alexxx1979
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_The_Metekhi_Church_of_Assumption_IMG_8842_1920.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_The_Metekhi_Church_of_Assumption_IMG_8842_1920.jpg?width=1600
  - file: metekhi-2.jpg
    author: Abu Zarr
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Metekhi_Church.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Metekhi_Church.jpg?width=1600
description:
  en: |-
    The bronze horseman on this cliff is King Vakhtang Gorgasali, who ruled in the fifth century and is honoured as the founder of Tbilisi. His nickname comes from the Persian for wolf's head, after the emblem on his helmet. Elguja Amashukeli's statue has been raising its hand to the old town since the 1960s.

    The church beside him was built in the late thirteenth century by King Demetre the Second, within the walls of a royal palace. Georgians call him the Self-Sacrificer. Summoned by an angry Mongol khan, he knew that if he stayed at home his country would be ravaged. So he went, and was beheaded. Walk round to the eastern wall to see the three rounded apses and their carved ornament, a design that was old-fashioned even in his day.

    Under the tsars the rock held a prison, whose inmates included Maxim Gorky. The Soviets pulled that down, and later let a young theatre company perform in the nave. Worship returned in 1988. Of everything that ever crowded this ledge, only the church has kept its place.
  ru: |-
    Бронзовый всадник на скале — царь Вахтанг Горгасали, правивший в пятом веке и почитаемый как основатель Тбилиси. Прозвище по-персидски значит «волчья голова»: такой знак был на его шлеме. Памятник работы Элгуджи Амашукели приветствует старый город с шестидесятых годов.

    Храм рядом построил в конце тринадцатого века, в стенах царского дворца, Деметре Второй, прозванный Самопожертвователем. Разгневанный монгольский хан вызвал его к себе. Царь знал: если не поехать, страну разорят. Он поехал и был обезглавлен. Обойдите храм с востока и посмотрите на три округлые апсиды с резьбой — уже тогда так строили редко.

    В царское время на скале была тюрьма, где сидел Максим Горький. Советская власть её снесла, а в храм позже пустила молодёжный театр. Богослужения вернулись в 1988 году. Из всего, что теснилось на этом уступе, устояла одна церковь.
  ka: |-
    კლდეზე მდგარი ბრინჯაოს მხედარი მეფე ვახტანგ გორგასალია, რომელიც მეხუთე საუკუნეში მეფობდა და თბილისის დამაარსებლად ითვლება. მისი ზედწოდება სპარსულად „მგლისთავას“ ნიშნავს: მუზარადზე მგელი ჰყავდა გამოსახული. ელგუჯა ამაშუკელის ქანდაკება ძველ ქალაქს გასული საუკუნის სამოციანი წლებიდან გადაჰყურებს.

    ტაძარი მეცამეტე საუკუნის ბოლოს, სამეფო სასახლის გალავანში, დემეტრე მეორემ ააგო. მას თავდადებულს უწოდებენ: განრისხებულმა მონღოლმა ყაენმა მეფე ურდოში დაიბარა. დემეტრემ იცოდა, რომ თუ არ წავიდოდა, ქვეყანას ააოხრებდნენ. წავიდა და თავი მოჰკვეთეს. ტაძარს აღმოსავლეთიდან შემოუარეთ და სამი შვერილი, მოჩუქურთმებული აფსიდი ნახეთ — ასე იმ დროსაც იშვიათად აშენებდნენ.

    რუსეთის იმპერიის დროს აქ საპყრობილე იყო, სადაც მაქსიმ გორკიც იჯდა. საბჭოთა ხელისუფლებამ ციხე დაანგრია, ტაძარში კი მოგვიანებით ახალგაზრდული თეატრი განათავსა. ღვთისმსახურება 1988 წელს აღდგა. ამ კლდის ყველა ძველი ნაგებობიდან მხოლოდ ეკლესია გადარჩა.
visitorInfo:
  en: A short, steep approach. The terrace is open to all; dress modestly to go inside.
  ru: Подъём короткий, но крутой. На террасу можно в любой одежде, в храм — в закрытой.
  ka: აღმართი მოკლე, მაგრამ ციცაბოა. ტაძარში შესასვლელად მოკრძალებული ჩაცმულობაა საჭირო.
