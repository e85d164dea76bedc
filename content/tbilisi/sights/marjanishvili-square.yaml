name:
  en: Marjanishvili Square
  ru: Площадь Марджанишвили
  ka: მარჯანიშვილის მოედანი
aliases:
  - Neu-Tiflis
  - German quarter
sightType: square
lat: 41.70918
lng: 44.79753
osmId: way/655419702
radiusM: 60
illustration: square-1
description:
  en: |-
    Two hundred years ago you would be standing in a German village. Families from Württemberg, devout Protestants who believed that the end of the world was near, set out eastwards in 1817 to await it somewhere closer to Mount Ararat. The tsar gave them land on this bank. The world carried on, so they laid out straight streets, planted gardens, and supplied Tiflis with bread, beer, sausages and architects. They called the place Neu-Tiflis.

    Their Lutheran church of Saints Peter and Paul stood on this square. In 1941 Stalin deported most of Georgia's Germans to Central Asia and Siberia, and after the war the church was pulled down, by German prisoners, it is said. A plaque recalls it. The stately curved facades around you were built in its place, and the metro arrived in the 1960s.

    The quarter has never lost its habit of taking in newcomers. Read the signs along the avenue: Turkish barbers and kebab houses, Arabic travel agents, Indian groceries for the medical students. Tbilisi likes to talk about its multicultural past. This crossroads is where to see the present-day version.
  ru: |-
    Двести лет назад вы стояли бы посреди немецкой деревни. Семьи из Вюртемберга, набожные протестанты, ждавшие скорого конца света, в 1817 году двинулись на восток, поближе к Арарату. Царь дал им землю на этом берегу. Конец света не наступил, и они проложили прямые улицы, развели сады и стали снабжать Тифлис хлебом, пивом, колбасой и архитекторами. Колония звалась Ной-Тифлис.

    На этой площади стояла их кирха Петра и Павла. В 1941 году Сталин выслал большинство грузинских немцев в Среднюю Азию и Сибирь, а после войны кирху разобрали — говорят, руками немецких пленных. О ней напоминает памятная доска. На её месте выросли парадные фасады, а в шестидесятые пришло метро.

    Привычку принимать приезжих район не утратил. Почитайте вывески: турецкие парикмахерские и кебабные, арабские турагентства, индийские лавки для студентов-медиков. Тбилиси любит говорить о своём многонациональном прошлом. На этом перекрёстке видно настоящее.
  ka: |-
    ორასი წლის წინ აქ გერმანული სოფლის შუაგულში იდგებოდით. ვიურტემბერგელი ღვთისმოსავი პროტესტანტები, რომლებიც ქვეყნის აღსასრულს ელოდნენ, 1817 წელს აღმოსავლეთისკენ, არარატთან ახლოს წამოვიდნენ. იმპერატორმა მათ მიწა ამ ნაპირზე მისცა. აღსასრული არ დადგა, ამიტომ სწორი ქუჩები გაიყვანეს, ბაღები გააშენეს და ტფილისს პურით, ლუდით, ძეხვითა და არქიტექტორებით ამარაგებდნენ. კოლონიას ნოი-ტიფლისი ერქვა.

    ამ მოედანზე მათი პეტრე-პავლეს კირხე იდგა. 1941 წელს სტალინმა საქართველოს გერმანელების უმეტესობა შუა აზიასა და ციმბირში გადაასახლა, ომის შემდეგ კი ეკლესია დაანგრიეს — ამბობენ, გერმანელი ტყვეების ხელით. მას მემორიალური დაფა გვახსენებს. მის ადგილას საზეიმო ფასადები აღიმართა, სამოციან წლებში კი მეტროც გაიხსნა.

    ჩამოსულების მიღების ჩვევა უბანს არ დაუკარგავს. აბრები წაიკითხეთ: თურქული სადალაქოები და საქაბაბეები, არაბული ტურისტული სააგენტოები, ინდური მაღაზიები. თბილისს თავის მრავალეროვან წარსულზე ლაპარაკი უყვარს. ამ გზაჯვარედინზე მისი აწმყო ჩანს.
