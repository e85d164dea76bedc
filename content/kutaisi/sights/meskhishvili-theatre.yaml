name:
  en: Meskhishvili Theatre
  ru: Театр имени Месхишвили
  ka: ლადო მესხიშვილის თეატრი
aliases:
  - Kutaisi Drama Theatre
sightType: theatre
lat: 42.27245
lng: 42.70558
osmId: way/1181768304
radiusM: 45
illustration: meskhishvili-theatre
photos:
  - file: meskhishvili-theatre-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_Lado_Meskhishvili_State_Drama_Theatre_in_Kutaisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_Lado_Meskhishvili_State_Drama_Theatre_in_Kutaisi.jpg?width=1600
description:
  en: |-
    With its tall columns and curving arcade, this theatre presides over the square as a cathedral or a town hall would elsewhere. The building is from the 1950s, but the company counts its years from 1861. Under the tsars, a stage was one of the few public places where Georgian could be spoken loudly and beautifully, and audiences came for that as much as for the plot.

    Lado Meskhishvili, whose name it bears, was a medical student turned tragic actor, celebrated for his Hamlet. He led the troupe around the time of the 1905 revolution, and chose plays about tyrants and rebels so pointedly that an evening's performance could end as a political meeting.

    A second great moment came in 1928. The director Kote Marjanishvili, pushed out of his own theatre in Tbilisi, came to Kutaisi with a group of loyal actors and began again. His designer was a young man named Petre Otskheli, whose long, floating figures still look futuristic. Within two years they had conquered Moscow on tour and moved back to the capital. Kutaisi is used to that: it raises the talent, and Tbilisi sends for it.
  ru: |-
    Высокие колонны и полукруглая аркада главенствуют на площади, как в других городах собор или ратуша. Здание построено в пятидесятые, но труппа ведёт счёт с 1861 года. При царях сцена была одним из немногих мест, где грузинская речь звучала громко и красиво, и публика шла за этим не меньше, чем за сюжетом.

    Ладо Месхишвили учился на врача, а стал трагиком и прославился в роли Гамлета. Он возглавлял труппу в пору революции 1905 года и так подбирал пьесы о тиранах и бунтарях, что спектакль мог закончиться митингом.

    Второй взлёт случился в 1928 году. Режиссёр Котэ Марджанишвили, вытесненный из своего тбилисского театра, приехал сюда с верными актёрами и начал заново. Художником у него был юный Петре Оцхели, чьи вытянутые фигуры и сегодня кажутся футуристическими. Через два года они покорили Москву и перебрались в столицу. Кутаиси привык: он растит таланты, а Тбилиси их забирает.
  ka: |-
    მაღალი სვეტებითა და მომრგვალებული თაღნარით ეს თეატრი მოედანზე ისე ბატონობს, როგორც სხვაგან ტაძარი ან რატუშა. შენობა ორმოცდაათიანი წლებისაა, დასი კი ისტორიას 1861 წლიდან ითვლის. მეფის რუსეთში სცენა იმ იშვიათ ადგილთაგანი იყო, სადაც ქართული ხმამაღლა და ლამაზად ისმოდა, და მაყურებელიც ამისთვის მოდიოდა.

    ლადო მესხიშვილი ექიმობას სწავლობდა, მაგრამ ტრაგიკოსი გახდა და ჰამლეტით გაითქვა სახელი. დასს ის 1905 წლის რევოლუციის ხანაში ხელმძღვანელობდა და ტირანებსა და მეამბოხეებზე ისეთ პიესებს არჩევდა, რომ წარმოდგენა შეიძლებოდა მიტინგით დასრულებულიყო.

    მეორე აღმავლობა 1928 წელს დაიწყო. თბილისის თეატრიდან წამოსული კოტე მარჯანიშვილი ერთგულ მსახიობებთან ერთად აქ ჩამოვიდა და ყველაფერი თავიდან დაიწყო. მისი მხატვარი ახალგაზრდა პეტრე ოცხელი იყო, რომლის წაგრძელებული ფიგურები დღესაც მომავლიდან მოსულს ჰგავს. ორ წელიწადში მათ მოსკოვი მოხიბლეს და დედაქალაქში გადავიდნენ. ქუთაისი ამას მიჩვეულია: ნიჭს ის ზრდის, თბილისს კი მიჰყავს.
