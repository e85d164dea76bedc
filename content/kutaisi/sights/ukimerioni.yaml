name:
  en: Ukimerioni Citadel
  ru: Цитадель Укимериони
  ka: უქიმერიონის ციხე
aliases:
  - Kutaisi Fortress
  - Кутаисская крепость
sightType: fortress
lat: 42.27736
lng: 42.70548
osmId: way/1187622527
radiusM: 45
illustration: fortress-2
photos:
  - file: kutaisi-panorama-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_View_of_Kutaisi_from_the_Ukimerioni_Fortress.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_View_of_Kutaisi_from_the_Ukimerioni_Fortress.jpg?width=1600
description:
  en: |-
    These broken walls in the grass are far older than the cathedral beside them. The Byzantine historian Procopius mentions a fortress of this name in the sixth century, though scholars disagree on whether he meant this one. People had lived on the hill long before he wrote. Among the foundations were a palace, a church and cellars. For a time, when Tbilisi was in the hands of Muslim emirs, this was the seat of the kings of all Georgia. A sixteen-year-old named David took the crown in Kutaisi in 1089, and earned the title of the Builder.

    So why is so little left? The answer is that the stronghold was too good. An Ottoman garrison held it for about a century and dominated the town from here. In 1770 King Solomon the First finally drove them out with the help of Russian cannon, and the defences were then demolished, so that no enemy could ever settle in again.

    Find a safe spot facing the valley. The river, the bridges and every road into town are in plain sight, and on a clear day the Lesser Caucasus closes the horizon. The sentries missed nothing.
  ru: |-
    Эти обломки стен в траве намного старше соседнего собора. Крепость с таким именем упоминает в шестом веке византийский историк Прокопий, хотя учёные спорят, о ней ли речь. Люди жили на холме задолго до него. Здесь были дворец, церковь и погреба. Пока Тбилиси принадлежал эмирам, отсюда правили цари всей Грузии. В 1089 году в Кутаиси принял корону шестнадцатилетний Давид, которого потом назовут Строителем.

    Почему же осталось так мало? Крепость была слишком хороша. Около ста лет в ней сидел османский гарнизон и держал город в страхе. В 1770 году царь Соломон Первый выбил его с помощью русских пушек, после чего укрепления разрушили, чтобы враг больше не мог в них закрепиться.

    Найдите безопасное место с видом на долину. Река, мосты и все дороги в город как на ладони, а в ясный день горизонт замыкает Малый Кавказ. От часовых не ускользало ничего.
  ka: |-
    ბალახში ჩაფლული ეს კედლები გვერდით მდგარ ტაძარზე ბევრად ძველია. ამ სახელის ციხეს ბიზანტიელი ისტორიკოსი პროკოპი მეექვსე საუკუნეში იხსენიებს, თუმცა მეცნიერები დავობენ, სწორედ ამ ციხეს გულისხმობდა თუ არა. გორაზე ხალხი გაცილებით ადრეც ცხოვრობდა. აქ სასახლე, ეკლესია და მარნები იყო. სანამ თბილისი ამირებს ეჭირათ, ერთიანი საქართველოს მეფეები აქ ისხდნენ. 1089 წელს ქუთაისში თექვსმეტი წლის დავითი გამეფდა, რომელსაც შემდეგ აღმაშენებელი უწოდეს.

    მაშ, რატომ შემორჩა ასე ცოტა? ციხე მეტისმეტად კარგი იყო. დაახლოებით ასი წელი მასში ოსმალთა გარნიზონი იდგა და ქალაქს აქედან იმორჩილებდა. 1770 წელს სოლომონ პირველმა ისინი რუსული ზარბაზნების დახმარებით განდევნა, სიმაგრე კი დაანგრიეს, რომ მტერს აქ ფეხი ვეღარასოდეს მოეკიდებინა.

    იპოვეთ უსაფრთხო ადგილი და ხეობას გადახედეთ. მდინარე, ხიდები და ქალაქში შემომავალი ყველა გზა ხელისგულივით ჩანს, მოწმენდილ დღეს კი ჰორიზონტს მცირე კავკასიონი კეტავს. გუშაგებს არაფერი გამოეპარებოდათ.
visitorInfo:
  en: There are unfenced drops; keep children close.
  ru: Есть неогороженные обрывы; не отпускайте детей.
  ka: ზოგან შემოუღობავი ხრამია; ბავშვებს თვალი ადევნეთ.
