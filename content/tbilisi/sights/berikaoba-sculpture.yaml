name:
  en: Berikaoba
  ru: Скульптура «Берикаоба»
  ka: ბერიკაობა
aliases:
  - Dancing figures
  - Берикаоба
sightType: artwork
lat: 41.69646
lng: 44.80679
osmId: node/5602478671
radiusM: 40
illustration: berikaoba-sculpture
description:
  en: |-
    Walk right round this ring of bronze dancers, because it has no front. Knees fly up, bodies bend backwards, and the whole circle seems about to spin off into the traffic. The sculptor is Avtandil Monaselidze, and his subject is one of the oldest kinds of theatre in Georgia.

    Berikaoba is a village carnival, held as winter ends. Young men called berikas put on sheepskins and masks of felt, with horns, ribbons and pumpkin-seed teeth. They go from yard to yard with music, demanding eggs, bread and wine, and smearing the stingy with mud. There is a bride, played by a man, and a groom who is killed and brought back to life, like the fields. The custom is thought to be older than Christianity here, and the players were free to mock landlords, judges and priests. A few villages in Kakheti still keep it up.

    Consider what public sculpture meant for most of the twentieth century: a leader, a pedestal, an outstretched arm. These figures commemorate nobody and point nowhere. They come down among the passers-by, and the usual response is to join in.
  ru: |-
    Обойдите этот бронзовый хоровод кругом: фасада у него нет. Взлетают колени, выгибаются спины, и кажется, что весь круг сейчас унесётся на проезжую часть. Автор — Автандил Монаселидзе, а тема — один из древнейших видов грузинского театра.

    Берикаоба — деревенский карнавал на исходе зимы. Парни-берики надевают овчины и войлочные маски с рогами, лентами и зубами из тыквенных семечек. С музыкой они обходят дворы, требуют яиц, хлеба и вина, а скупых мажут грязью. Есть невеста, которую играет мужчина, и жених, который гибнет и воскресает, как поле весной. Обычай считают дохристианским, и ряженым позволялось высмеивать помещиков, судей и священников. В нескольких сёлах Кахетии он жив до сих пор.

    Вспомните, чем была городская скульптура почти весь двадцатый век: вождь, пьедестал, простёртая рука. Эти фигуры никого не увековечивают и никуда не указывают. Они пляшут среди прохожих, и те обычно пристраиваются рядом.
  ka: |-
    ბრინჯაოს ამ ფერხულს ირგვლივ შემოუარეთ: წინა მხარე მას არ აქვს. მუხლები ჰაერშია, სხეულები იზნიქება და გეჩვენებათ, რომ მთელი წრე ახლავე ქუჩაში გავარდება. ავტორი ავთანდილ მონასელიძეა, თემა კი ქართული თეატრის ერთ-ერთი უძველესი სახეობა.

    ბერიკაობა სოფლის კარნავალია, რომელიც ზამთრის მიწურულს იმართება. ბერიკები ტყაპუჭებს იცვამენ და ნაბდის ნიღბებს იკეთებენ — რქებით, ბაფთებითა და გოგრის თესლის კბილებით. მუსიკით კარდაკარ დადიან, კვერცხს, პურსა და ღვინოს ითხოვენ, ძუნწებს კი ტალახში სვრიან. ჰყავთ პატარძალი, რომელსაც კაცი თამაშობს, და ნეფე, რომელიც კვდება და ყანასავით ცოცხლდება. წესს წინაქრისტიანულად მიიჩნევენ; ბერიკებს ბატონის, მსაჯულისა და მღვდლის გამასხარავებაც ეპატიებოდათ. კახეთის რამდენიმე სოფელში ის დღემდე ცოცხლობს.

    გაიხსენეთ, რა იყო ქალაქის ქანდაკება თითქმის მთელი მეოცე საუკუნე: ბელადი, კვარცხლბეკი, გაწვდილი ხელი. ეს ფიგურები არავის უკვდავყოფენ და არსაით მიუთითებენ. ისინი გამვლელებს შორის ცეკვავენ და გამვლელებიც ხშირად აჰყვებიან.
