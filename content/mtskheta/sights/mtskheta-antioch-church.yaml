name:
  en: Antioch Church
  ru: Церковь Антиохия
  ka: ანტიოქიის ეკლესია
aliases:
  - Antiochia
  - St Stephen's Convent
sightType: church
lat: 41.8413
lng: 44.72446
osmId: way/122012738
radiusM: 50
illustration: church-2
description:
  en: |-
    Just beyond this convent garden the Aragvi runs into the Mtkvari. Tradition holds that the people of Mtskheta were baptised in these waters in the fourth century, by clergy sent from the Roman Empire. The name Antioch probably recalls the great Christian city to which the young Georgian Church once answered, though its patron is Saint Stephen, the first martyr.

    The chronicles credit it to King Archil, who gave thanks here in the fifth century for driving out the Persians. An Arab army burned it in the eighth. What you see is a survivor: one aisle of a larger basilica, closed up and made into a church of its own.

    Compare the walls. Three are of smooth sandstone blocks, while the southern one and the gate tower are patched together from rubble, river stones and brick. You can read prosperity and hard times in the masonry alone. Then look up across the water, where Jvari stands on its cliff.
  ru: |-
    Сразу за монастырским садом Арагви впадает в Куру. По преданию, в этих водах в четвёртом веке священники из Римской империи крестили жителей Мцхеты. Церковь зовут Антиохией, вероятно, в честь города, которому некогда подчинялась молодая Грузинская церковь, хотя посвящена она первомученику Стефану.

    Летописи приписывают её царю Арчилу: в пятом веке он благодарил Бога за изгнание персов. В восьмом веке храм сожгли арабы. Перед вами то, что уцелело: один неф большой базилики, ставший отдельной церковью.

    Сравните стены. Три сложены из гладкого песчаника, а южная стена и надвратная башня собраны из обломков, булыжника и кирпича. По одной кладке видно, где был достаток, а где нужда. А теперь посмотрите за реку: там на скале стоит Джвари.
  ka: |-
    მონასტრის ბაღის მიღმა არაგვი მტკვარს ერთვის. გადმოცემით, მეოთხე საუკუნეში რომის იმპერიიდან ჩამოსულმა მღვდლებმა მცხეთელები სწორედ ამ წყალში მონათლეს. ეკლესიას ანტიოქია, სავარაუდოდ, იმ ქალაქის პატივსაცემად ჰქვია, რომელსაც ახალგაზრდა ქართული ეკლესია ექვემდებარებოდა, თუმცა ტაძარი პირველმოწამე სტეფანეს სახელობისაა.

    მატიანე მის აგებას მეფე არჩილს მიაწერს, რომელმაც მეხუთე საუკუნეში ასე შესწირა მადლობა ღმერთს სპარსელების განდევნისთვის. მერვე საუკუნეში ტაძარი არაბებმა დაწვეს. თქვენ წინაშეა ის, რაც გადარჩა: დიდი ბაზილიკის ერთი ნავი, ცალკე ეკლესიად ქცეული.

    შეადარეთ კედლები. სამი მათგანი თლილი ქვიშაქვისაა, სამხრეთის კედელი და კარიბჭის კოშკი კი ნატეხი ქვით, რიყის ქვითა და აგურითაა ნაშენი. წყობაშივე იკითხება დალხინებაც და გაჭირვებაც. ახლა მდინარის გაღმა აიხედეთ: კლდეზე ჯვრის მონასტერი დგას.
visitorInfo:
  en: 'A working convent: cover your shoulders and knees, and keep to the paths.'
  ru: 'Действующий женский монастырь: прикройте плечи и колени и не сходите с дорожек.'
  ka: 'მოქმედი დედათა მონასტერია: დაიფარეთ მხრები და მუხლები, იარეთ ბილიკებზე.'
