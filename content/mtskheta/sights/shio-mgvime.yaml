name:
  en: Shio-Mgvime Monastery
  ru: Шио-Мгвимский монастырь
  ka: შიომღვიმის მონასტერი
aliases:
  - Shiomghvime
  - Шиомгвиме
sightType: monastery
lat: 41.86237
lng: 44.64049
osmId: relation/17883776
radiusM: 200
illustration: shio-mgvime
photos:
  - file: shio-mgvime-1.jpg
    author: Alexey Komarov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Shio-Mgvime_monastery,_June,_2018-1.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Shio-Mgvime_monastery,_June,_2018-1.jpg?width=1600
description:
  en: |-
    Look up at the pale cliffs: the dark holes are hermits' cells. Shio, one of the thirteen Assyrian Fathers who brought monastic life to Georgia in the sixth century, settled in this dry ravine and spent his last years at the bottom of a cave. The name means Shio's cave, and pilgrims still pray at his tomb. The low domed church of John the Baptist goes back to his century; the higher church was commissioned by David the Builder.
  ru: |-
    Взгляните на светлые обрывы: тёмные отверстия в них были кельями отшельников. Шио, один из тринадцати ассирийских отцов шестого века, поселился в этом сухом ущелье и последние годы провёл на дне пещеры. Название и значит «пещера Шио», у его гробницы молятся до сих пор. Приземистая церковь Иоанна Крестителя восходит к его времени, верхний храм заложен по воле Давида Строителя.
  ka: |-
    ახედეთ ღია ფერის კლდეებს: მუქი ხვრელები განდეგილთა სენაკებია. შიო, მეექვსე საუკუნის ცამეტ ასურელ მამათაგან ერთ-ერთი, ამ უწყლო ხევში დასახლდა და ბოლო წლები მღვიმის ფსკერზე გაატარა. მის საფლავთან დღესაც ლოცულობენ. იოანე ნათლისმცემლის დაბალი გუმბათიანი ეკლესია მისივე საუკუნისაა, ზედა ტაძარი კი დავით აღმაშენებლის ბრძანებით აიგო.
