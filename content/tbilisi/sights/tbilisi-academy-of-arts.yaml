name:
  en: Academy of Arts
  ru: Академия художеств
  ka: სამხატვრო აკადემია
aliases:
  - Arshakuni House
  - Tbilisi State Academy of Arts
sightType: architecture
lat: 41.7014
lng: 44.7926
osmId: relation/17405902
radiusM: 60
illustration: palace-1
description:
  en: |-
    From Griboedov Street this seems a respectable European mansion, with a stuccoed front and a projecting glazed bay. The surprise is kept indoors. It was built in the 1850s for Vardan Arshakuni, a rich merchant, who brought craftsmen from Persia to decorate his reception rooms. They covered walls and ceilings with thousands of slivers of mirror, set among painted flowers and carved plaster, and filled the windows with coloured glass. A single candle in there becomes a galaxy.

    That double character, Europe outside and Iran within, is the key to nineteenth-century Tiflis. It made a fitting home for the Academy of Arts, founded in 1922 as one of the first in the Caucasus. The early teachers included Gigo Gabashvili, who painted bazaars and mountain warriors, and Iakob Nikoladze, who had worked in Rodin's studio.

    Nearly every Georgian artist since has climbed these stairs, including the makers of most of the statues in town. Some later taught here; some were thrown out for formalism, which came to be regarded as a distinction. The young people smoking by the door, with paint on their sleeves, are the next chapter.
  ru: |-
    С улицы Грибоедова это добропорядочный европейский особняк с лепниной и застеклённым эркером. Сюрприз спрятан внутри. Дом построили в середине девятнадцатого века для богатого купца Вардана Аршакуни, а парадные комнаты отделывали мастера из Персии. Стены и потолки они покрыли тысячами зеркальных осколков среди росписи и резьбы, в окна вставили цветные стёкла. Одна свеча превращается там в галактику.

    Снаружи Европа, внутри Иран — в этом весь старый Тифлис. Лучшего дома для Академии художеств, основанной в 1922 году, одной из первых на Кавказе, было не найти. Среди первых педагогов были Гиго Габашвили, писавший базары и горцев, и Яков Николадзе, работавший у Родена.

    По этой лестнице поднимался почти каждый грузинский художник, включая авторов большинства городских памятников. Одни потом здесь преподавали, других выгоняли за формализм, что со временем стало считаться отличием. Молодые люди у входа, с краской на рукавах, — следующая глава.
  ka: |-
    გრიბოედოვის ქუჩიდან ეს ჩვეულებრივი ევროპული სასახლეა, ნაძერწი ფასადითა და შემინული ერკერით. მთავარი შიგნით იმალება. სახლი მეცხრამეტე საუკუნის შუა წლებში მდიდარი ვაჭრის, ვარდან არშაკუნისთვის აშენდა, საზეიმო ოთახები კი სპარსეთიდან მოწვეულმა ოსტატებმა მორთეს. კედლები და ჭერი მოხატულობას შორის ჩასმული ათასობით სარკის ნატეხით დაფარეს, ფანჯრებში ფერადი მინები ჩასვეს. იქ ერთი სანთელი ვარსკვლავებით მოჭედილ ცად იქცევა.

    გარეთ ევროპა, შიგნით ირანი — ასეთი იყო ძველი ტფილისი. 1922 წელს დაარსებული, კავკასიაში ერთ-ერთი პირველი სამხატვრო აკადემიისთვის უკეთეს სახლს ვერც იპოვიდნენ. პირველ პედაგოგებს შორის იყვნენ ბაზრებისა და ხევსურების მხატვარი გიგო გაბაშვილი და როდენის სახელოსნოში დაოსტატებული იაკობ ნიკოლაძე.

    ამ კიბეზე თითქმის ყველა ქართველ მხატვარს აუვლია. ზოგი მერე აქვე ასწავლიდა, ზოგი ფორმალიზმისთვის გარიცხეს, რაც დროთა განმავლობაში ღირსებად ჩაითვალა. შესასვლელთან მდგარი ახალგაზრდები, საღებავიანი სახელოებით, ამ ამბის შემდეგი თავია.
visitorInfo:
  en: A working college. Ask at the entrance whether the mirrored halls can be visited.
  ru: Это действующий вуз. Можно ли увидеть зеркальные залы, спросите на входе.
  ka: აკადემია მოქმედი სასწავლებელია. სარკეებიანი დარბაზების ნახვის შესახებ შესასვლელში იკითხეთ.
