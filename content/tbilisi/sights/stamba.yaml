name:
  en: Stamba
  ru: Стамба
  ka: სტამბა
aliases:
  - Stamba Hotel
  - Former publishing house
sightType: architecture
lat: 41.70568
lng: 44.78791
osmId: node/5600371936
radiusM: 60
illustration: stamba
description:
  en: |-
    The word stamba means printing house, and for much of the twentieth century this block thundered day and night, turning out the newspapers of Communist Georgia. When the party went, so did the print runs. The building stood half empty until it reopened in 2018, as a hotel that is also an unofficial arts centre.

    Step into the lobby and look straight up. The designers knocked out the floors and left the concrete skeleton bare, five storeys high, with trees and creepers growing through it. The rail that once carried fresh print around the works still runs overhead. At the very top, daylight wobbles through the glass bottom of a pool. The shelves hold tens of thousands of books, which is a neat fate for a factory of propaganda.

    The halls around the courtyard have given space to photography shows, artists' studios and an open-air stage. Photography has deep roots in the city: Dmitri Ermakov was recording its porters, princes and bath attendants on glass plates in the nineteenth century. What Stamba added was a lesson that Tbilisi has taken to heart, that a Soviet relic can be worth more with its scars showing.
  ru: |-
    «Стамба» по-грузински — типография, и большую часть двадцатого века этот квартал грохотал день и ночь, печатая газеты советской Грузии. Вместе с партией исчезли и тиражи. Здание наполовину пустовало, пока в 2018 году не открылось как отель и заодно неофициальный центр искусств.

    Войдите в вестибюль и посмотрите вверх. Перекрытия убрали, оставив голый бетонный каркас высотой в пять этажей, сквозь который растут деревья и лианы. Над головой по-прежнему тянется конвейер, возивший свежие оттиски. На самом верху свет дрожит в стеклянном дне бассейна. На полках десятки тысяч книг — неплохая судьба для фабрики пропаганды.

    Корпуса вокруг двора приютили фотовыставки, мастерские и открытую сцену. У фотографии в городе глубокие корни: ещё в девятнадцатом веке Дмитрий Ермаков снимал здешних носильщиков, князей и банщиков. А «Стамба» преподала Тбилиси урок: советское наследие бывает ценнее, если не прятать его шрамы.
  ka: |-
    მეოცე საუკუნის დიდი ნაწილი ეს კვარტალი დღედაღამ გუგუნებდა: აქ საბჭოთა საქართველოს გაზეთები იბეჭდებოდა. პარტიასთან ერთად ტირაჟებიც გაქრა. შენობა ნახევრად ცარიელი იდგა, სანამ 2018 წელს სასტუმროდ და, ამავე დროს, ხელოვნების არაოფიციალურ ცენტრად არ იქცა.

    ვესტიბიულში შედით და აიხედეთ. გადახურვები მოხსნეს და ხუთი სართულის სიმაღლის ბეტონის შიშველი ჩონჩხი დატოვეს, რომელშიც ხეები და ხვიარები იზრდება. თავზე ისევ გადის კონვეიერი, რომლითაც ახალი ნაბეჭდი გადაჰქონდათ. სულ ზემოთ სინათლე აუზის მინის ფსკერში ლიცლიცებს. თაროებზე ათიათასობით წიგნია — პროპაგანდის ფაბრიკისთვის ურიგო ბედი არ არის.

    ეზოს გარშემო კორპუსებმა ფოტოგამოფენები, სახელოსნოები და ღია სცენა შეიფარა. ფოტოგრაფიას ამ ქალაქში ღრმა ფესვები აქვს: დიმიტრი ერმაკოვი ჯერ კიდევ მეცხრამეტე საუკუნეში იღებდა აქაურ მუშებს, თავადებსა და მექისეებს. „სტამბამ“ კი თბილისს აჩვენა, რომ საბჭოთა მემკვიდრეობა ზოგჯერ უფრო ფასობს, თუ ნაიარევს არ დაუმალავ.
visitorInfo:
  en: A working hotel. The lobby, cafe and courtyard are open to visitors.
  ru: Это действующий отель. В вестибюль, кафе и двор можно зайти свободно.
  ka: სასტუმრო მოქმედია. ვესტიბიულში, კაფესა და ეზოში შესვლა თავისუფალია.
