name:
  en: Elene Akhvlediani House Museum
  ru: Дом-музей Елены Ахвледиани
  ka: ელენე ახვლედიანის სახლ-მუზეუმი
sightType: museum
lat: 41.70579
lng: 44.7906
osmId: node/2891332680
illustration: museum-2
description:
  en: |-
    If you have a picture of old Tbilisi in your head, all tumbling roofs, blue balconies and bare winter trees, you probably owe it to the woman who lived in this house. Elene Akhvlediani, known to the whole city as Elichka, studied in Italy and Paris in the 1920s, and had a successful show there before returning in 1927. The director Kote Marjanishvili promptly put her to work designing for the stage.

    Her real subject, though, was the back street. She ignored the famous monuments and painted the houses that leaned against them. Many of those corners have since been demolished, and survive only on her canvases. She kept to them through decades when Soviet art was supposed to celebrate factories.

    Her flat is part studio and part Georgian farmhouse, with a carved wooden pillar, a gallery, and folk pottery among the paintings. It doubled as a concert hall. Heinrich Neuhaus and Sviatoslav Richter both played here, for as many friends as could squeeze in. She died in 1975, having taught a city that its shabbiest streets were its most precious.
  ru: |-
    Если старый Тбилиси для вас — это россыпь крыш, голубые балконы и голые зимние деревья, вы, скорее всего, обязаны этим хозяйке здешней квартиры. Елена Ахвледиани, для всего города Эличка, в двадцатые годы училась в Италии и Париже, с успехом там выставлялась и в 1927 году вернулась. Режиссёр Котэ Марджанишвили сразу позвал её оформлять спектакли.

    Но главной её темой были закоулки. Знаменитым памятникам она предпочитала домики, которые к ним прислонились. Многие из этих уголков снесены и остались только на её холстах. Она оставалась им верна и тогда, когда от художников ждали заводов и строек.

    Квартира — наполовину мастерская, наполовину крестьянский дом: резной столб, антресоли, народная керамика. Она служила и концертным залом: здесь играли Генрих Нейгауз и Святослав Рихтер. Художница умерла в 1975 году, успев убедить город, что самые обшарпанные его улицы — самые драгоценные.
  ka: |-
    თუ ძველი თბილისი თქვენთვის ერთმანეთზე მიყრილი სახურავები, ცისფერი აივნები და ზამთრის შიშველი ხეებია, ამას ალბათ ამ სახლის დიასახლისს უნდა უმადლოდეთ. ელენე ახვლედიანი, მთელი ქალაქისთვის ელიჩკა, ოციან წლებში იტალიასა და პარიზში სწავლობდა, იქ წარმატებული გამოფენაც გამართა და 1927 წელს დაბრუნდა. კოტე მარჯანიშვილმა მაშინვე სპექტაკლების გასაფორმებლად მიიწვია.

    მისი მთავარი თემა მაინც შუკები იყო. სახელგანთქმულ ძეგლებს მათზე მიყრდნობილი პატარა სახლები ერჩია. ბევრი ის კუთხე დაინგრა და მხოლოდ მის ტილოებზეა შემორჩენილი. ამ თემისთვის მაშინაც არ უღალატია, როცა მხატვრებს ქარხნების ხატვას სთხოვდნენ.

    ბინა ნახევრად სახელოსნოა, ნახევრად გლეხური დარბაზი: დედაბოძით, ანტრესოლითა და ხალხური კერამიკით. აქ კონცერტებიც იმართებოდა; უკრავდნენ ჰაინრიხ ნეიჰაუზი და სვიატოსლავ რიხტერი. მხატვარი 1975 წელს გარდაიცვალა. მან ქალაქს დაანახვა, რომ მისი ყველაზე გაცრეცილი ქუჩები ყველაზე ძვირფასია.
