name:
  en: Smirnov House
  ru: Дом Смирновых
  ka: სმირნოვების სახლი
aliases:
  - Smirnov Museum
  - Caucasian House
  - Кавказский дом
sightType: museum
lat: 41.69036
lng: 44.80139
osmId: node/11245563910
radiusM: 40
illustration: museum-2
description:
  en: |-
    One of the best-preserved drawing rooms of Pushkin's Saint Petersburg is upstairs in this house, more than two thousand kilometres from where it started. It belonged to Alexandra Smirnova-Rosset, a lady-in-waiting with a famously sharp wit, who was a friend of Pushkin, Gogol and Lermontov. Her son Mikhail came to the Caucasus, and in 1876 married Elizaveta Tamamsheva, the granddaughter of an Armenian merchant. This house was the bride's dowry. The groom contributed his mother's furniture, portraits and books.

    So the salon began a second life. Tchaikovsky came and played the piano. Ilia Chavchavadze, the leader of the Georgian national revival, came to talk. The building suited such mixed company: its architect, Otto Simonson, gave it a European face to the street and Tbilisi wooden galleries behind.

    The wonder is that anything survived. In Soviet times the rooms were partitioned into communal flats, yet the family held the collection together for three generations, and finally gave it to Georgia. Had it stayed in Petersburg, it would have had to get through a revolution and a siege. Sometimes the edge of an empire is the safest place for its treasures.
  ru: |-
    Одна из лучше всего сохранившихся гостиных пушкинского Петербурга находится в этом доме, за две с лишним тысячи километров от Невы. Она принадлежала Александре Смирновой-Россет, острой на язык фрейлине, дружившей с Пушкиным, Гоголем и Лермонтовым. Её сын Михаил приехал на Кавказ и в 1876 году женился на Елизавете Тамамшевой, внучке армянского купца. Дом был приданым невесты. Жених привёз материнскую мебель, портреты и книги.

    Так у салона началась вторая жизнь. Чайковский играл здесь на рояле, Илья Чавчавадзе приходил беседовать. Здание подходило такой компании: архитектор Отто Симонсон дал ему европейский фасад и тбилисские деревянные галереи во дворе.

    Удивительно, что всё это уцелело. В советское время комнаты разгородили под коммуналки, но три поколения семьи берегли коллекцию и в конце концов подарили её Грузии. В Петербурге ей пришлось бы пережить революцию и блокаду. Порой окраина империи — самое надёжное место для её сокровищ.
  ka: |-
    პუშკინისდროინდელი პეტერბურგის ერთ-ერთი ყველაზე კარგად შემონახული სასტუმრო ოთახი ამ სახლშია, ნევიდან ორი ათას კილომეტრზე შორს. ის ალექსანდრა სმირნოვა-როსეტს ეკუთვნოდა, ენამახვილ სეფექალს, პუშკინის, გოგოლისა და ლერმონტოვის მეგობარს. მისი ვაჟი მიხეილი კავკასიაში ჩამოვიდა და 1876 წელს სომეხი ვაჭრის შვილიშვილი, ელიზავეტა თამამშევა შეირთო. სახლი პატარძლის მზითევი იყო, სიძემ კი დედის ავეჯი, პორტრეტები და წიგნები ჩამოიტანა.

    ასე დაიწყო სალონის მეორე სიცოცხლე. აქ ჩაიკოვსკი როიალზე უკრავდა, ილია ჭავჭავაძე სასაუბროდ მოდიოდა. შენობაც შეეფერებოდა ასეთ საზოგადოებას: ოტო სიმონსონმა მას ქუჩის მხარეს ევროპული ფასადი გაუკეთა, ეზოში კი — თბილისური ხის აივნები.

    გასაკვირია, რომ ეს ყველაფერი გადარჩა. საბჭოთა დროს ოთახები კომუნალურ ბინებად დატიხრეს, მაგრამ ოჯახის სამმა თაობამ კოლექცია შეინახა და ბოლოს საქართველოს აჩუქა. პეტერბურგში მას რევოლუციისა და ბლოკადის გადატანა მოუწევდა. ზოგჯერ იმპერიის განძისთვის ყველაზე საიმედო ადგილი მისი განაპირა მხარეა.
