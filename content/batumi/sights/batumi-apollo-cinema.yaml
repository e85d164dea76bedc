name:
  en: Apollo Cinema
  ru: Кинотеатр «Аполло»
  ka: კინოთეატრი „აპოლო“
sightType: architecture
lat: 41.65142
lng: 41.63846
osmId: way/322849586
illustration: architecture-1
description:
  en: |-
    Let your eye follow the lines of this facade, and notice how few of them stay straight for long. This is Art Nouveau, which Georgians, like Russians, simply call modern. In the years before the First World War it was the style of everything new, and nothing was newer than moving pictures.

    The Apollo belongs to that first generation of cinemas. Imagine the queue on a wet evening: ships' officers, clerks from the foreign consulates, families of oil agents, speaking half a dozen languages. Silent film was the one entertainment that all of them could follow equally well. Fashions reached Batumi quickly, because they came by steamer, direct from Odessa, Constantinople and Marseille.

    Georgia took to the medium at once. The Lumière programme was shown in Tbilisi in 1896, within a year of Paris, and by 1912 a Georgian had shot a feature-length documentary. The Apollo has been closed, altered and restored since those days, and has hosted the city's art-house film festival. Before you leave, glance at the neighbouring houses: their iron balconies and plaster ornament were paid for by the same short boom.
  ru: |-
    Проследите взглядом за линиями этого фасада: почти ни одна не остаётся прямой надолго. Это модерн. Накануне Первой мировой так строили всё новое, а новее кинематографа не было ничего.

    «Аполло» принадлежит к первому поколению кинотеатров. Представьте очередь в дождливый вечер: судовые офицеры, служащие консульств, семьи нефтяных агентов, полдюжины языков. Немое кино было единственным зрелищем, одинаково понятным всем. Мода доходила до Батума быстро, потому что прибывала пароходом прямо из Одессы, Константинополя и Марселя.

    Грузия полюбила кино сразу. Фильмы Люмьеров показали в Тбилиси в 1896 году, а в 1912-м грузинский оператор уже снял полнометражную документальную картину. С тех пор «Аполло» закрывали, переделывали и восстанавливали, в нём проходил фестиваль авторского кино. Оглянитесь на соседние дома: их кованые балконы и лепнину оплатил тот же недолгий расцвет.
  ka: |-
    თვალი გააყოლეთ ამ ფასადის ხაზებს: თითქმის არცერთი არ რჩება დიდხანს სწორი. ეს მოდერნია. პირველი მსოფლიო ომის წინ ყველაფერ ახალს ამ სტილში აშენებდნენ, კინემატოგრაფზე ახალი კი არაფერი იყო.

    „აპოლო“ კინოთეატრების პირველ თაობას ეკუთვნის. წარმოიდგინეთ რიგი წვიმიან საღამოს: გემის ოფიცრები, საკონსულოების მოხელეები, ნავთობის აგენტების ოჯახები და ხუთი-ექვსი სხვადასხვა ენა. მუნჯი კინო ერთადერთი სანახაობა იყო, რომელიც ყველას ერთნაირად ესმოდა. მოდა ბათუმამდე სწრაფად აღწევდა, რადგან გემით პირდაპირ ოდესიდან, კონსტანტინოპოლიდან და მარსელიდან ჩამოდიოდა.

    საქართველომ კინო მაშინვე შეიყვარა. ლუმიერების ფილმები თბილისში 1896 წელს აჩვენეს, 1912 წელს კი ქართველმა ოპერატორმა უკვე სრულმეტრაჟიანი დოკუმენტური სურათი გადაიღო. მას შემდეგ „აპოლო“ დაკეტეს, გადააკეთეს და აღადგინეს; მან საავტორო კინოს ფესტივალსაც უმასპინძლა. მეზობელ სახლებსაც შეავლეთ თვალი: მათი რკინის აივნები და ნაძერწი მორთულობა იმავე ხანმოკლე აღმავლობის ნაყოფია.
