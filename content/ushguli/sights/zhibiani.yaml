name:
  en: Zhibiani
  ru: Жибиани
  ka: ჟიბიანი
sightType: street
lat: 42.9165
lng: 43.01675
osmId: node/1152554055
radiusM: 90
illustration: tower-1
description:
  en: |-
    You are standing more than two thousand one hundred metres above the sea, in the top village of one of the highest communities in Europe to be lived in all year. About two hundred people stay in Ushguli through the winter. Snow lies for roughly six months, and the road can be cut for days.

    Everything in these lanes is arranged around that fact. Summer is one long race to make hay, scythed on slopes too steep for machines and sometimes still dragged home on wooden sledges behind oxen. Potatoes grow well, and milk becomes cheese. The mud underfoot is the sign of a working village, so give way to the cows.

    Look at doors and furniture for carved circles and rosettes, old symbols of the sun that local woodworkers still cut. In 1930 the director Mikhail Kalatozov made Ushguli famous with a silent film, Salt for Svanetia, which ends with a road being blasted through the mountains. Today that road brings the guests whose money lets young families stay.
  ru: |-
    Вы стоите на высоте больше двух тысяч ста метров, в верхнем селе одной из самых высоких общин Европы, где живут круглый год. Зимуют в Ушгули около двухсот человек. Снег лежит примерно полгода, и дорогу порой заносит на много дней.

    Этому подчинено всё вокруг. Лето проходит в гонке за сеном: косят там, куда не заедет техника, и иногда до сих пор свозят его на санях, запряжённых волами. Хорошо растёт картофель, из молока делают сыр. Грязь под ногами означает, что село живо, так что уступайте дорогу коровам.

    Поищите на дверях и мебели резные круги и розетки, древние знаки солнца. В 1930 году Михаил Калатозов прославил Ушгули немым фильмом «Соль Сванетии», в финале которого сквозь горы пробивают дорогу. Теперь она привозит гостей, благодаря которым молодые семьи могут остаться.
  ka: |-
    ზღვის დონიდან ორი ათას ას მეტრზე მაღლა დგახართ, ევროპის ერთ-ერთი ყველაზე მაღალი მუდმივი დასახლების ზედა სოფელში. უშგულში დაახლოებით ორასი ადამიანი იზამთრებს. თოვლი თითქმის ნახევარი წელი დევს და გზა ზოგჯერ დღეობით იკეტება.

    აქ ყველაფერი ამას ემორჩილება. ზაფხული თივის დამზადებაში გადის: თიბავენ იქ, სადაც ტექნიკა ვერ ადის, და ზოგჯერ ახლაც ხარებშებმული მარხილით ჩამოაქვთ. კარგად მოდის კარტოფილი, რძისგან ყველი ამოჰყავთ. ფეხქვეშ ტალახი იმის ნიშანია, რომ სოფელი ცოცხალია, ამიტომ ძროხებს გზა დაუთმეთ.

    კარებსა და ავეჯზე მოძებნეთ ამოკვეთილი წრეები და ვარდულები, მზის ძველი ნიშნები. 1930 წელს მიხეილ კალატოზიშვილმა უშგულს სახელი მუნჯი ფილმით „ჯიმ შვანთე“ გაუთქვა, რომლის ბოლოსაც მთებში გზა გაჰყავთ. დღეს ამ გზით სტუმრები მოდიან, რომელთა წყალობითაც ახალგაზრდა ოჯახები სოფელში რჩებიან.
