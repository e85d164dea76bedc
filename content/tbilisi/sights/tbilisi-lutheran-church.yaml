name:
  en: Lutheran Church of Reconciliation
  ru: Лютеранская церковь Примирения
  ka: შერიგების ლუთერანული ეკლესია
sightType: church
lat: 41.70999
lng: 44.80657
osmId: way/189537334
illustration: church-2
description:
  en: |-
    This plain, bright church stands on the ground of an old German cemetery. The Lutherans of Georgia, descended from Swabian settlers, lost their pastors to Stalin's purges and their homes to deportation, and for half a century had nowhere to worship. After independence a theology professor from Saarbrücken, Gert Hummel, gathered the survivors, put his own money into the building, and stayed on as their bishop. It was consecrated in 1997. Look out for notices of organ and chamber concerts.
  ru: |-
    Эта простая светлая церковь стоит на месте старого немецкого кладбища. Лютеране Грузии, потомки швабских колонистов, потеряли пасторов в годы террора, дома — при депортации и полвека не имели храма. После обретения независимости профессор богословия из Саарбрюккена Герт Хуммель собрал уцелевших, вложил в стройку собственные деньги и остался их епископом. Церковь освятили в 1997 году. Здесь бывают органные концерты.
  ka: |-
    ეს სადა, ნათელი ეკლესია ძველი გერმანული სასაფლაოს ადგილას დგას. საქართველოს ლუთერანებმა, შვაბი კოლონისტების შთამომავლებმა, რეპრესიებისას პასტორები დაკარგეს, გადასახლებისას — სახლები და ნახევარი საუკუნე სალოცავი არ ჰქონდათ. დამოუკიდებლობის აღდგენის შემდეგ საარბრიუკენელმა პროფესორმა გერტ ჰუმელმა მრევლი შემოიკრიბა, მშენებლობას საკუთარი სახსრები მოახმარა და ეპისკოპოსად დარჩა. ტაძარი 1997 წელს აკურთხეს. აქ საორგანო კონცერტებიც იმართება.
