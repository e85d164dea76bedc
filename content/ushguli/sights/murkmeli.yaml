name:
  en: Murkmeli and its Church
  ru: Муркмели и церковь Спаса
  ka: მურყმელი და მაცხოვრის ეკლესია
aliases:
  - Murqmeli
sightType: church
lat: 42.9133
lng: 42.99955
osmId: node/1152554778
radiusM: 120
illustration: church-2
description:
  en: |-
    Ushguli is a community of villages strung along the young Enguri, and Murkmeli is the lowest. Most cars drive straight past, so it is also the quietest. Look at the slopes above the roofs: steep, smooth and almost treeless. In the winter of 1987, after extraordinary snowfall, avalanches swept through Svaneti, and Ushguli was among the communities hit hardest. Across the region some two thousand houses were damaged, and thousands of people had to be resettled.

    The little Church of the Saviour, Matskhvar in Svan, has stood through some nine hundred winters. It is a single room under a pitched roof, easily mistaken for a barn. Yet it was once painted from floor to vault, and on the west wall a Crucifixion survives, with a woman holding a jug to catch Christ's blood.

    She stands for the Church itself, a learned image and an uncommon one. Someone at the very end of this valley knew what painters were doing in the great centres of the Christian world.
  ru: |-
    Ушгули состоит из нескольких сёл вдоль верховьев Ингури, и Муркмели самое нижнее. Машины обычно проезжают мимо, поэтому оно и самое тихое. Взгляните на склоны над крышами: крутые, гладкие, почти безлесные. Зимой 1987 года после небывалых снегопадов по Сванетии прошли лавины, и община Ушгули сильно пострадала. По всему краю было повреждено около двух тысяч домов, тысячи людей пришлось переселить.

    Маленькая церковь Спаса, по-свански Мацхвар, пережила около девятисот зим. Её легко принять за сарай. Но когда-то она была расписана целиком, и на западной стене уцелело Распятие с женщиной, собирающей кровь Христа в кувшин.

    Это олицетворение Церкви, образ редкий и требующий богословских знаний. Кто-то в самом конце долины знал, что пишут мастера в больших центрах христианского мира.
  ka: |-
    უშგული ენგურის სათავეში ჩამწკრივებული სოფლების თემია და მურყმელი მათგან ყველაზე დაბლაა. მანქანები უმეტესად გვერდს უვლიან, ამიტომ ყველაზე წყნარიც არის. სახურავების თავზე ფერდობებს ახედეთ: ციცაბო, გლუვი და თითქმის უტყეოა. 1987 წლის ზამთარში, უჩვეულო თოვის შემდეგ, სვანეთში ზვავები ჩამოწვა და უშგულის თემიც მძიმედ დააზარალა. მთელ მხარეში დაახლოებით ორი ათასი სახლი დაზიანდა და ათასობით ადამიანს საცხოვრებლის შეცვლა მოუხდა.

    მაცხოვრის პატარა ეკლესიამ, სვანურად მაცხვარმა, დაახლოებით ცხრაას ზამთარს გაუძლო. ადვილად შეიძლება ბეღელი გეგონოთ. ოდესღაც კი მთლიანად მოხატული იყო და დასავლეთ კედელზე ჯვარცმაა შემორჩენილი, სადაც ქალი ქრისტეს სისხლს სურაში აგროვებს.

    ის თავად ეკლესიას განასახიერებს, რაც იშვიათი საღვთისმეტყველო სიმბოლოა. ხეობის ბოლოში ვიღაცამ იცოდა, რას ხატავდნენ ქრისტიანული სამყაროს დიდ ცენტრებში.
