name:
  en: Mtatsminda Pantheon
  ru: Пантеон Мтацминда
  ka: მთაწმინდის პანთეონი
aliases:
  - Mama Daviti Church
  - Griboedov's grave
  - Могила Грибоедова
sightType: monument
lat: 41.69588
lng: 44.78894
osmId: relation/9841336
radiusM: 70
illustration: church-3
photos:
  - file: mtatsminda-pantheon-1.jpg
    author: А.Мухранов
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Ilia_Chavchavadze_tomb_in_Mtatsminda_Pantheon.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Ilia_Chavchavadze_tomb_in_Mtatsminda_Pantheon.jpg?width=1600
description:
  en: |-
    On this ledge of the Holy Mountain, beside the church of Father David, Georgia buries its poets. Ilia Chavchavadze, Akaki Tsereteli and Vazha-Pshavela are here, with the first president, Zviad Gamsakhurdia, and, awkwardly, Stalin's mother. In a grotto lies the Russian playwright Alexander Griboedov, killed by a mob in Tehran in 1829. His Georgian widow, Nino, was sixteen. She never remarried, and her inscription asks him why her love had to outlive him.
  ru: |-
    На уступе Святой горы, у церкви отца Давида, Грузия хоронит своих поэтов. Здесь Илья Чавчавадзе, Акакий Церетели, Важа-Пшавела, первый президент Звиад Гамсахурдия и, как ни странно, мать Сталина. В гроте лежит Грибоедов, убитый в Тегеране в 1829 году. Его вдове Нине было шестнадцать. Замуж она больше не вышла, а на памятнике написала: «Но для чего пережила тебя любовь моя?»
  ka: |-
    მთაწმინდის ამ ბაქანზე, მამადავითის ტაძართან, საქართველო თავის პოეტებს კრძალავს. აქ განისვენებენ ილია, აკაკი, ვაჟა-ფშაველა, პირველი პრეზიდენტი ზვიად გამსახურდია და, რაოდენ უცნაურიც უნდა იყოს, სტალინის დედა. მღვიმეში 1829 წელს თეირანში მოკლული ალექსანდრე გრიბოედოვი ასვენია. მისი ქვრივი, ნინო ჭავჭავაძე, თექვსმეტი წლის იყო. ის აღარ გათხოვილა, საფლავზე კი წააწერა კითხვა, რატომ იცოცხლა მისმა სიყვარულმა ქმარზე დიდხანს.
visitorInfo:
  en: Get off the funicular at its middle station, or walk up the very steep road.
  ru: Выйдите на средней станции фуникулёра или поднимитесь по очень крутой дороге.
  ka: ჩამოდით ფუნიკულიორის შუა სადგურზე ან ძალიან ციცაბო გზით ფეხით ადით.
