name:
  en: Europe Square
  ru: Площадь Европы
  ka: ევროპის მოედანი
aliases:
  - Medea Statue
  - Статуя Медеи
  - მედეას ძეგლი
sightType: square
lat: 41.6511
lng: 41.6362
osmId: way/96052551
radiusM: 70
illustration: europe-square
photos:
  - file: europe-square-1.jpg
    author: Robot8A
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Dec_2019_08_35_59_112000.jpeg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Dec_2019_08_35_59_112000.jpeg?width=1600
  - file: europe-square-2.jpg
    author: Andrzej Wójtowicz
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_(9461089636).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_(9461089636).jpg?width=1600
description:
  en: |-
    The woman on the tall column is Medea, and the bright thing in her hand is the Golden Fleece. In the Greek myth she is the daughter of the king of Colchis, the land that is now western Georgia. She falls in love with Jason, drugs the serpent that guards her father's treasure, and sails away with the thief. Europe remembers what Euripides made her do afterwards, to her own children. Georgians prefer the earlier chapter, in which she is a princess and a healer.

    The statue, by Davit Khmaladze, was unveiled in 2007, and its cost caused a loud argument in a country that was still very poor. But its message was the government's whole programme: Georgia has been part of Europe's story since that story was first told. The name of the square says it again.

    Now turn slowly and try to date the buildings. Some really are from the oil boom around 1900. Others, including the most fanciful turrets, were added or remodelled in our own century. Batumi has twice rebuilt itself in a hurry, and from here you can see both attempts at once.
  ru: |-
    Женщина на высокой колонне — Медея, а в руке у неё сияет золотое руно. В греческом мифе она дочь царя Колхиды, нынешней Западной Грузии. Медея влюбляется в Ясона, усыпляет змея, стерегущего отцовское сокровище, и уплывает с похитителем. Европа помнит, что она у Еврипида сделала потом с собственными детьми. Грузинам ближе первая глава, где она царевна и целительница.

    Памятник работы Давида Хмаладзе открыли в 2007 году, и его цена вызвала громкие споры в небогатой стране. Зато в нём была вся программа тогдашней власти: Грузия участвует в европейской истории с самого её начала. О том же говорит название площади.

    Теперь медленно повернитесь и попробуйте угадать возраст зданий. Одни действительно помнят нефтяной бум. Другие, включая самые затейливые башенки, построены или переделаны в нашем веке. Батуми дважды спешно отстраивал себя заново, и отсюда видны обе попытки.
  ka: |-
    მაღალ სვეტზე მედეა დგას, ხელში კი ოქროს საწმისი უბრწყინავს. ბერძნულ მითში ის კოლხეთის მეფის ასულია. მედეას იასონი შეუყვარდება, მამის განძის მცველ გველეშაპს დააძინებს და გამტაცებელს ზღვით გაჰყვება. ევროპას ახსოვს, რა ჩაადენინა მას შემდეგ ევრიპიდემ საკუთარი შვილების მიმართ. ქართველებს კი პირველი თავი ურჩევნიათ, სადაც ის მეფის ქალიშვილი და მკურნალია.

    დავით ხმალაძის ქანდაკება 2007 წელს გაიხსნა და მისმა ფასმა ჯერ კიდევ ღარიბ ქვეყანაში დიდი კამათი გამოიწვია. სამაგიეროდ, მასში იმდროინდელი ხელისუფლების მთელი სათქმელი ეტეოდა: საქართველო ევროპის ისტორიაში თავიდანვე მონაწილეობს. ამასვე იმეორებს მოედნის სახელიც.

    ახლა ნელა შემობრუნდით და სცადეთ, შენობების ასაკი გამოიცნოთ. ზოგს მართლაც ახსოვს ნავთობის ბუმი. სხვები, მათ შორის ყველაზე უცნაური კოშკურები, ჩვენს საუკუნეში აშენდა ან გადაკეთდა. ბათუმი ორჯერ აშენდა თავიდან, ორჯერვე ნაჩქარევად, და აქედან ორივე მცდელობა ერთად ჩანს.
