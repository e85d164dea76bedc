name:
  en: Leghvtakhevi Waterfall
  ru: Водопад Легвтахеви
  ka: ლეღვთახევის ჩანჩქერი
aliases:
  - Fig Gorge
  - Инжирное ущелье
sightType: nature
lat: 41.68681
lng: 44.809
osmId: node/1800715289
radiusM: 45
illustration: leghvtakhevi
photos:
  - file: leghvtakhevi-1.jpg
    author: Valen1988
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%D5%8B%D6%80%D5%BE%D5%A5%D5%AA%D5%A8.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%D5%8B%D6%80%D5%BE%D5%A5%D5%AA%D5%A8.jpg?width=1600
description:
  en: |-
    Few capitals keep a waterfall at the end of a side street. This one drops about twenty metres, and on a July afternoon the air beside it is the coolest in the old town. The name Leghvtakhevi means fig gorge, after the trees that are said to have once filled it.

    The stream is the Tsavkisistskali. It comes down from the hills, runs through the Botanical Garden just above your head, and passes the baths on its way to the river. For generations it was put to work. Tanners soaked their hides along its lower course, which is why that stretch was known as Dabakhana, the tannery. Later much of it was covered over, and many townspeople grew up with no idea that the gorge was here. It was uncovered and given its walkways in about 2012.

    Turn your back on the water for a moment and follow the cliffs with your eyes. The tilted layers were once the bed of a sea. Farther down the gorge, houses stand on their very edge, with balconies hung over the drop. Land in the old town was too precious to waste a single step.
  ru: |-
    Редкая столица прячет водопад в конце переулка. Этот падает метров с двадцати, и в июльский полдень прохладнее места в старом городе нет. Легвтахеви значит «инжирное ущелье»: говорят, когда-то оно всё заросло инжиром.

    Речка называется Цавкисисцкали. Она спускается с холмов, пересекает Ботанический сад у вас над головой и мимо бань уходит в Куру. Веками она кормила ремесленников: ниже по течению кожевники вымачивали шкуры, и то место звали Дабаханой, то есть дубильней. Потом русло частично перекрыли, и многие горожане выросли, не подозревая об ущелье. Открыли его и проложили мостки примерно в 2012 году.

    Отвернитесь на минуту от воды и посмотрите на скалы. Эти наклонные пласты когда-то были морским дном. Дальше по ущелью на самой кромке стоят дома с балконами над обрывом: земля в старом городе была слишком дорога, чтобы терять хоть шаг.
  ka: |-
    იშვიათ დედაქალაქს აქვს ჩანჩქერი შუკის ბოლოში. ეს ჩანჩქერი დაახლოებით ოცი მეტრიდან ეშვება და ივლისის შუადღეს ძველ ქალაქში უფრო გრილ ადგილს ვერ იპოვით. ხევს სახელი ლეღვის ხეებმა მისცა, რომლებიც, როგორც ამბობენ, აქ ოდესღაც მრავლად ხარობდა.

    მდინარეს წავკისისწყალი ჰქვია. ის მთებიდან ჩამოდის, თქვენს თავზე ბოტანიკურ ბაღს კვეთს და აბანოების გავლით მტკვარს უერთდება. საუკუნეების მანძილზე ქვემო წელზე დაბაღები ტყავს ალბობდნენ, ამიტომ იმ ადგილს დაბახანას ეძახდნენ. მერე კალაპოტი ნაწილობრივ გადახურეს და ბევრი თბილისელი ისე გაიზარდა, ხევის არსებობა არც იცოდა. ის დაახლოებით 2012 წელს გახსნეს და ბილიკებიც მოაწყვეს.

    წუთით წყალს ზურგი აქციეთ და კლდეებს შეხედეთ. ეს დახრილი შრეები ოდესღაც ზღვის ფსკერი იყო. ქვემოთ, ზედ ქიმზე, სახლები დგას, უფსკრულზე გადმოკიდებული აივნებით: ძველ ქალაქში მიწა მეტისმეტად ძვირი ღირდა, რომ ერთი ნაბიჯიც დაეკარგათ.
visitorInfo:
  en: The walkway is slippery when wet and is sometimes closed because of falling rock.
  ru: Мокрые мостки скользят; из-за камнепадов проход иногда закрывают.
  ka: სველი ბილიკი სრიალებს; ქვათაცვენის გამო გასასვლელი ზოგჯერ იკეტება.
