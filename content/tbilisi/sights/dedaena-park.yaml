name:
  en: Dedaena Park
  ru: Парк Дедаэна
  ka: დედაენის ბაღი
aliases:
  - Deda Ena Park
  - Mother Tongue Monument
sightType: park
lat: 41.70058
lng: 44.80449
osmId: way/174304310
radiusM: 70
illustration: park-1
description:
  en: |-
    The clatter you can probably hear is skateboards. This riverside park is where young Tbilisi spends its summer evenings, with a guitar, a plastic bottle of beer and somebody's dog. If the dog has a tag in its ear, it belongs to everyone: the city vaccinates its strays and lets them go again.

    Deda ena means mother tongue. It is also the title of the primer, first published by Iakob Gogebashvili in 1876, from which Georgian children have learned their thirty-three letters for generations. Find the monument, with its figure of a child beneath a bell. It recalls the fourteenth of April 1978, when a new Soviet constitution was about to strip Georgian of its status as the republic's state language. Thousands of students marched down Rustaveli Avenue, knowing that troops were waiting. Astonishingly, Moscow gave way. The date is now Mother Language Day.

    Listen to the teenagers around you. Their Georgian is peppered with English, and many speak little Russian at all. But the language that their grandparents marched for, related to none outside its own small family, is what they rap, text and flirt in.
  ru: |-
    Стук, который вы, наверное, слышите, — это скейтборды. В этом парке у реки молодой Тбилиси проводит летние вечера: с гитарой, пивом и чьей-нибудь собакой. Если у собаки в ухе бирка, она общая: город прививает бездомных псов и отпускает обратно.

    «Деда эна» значит «родной язык». Так же называется букварь Якоба Гогебашвили, вышедший в 1876 году, по которому поколения детей учили свои тридцать три буквы. Найдите памятник с фигурой ребёнка под колоколом. Он напоминает о 14 апреля 1978 года, когда новая конституция должна была лишить грузинский язык статуса государственного. Тысячи студентов вышли на проспект Руставели, зная, что рядом войска. И Москва, как ни удивительно, уступила. Теперь это День родного языка.

    Прислушайтесь к подросткам. В их речи полно английских слов, а русского многие почти не знают. Но читают рэп, переписываются и флиртуют они на том языке, который отстояли их бабушки и дедушки.
  ka: |-
    ხმაური, რომელიც ალბათ გესმით, სკეიტბორდებისაა. ამ მტკვრისპირა ბაღში ახალგაზრდა თბილისი ზაფხულის საღამოებს ატარებს — გიტარით, ლუდითა და ვიღაცის ძაღლით. თუ ძაღლს ყურზე ნიშანი აქვს, ის ყველასია: ქალაქი უპატრონო ძაღლებს ცრის და ისევ უშვებს.

    ბაღს იაკობ გოგებაშვილის სახელმძღვანელოს სახელი ჰქვია, რომელიც 1876 წელს გამოიცა და რომლითაც თაობებმა ოცდაცამეტი ასო ისწავლეს. მოძებნეთ ძეგლი, ზარის ქვეშ მდგარი ბავშვის ფიგურით. ის 1978 წლის 14 აპრილს გვახსენებს, როცა ახალ კონსტიტუციას ქართულისთვის სახელმწიფო ენის სტატუსი უნდა წაერთმია. ათასობით სტუდენტი რუსთაველზე გამოვიდა, თუმცა იცოდნენ, რომ ჯარი მზადყოფნაში იყო. და მოსკოვმა, გასაოცრად, დათმო. ახლა ეს დედაენის დღეა.

    მოზარდებს ყური დაუგდეთ. მათი მეტყველება ინგლისური სიტყვებითაა სავსე, რუსული კი ბევრმა თითქმის არ იცის. მაგრამ რეპსაც იმ ენაზე კითხულობენ და სიყვარულსაც იმ ენაზე ხსნიან, რომელიც მათმა ბებია-ბაბუებმა დაიცვეს.
