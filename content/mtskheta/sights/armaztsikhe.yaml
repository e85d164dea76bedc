name:
  en: Armaztsikhe Citadel
  ru: Армазцихе
  ka: არმაზციხე
aliases:
  - Bagineti
  - Armazi
  - Багинети
  - ბაგინეთი
sightType: archaeology
lat: 41.83775
lng: 44.72124
osmId: way/157992650
radiusM: 160
illustration: archaeology-1
photos:
  - file: armaztsikhe-1.jpg
    author: Kober
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Armaztsikhe_archaeological_site_open-air_museum,_Mtskheta,_Georgia_10.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Armaztsikhe_archaeological_site_open-air_museum,_Mtskheta,_Georgia_10.jpg?width=1600
description:
  en: |-
    Before there were churches in Mtskheta, the kings of Iberia ruled from these terraces. The chronicles say that an idol of the god Armazi stood on the hill above, in copper armour and a golden helmet. Pompey's legions took the citadel in 65 BC, and Roman habits stayed: look for the bathhouses, with floors raised on little pillars so that hot air could pass beneath. Nearby are a hall of six columns and a cellar with wine jars still in the ground.
  ru: |-
    Задолго до первых мцхетских церквей цари Иберии правили с этих террас. По летописи, на горе стоял идол Армази в медных доспехах и золотом шлеме. В 65 году до нашей эры цитадель взял Помпей, и римские привычки прижились: найдите бани, где пол поднят на столбики для горячего воздуха. Рядом шестиколонный зал и погреб с врытыми кувшинами.
  ka: |-
    სანამ მცხეთაში ეკლესიები გაჩნდებოდა, იბერიის მეფეები ამ ტერასებიდან მართავდნენ ქვეყანას. მატიანის თანახმად, მთაზე არმაზის კერპი იდგა სპილენძის აბჯრითა და ოქროს ჩაფხუტით. ძველი წელთაღრიცხვის 65 წელს ციხე პომპეუსმა აიღო და რომაული ჩვევებიც დამკვიდრდა: ნახეთ აბანოები, სადაც იატაკი ცხელი ჰაერისთვის სვეტებზეა შემდგარი. იქვეა ექვსსვეტიანი დარბაზი და ქვევრებიანი მარანი.
