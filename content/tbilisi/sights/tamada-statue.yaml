name:
  en: The Tamada
  ru: Скульптура «Тамада»
  ka: თამადის ქანდაკება
aliases:
  - Toastmaster statue
sightType: artwork
lat: 41.69068
lng: 44.80771
osmId: node/1431846214
radiusM: 35
illustration: tamada-statue
description:
  en: |-
    This seated man with a drinking horn looks like a piece of modern sculpture, with his smooth limbs and his faraway stare. He is actually a giant copy. The original would fit in the palm of your hand. It was cast in bronze around the seventh century BC, and dug up at Vani in western Georgia, in the land that the Greeks called Colchis.

    Nobody knows who he was meant to be: a god, perhaps, or a priest. But Georgians took one look at the raised horn and recognised him at once. He is a tamada, the master of a feast. At a Georgian table the tamada proposes every toast, in a proper order, to peace, to parents, to the dead, to children not yet born. The job needs eloquence, tact and the ability to drink more than anyone without showing it. Notice that a horn cannot be put down until it is empty.

    Keep him in mind whenever you look at Georgian painting. The long table, the lifted cup and that grave, unsmiling face turn up again and again. Here a feast is a solemn thing.
  ru: |-
    Сидящий человек с рогом похож на современную скульптуру: гладкие формы, отрешённый взгляд. На самом деле это огромная копия. Оригинал поместится на ладони. Его отлили из бронзы примерно в седьмом веке до нашей эры, а нашли в Вани, на западе Грузии, в стране, которую греки звали Колхидой.

    Кого он изображает, неизвестно: может быть, бога или жреца. Но грузины взглянули на поднятый рог и сразу узнали тамаду. За грузинским столом тамада произносит тосты в строгом порядке: за мир, за родителей, за ушедших, за будущих детей. Для этого нужны красноречие, такт и умение пить больше всех, не подавая виду. Заметьте: рог нельзя поставить, пока не допьёшь.

    Вспоминайте его перед грузинскими картинами. Длинный стол, поднятая чаша и серьёзное, без улыбки лицо встретятся вам ещё не раз. Пир здесь — дело торжественное.
  ka: |-
    ყანწიანი მჯდომარე კაცი თანამედროვე ქანდაკებას ჰგავს: გლუვი ფორმები, შორს მიპყრობილი მზერა. სინამდვილეში ეს მრავალჯერ გადიდებული ასლია. დედანი ხელისგულზე დაეტევა. ის ბრინჯაოსგან დაახლოებით ძველი წელთაღრიცხვის მეშვიდე საუკუნეში ჩამოასხეს და ვანში, ძველი კოლხეთის მიწაზე აღმოაჩინეს.

    ვის გამოსახავს, არავინ იცის: შესაძლოა ღვთაებას ან ქურუმს. მაგრამ ქართველებმა აწეულ ყანწს შეხედეს და მაშინვე თამადა იცნეს. სუფრაზე თამადა სადღეგრძელოებს დადგენილი რიგით ამბობს: მშვიდობის, მშობლების, გარდაცვლილების, მომავალი თაობის. ამას მჭევრმეტყველება და ზომიერების გრძნობა სჭირდება, თან ყველაზე მეტი უნდა დალიო და არ შეიმჩნიო. გაითვალისწინეთ: ყანწს ვერ დადგამთ, სანამ არ დაცლით.

    ეს კაცი ქართული ფერწერის დათვალიერებისას გაიხსენეთ. გრძელი სუფრა, აწეული სასმისი და დინჯი, გაუღიმარი სახე კიდევ ბევრჯერ შეგხვდებათ. ლხინი აქ სერიოზული საქმეა.
