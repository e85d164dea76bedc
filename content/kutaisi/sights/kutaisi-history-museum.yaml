name:
  en: Kutaisi State Historical Museum
  ru: Кутаисский исторический музей
  ka: ქუთაისის სახელმწიფო ისტორიული მუზეუმი
aliases:
  - Niko Berdzenishvili Museum
sightType: museum
lat: 42.2687
lng: 42.70401
osmId: relation/8511819
illustration: museum-1
description:
  en: |-
    This building was put up for a bank, and in a sense it is still a strongroom. Behind its facade lie well over a hundred thousand objects, the memory of western Georgia from the Bronze Age onward. The collection began in 1912, with a society of local teachers and scholars who feared that the past was being sold, melted down or left to rot.

    They were just in time. In the following decade the Bolsheviks closed churches all over Imereti and the mountain districts, and stripped them of their valuables. Pieces that reached the museum could be labelled as art, and so survived. That is why a provincial collection has medieval icons in beaten silver and gold, processional crosses, and handwritten gospels that are nearly a thousand years old.

    If you go in, look first for the bronze axes. They are slim and curved, often engraved with animals, and far too elegant for chopping wood. They were made by the people the Greeks called Colchians, some three thousand years ago. Stories about a rich kingdom of metalworkers at the far end of the Black Sea had a solid basis.
  ru: |-
    Это здание строили для банка, и в каком-то смысле оно осталось хранилищем. Внутри больше ста тысяч предметов, память Западной Грузии начиная с бронзового века. Собрание основало в 1912 году общество местных учителей и учёных, которые боялись, что прошлое распродадут, переплавят или сгноят.

    Спохватились они вовремя. Через десять лет большевики стали закрывать храмы Имеретии и горных уездов и изымать ценности. То, что попадало в музей, считалось искусством и потому уцелело. Так в провинциальном собрании оказались чеканные средневековые иконы, выносные кресты и евангелия почти тысячелетней давности.

    Если зайдёте, отыщите бронзовые топоры: тонкие, изогнутые, с гравированными зверями, слишком изящные для колки дров. Около трёх тысяч лет назад их сделал народ, который греки звали колхами. У рассказов о богатом царстве на краю Чёрного моря было прочное основание.
  ka: |-
    ეს შენობა ბანკისთვის აიგო და, გარკვეული აზრით, დღემდე საცავად რჩება. შიგნით ას ათასზე მეტი ნივთია, დასავლეთ საქართველოს მეხსიერება ბრინჯაოს ხანიდან მოყოლებული. კოლექციას 1912 წელს ადგილობრივი მასწავლებლებისა და მეცნიერების საზოგადოებამ ჩაუყარა საფუძველი: ეშინოდათ, წარსული არ გაყიდულიყო, არ გადამდნარიყო ან არ დაღუპულიყო.

    საქმე დროულად წამოიწყეს. ათიოდე წელიწადში ბოლშევიკებმა იმერეთსა და მთაში ეკლესიების დახურვა და განძის ჩამორთმევა დაიწყეს. რაც მუზეუმამდე აღწევდა, ხელოვნების ნიმუშად ითვლებოდა და ასე გადარჩებოდა. ამიტომ ინახება აქ შუა საუკუნეების ჭედური ხატები, საწინამძღვრო ჯვრები და თითქმის ათასი წლის სახარებები.

    თუ შეხვალთ, ჯერ ბრინჯაოს ცულები მოძებნეთ: თხელი, მოხრილი, ცხოველების გამოსახულებებით შემკული, შეშის საჩეხად მეტისმეტად დახვეწილი. ისინი დაახლოებით სამი ათასი წლის წინ კოლხებმა ჩამოასხეს. შავი ზღვის ბოლოში მდებარე მდიდარი სამეფოს ამბავს მყარი საფუძველი ჰქონია.
