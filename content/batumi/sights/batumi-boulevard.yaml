name:
  en: Batumi Boulevard
  ru: Приморский бульвар
  ka: ბათუმის ბულვარი
aliases:
  - Seaside Boulevard
  - Батумский бульвар
sightType: park
lat: 41.6561
lng: 41.63515
osmId: way/1303982910
radiusM: 100
illustration: batumi-boulevard
photos:
  - file: batumi-boulevard-1.jpg
    author: polinakoshkadelik
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_littoral_boulevard_aerial_view.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_littoral_boulevard_aerial_view.jpg?width=1600
  - file: batumi-boulevard-2.jpg
    author: Sosotedrd
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Boulevard_Colonnades.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Boulevard_Colonnades.jpg?width=1600
description:
  en: |-
    Listen to the beach. That rattle after each wave is the sound of pebbles, and in 1881 there was little else here: stones, marsh and the mosquitoes that gave Batumi a grim name for fever. That year the governor commissioned a Prussian gardener named Ressler to plant a seaside walk. He died with the job barely begun, and a Frenchman, Michel d'Alphonse, carried it on.

    Their ally was the climate. This is the wettest large town in Georgia, frost is rare, and almost anything put in the ground will grow. Look inland at the layers they started: palms, pines, glossy magnolias, stands of bamboo. Each later age added its own ornaments. The 1930s contributed a white classical colonnade, like a gateway to the sea. Our century brought cycle lanes and a scattering of playful sculptures, and stretched the promenade to about seven kilometres.

    The boulevard's real achievement is what it has kept away. Towers crowd up behind the trees, but the strip beside the water still belongs to everybody. Towards sunset, much of the city comes out to walk it, slowly, with no intention of arriving anywhere.
  ru: |-
    Прислушайтесь к пляжу. После каждой волны гремит галька, и в 1881 году здесь почти ничего больше не было: камни, болото и комары, из-за которых Батум слыл гнездом лихорадки. В тот год губернатор поручил прусскому садовнику Ресслеру разбить приморскую аллею. Тот умер, едва начав дело, и работу продолжил француз Мишель д’Альфонс.

    Помогал им климат: дождей много, морозы редки, и растёт почти всё. Посмотрите на ярусы зелени: пальмы, сосны, глянцевые магнолии, бамбук. Каждая эпоха добавляла свои украшения. Тридцатые годы оставили белую колоннаду, похожую на ворота в море. Наш век принёс велодорожки, забавные скульптуры и растянул бульвар примерно на семь километров.

    Но главная его заслуга в том, чего он сюда не пустил. Небоскрёбы теснятся за деревьями, а полоса у воды по-прежнему общая. К закату сюда выходит полгорода, чтобы идти медленно и никуда не прийти.
  ka: |-
    ყური დაუგდეთ სანაპიროს. ყოველი ტალღის შემდეგ კენჭები ჩხრიალებს. 1881 წელს აქ სხვა თითქმის არაფერი იყო: ქვები, ჭაობი და კოღოები, რომელთა გამოც ბათუმს ციებიანი ქალაქის სახელი ჰქონდა. იმ წელს გუბერნატორმა პრუსიელ მებაღე რესლერს ზღვისპირა ხეივნის გაშენება დაავალა. ის მალე გარდაიცვალა და საქმე ფრანგმა მიშელ დ’ალფონსმა განაგრძო.

    მათ ჰავა ეხმარებოდათ: წვიმა ბევრია, ყინვა იშვიათი და თითქმის ყველაფერი ხარობს. გახედეთ სიმწვანეს: პალმები, ფიჭვები, პრიალა მაგნოლიები, ბამბუკი. ყოველი ეპოქა თავის სამკაულს ამატებდა. ოცდაათიანმა წლებმა ზღვის კარიბჭესავით თეთრი კოლონადა დატოვა. ჩვენმა საუკუნემ ველობილიკები და სახალისო ქანდაკებები მოიტანა, ბულვარი კი დაახლოებით შვიდ კილომეტრამდე დააგრძელა.

    თუმცა მისი მთავარი დამსახურება ისაა, რაც აქ არ შემოუშვა. ცათამბჯენები ხეების უკან ირევა, წყლისპირა ზოლი კი კვლავ ყველასია. საღამოობით აქ ნახევარი ქალაქი გამოდის, რომ ნელა და უმიზნოდ ისეირნოს.
