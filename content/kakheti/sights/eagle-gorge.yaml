name:
  en: Eagle Gorge
  ru: Орлиное ущелье
  ka: არწივის ხეობა
aliases:
  - Artsivi Gorge
  - Eagle Canyon
sightType: nature
lat: 41.49038
lng: 46.0977
osmId: node/4424086003
radiusM: 300
illustration: nature-5
description:
  en: |-
    The fields outside Dedoplistskaro split open without warning into a white limestone canyon. Its rock formed in a warm sea in the age of the dinosaurs. Despite the name, the big birds circling at eye level are mostly griffon vultures, which nest on the ledges; black storks breed here too. Come in late morning, when the warming air lifts them off the cliffs, and stay well back from the rim.
  ru: |-
    Поля за Дедоплисцкаро внезапно раскалывает белый известняковый каньон. Его порода сложилась в тёплом море во времена динозавров. Вопреки названию, большие птицы, парящие на уровне глаз, — в основном белоголовые сипы, гнездящиеся на уступах; живут здесь и чёрные аисты. Приходите ближе к полудню, когда их поднимает тёплый воздух, и держитесь подальше от края.
  ka: |-
    დედოფლისწყაროსთან მინდვრებს მოულოდნელად თეთრი კირქვის კანიონი აპობს. ეს ქანები დინოზავრების ხანაში, თბილ ზღვაში წარმოიქმნა. სახელის მიუხედავად, თვალის სიმაღლეზე მოტრიალე დიდი ფრინველები უმეტესად ორბებია; აქვე ბუდობს ყარყატიც. მოდით შუადღისკენ, როცა მათ თბილი ჰაერი მაღლა ეწევა, და კიდეს მოერიდეთ.
