name:
  en: Fabrika
  ru: «Фабрика»
  ka: ფაბრიკა
aliases:
  - Fabrika Tbilisi
  - Sewing factory
sightType: architecture
lat: 41.70956
lng: 44.80277
osmId: way/548795814
radiusM: 65
illustration: fabrika
description:
  en: |-
    Start with the outside walls, which have been painted and repainted by street artists until hardly a patch of grey remains. Whatever you photograph today may be gone by next year. Underneath is a Soviet sewing factory, where rows of women once stitched clothes to meet the plan. It fell silent after independence, and stood empty in a neighbourhood that few visitors had any reason to enter.

    In 2016 it reopened as a hostel, with the architects keeping as much as they could: the concrete, the old tiles, the factory signs. But the real invention is the courtyard. Bars, ceramics studios, small shops and shared offices all face inward, and the tables in the middle run together. It is the traditional Tbilisi yard, where neighbours live in each other's pockets, rebuilt for people with laptops.

    Sit for ten minutes and count the languages. You may hear Georgian students, German backpackers, Indian medical students, and Ukrainians, Belarusians and Russians whom war and politics brought here after 2022. The surrounding streets have filled with cafes, and rents have climbed with them. Ask a neighbour about Fabrika, and you will get both halves of that story.
  ru: |-
    Начните с наружных стен: уличные художники расписывают их снова и снова, и серого почти не осталось. То, что вы снимете сегодня, через год может исчезнуть. Под краской — советская швейная фабрика, где ряды работниц когда-то гнали план. После распада Союза она затихла и пустовала в районе, куда приезжим незачем было заходить.

    В 2016 году здесь открыли хостел, сохранив всё, что удалось: бетон, старую плитку, заводские таблички. Но главная находка — двор. Бары, керамические мастерские, лавки и коворкинг смотрят внутрь, а столы посередине сливаются в один. Это тот же тбилисский двор, где соседи живут друг у друга на виду, только для людей с ноутбуками.

    Посидите десять минут и посчитайте языки. Тут грузинские студенты, немецкие туристы, индийские медики, а ещё украинцы, белорусы и россияне, которых привели сюда война и политика. Окрестные улицы заполнились кафе, выросла и аренда. Спросите соседей о «Фабрике» — услышите и хорошее, и плохое.
  ka: |-
    გარე კედლებით დაიწყეთ: ქუჩის მხატვრები მათზე ისევ და ისევ ხატავენ და ნაცრისფერი თითქმის აღარ დარჩა. რასაც დღეს გადაიღებთ, გაისად შეიძლება აღარ დაგხვდეთ. საღებავის ქვეშ საბჭოთა სამკერვალო ფაბრიკაა, სადაც ოდესღაც ქალები გეგმას ასრულებდნენ. საბჭოთა კავშირის დაშლის შემდეგ ის გაჩერდა და ცარიელი იდგა უბანში, სადაც სტუმარს არაფერი ესაქმებოდა.

    2016 წელს აქ ჰოსტელი გაიხსნა; არქიტექტორებმა შეინარჩუნეს ყველაფერი, რაც შეძლეს: ბეტონი, ძველი ფილები, საწარმოს აბრები. მთავარი მიგნება მაინც ეზოა. ბარები, კერამიკის სახელოსნოები, მაღაზიები და საერთო ოფისები შიგნით იყურება, შუაში კი მაგიდები ერთმანეთს ერწყმის. ეს იგივე თბილისური ეზოა, ოღონდ ლეპტოპიანი ხალხისთვის.

    ათი წუთით ჩამოჯექით და ენები დათვალეთ. აქ არიან ქართველი სტუდენტები, გერმანელი მოგზაურები, ინდოელი მედიკოსები, ომისა და პოლიტიკის გამო ჩამოსული უკრაინელები, ბელარუსები და რუსები. გარშემო ქუჩები კაფეებით გაივსო და ქირაც გაძვირდა. მეზობლებს თუ ჰკითხავთ, ქებასაც მოისმენთ და საყვედურსაც.
