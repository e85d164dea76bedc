name:
  en: Narikala Fortress
  ru: Крепость Нарикала
  ka: ნარიყალა
aliases:
  - Narikala Castle
  - Нарикала
  - ნარიყალას ციხე
sightType: fortress
lat: 41.68785
lng: 44.80857
osmId: relation/9820020
radiusM: 80
illustration: narikala
photos:
  - file: narikala-1.jpg
    author: Diego Delso
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Narikala,_Tiflis,_Georgia,_2016-09-29,_DD_91.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Narikala,_Tiflis,_Georgia,_2016-09-29,_DD_91.jpg?width=1600
  - file: narikala-2.jpg
    author: Simon
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Abanotubani_and_Narikala_fortress,_Tbilisi._2011.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Abanotubani_and_Narikala_fortress,_Tbilisi._2011.jpg?width=1600
  - file: narikala-3.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2023-12-02_View_of_Tbilisi_04.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2023-12-02_View_of_Tbilisi_04.jpg?width=1600
description:
  en: |-
    Catch your breath, and look at what this ridge commands: the river, the bridge, the bazaar and every road into town. There has been a fortress here since about the fourth century, before Tbilisi was a capital at all. Its early name was Shuris Tsikhe, the rival fortress. The present one is usually traced to the Mongols, who are said to have called it Narin Kala, the little fortress.

    Everyone who wanted the Caucasus had to take these walls, and then repair them. Arab emirs, Georgian kings, Ottomans and Persians all left their courses of stone and brick, and most of what stands is from the sixteenth and seventeenth centuries. The final blow came from no enemy. In 1827 much of the citadel came down: some accounts blame an earthquake, others an explosion of Russian army gunpowder. The church of Saint Nicholas in the courtyard was rebuilt in the 1990s on medieval foundations.

    Below you lie the bath domes, the cliff of Metekhi and the golden cupola of Sameba. Tbilisi is said to have been sacked dozens of times. The view shows how little difference that made to its appetite for life.
  ru: |-
    Отдышитесь и посмотрите, что видно с этого хребта: река, мост, базар и все дороги в город. Крепость стоит здесь примерно с четвёртого века, когда Тбилиси ещё не был столицей. Сначала её звали Шурисцихе, «крепость-соперница». Нынешнее имя обычно связывают с монголами: «Нарин-кала», малая крепость.

    Каждому, кто хотел владеть Кавказом, приходилось брать эти стены, а потом чинить их. Свою кладку оставили арабские эмиры, грузинские цари, османы и персы; уцелевшее относится в основном к шестнадцатому и семнадцатому векам. Последний удар нанёс не враг: в 1827 году крепость разрушило то ли землетрясение, то ли взрыв русского порохового склада. Церковь Святого Николая во дворе отстроили в девяностые на средневековом фундаменте.

    Под вами купола бань, скала Метехи, а вдали золото Самебы. Говорят, Тбилиси разоряли десятки раз. Отсюда хорошо видно, что вкуса к жизни это у него не отбило.
  ka: |-
    სული მოითქვით და ნახეთ, რას გადაჰყურებს ეს ქედი: მდინარეს, ხიდს, ბაზარს და ქალაქში შემომავალ ყველა გზას. ციხე აქ დაახლოებით მეოთხე საუკუნიდან დგას, როცა თბილისი ჯერ დედაქალაქი არ იყო. თავდაპირველად მას შურისციხე ერქვა. დღევანდელ სახელს ჩვეულებრივ მონღოლებს უკავშირებენ: „ნარინ ყალა“ მცირე ციხეს ნიშნავს.

    ვისაც კავკასიის დაუფლება სურდა, ეს კედლები ჯერ უნდა აეღო, მერე კი შეეკეთებინა. თავისი წყობა დატოვეს არაბმა ამირებმა, ქართველმა მეფეებმა, ოსმალებმა და სპარსელებმა; შემორჩენილი ნაწილი ძირითადად მეთექვსმეტე-მეჩვიდმეტე საუკუნეებისაა. ბოლო დარტყმა მტერს არ მიუყენებია: 1827 წელს ციხე, ერთი ცნობით, მიწისძვრამ დაანგრია, მეორით კი — რუსული ჯარის დენთის საწყობის აფეთქებამ. ეზოში წმინდა ნიკოლოზის ტაძარი ოთხმოცდაათიან წლებში, ძველ საძირკველზე აღადგინეს.

    ქვემოთ აბანოების გუმბათები და მეტეხის კლდეა, მოშორებით სამება ბრწყინავს. ამბობენ, თბილისი მრავალგზის ააოხრესო. აქედან კარგად ჩანს, რომ სიცოცხლის ხალისი ამით არ დაუკარგავს.
visitorInfo:
  en: Steep, uneven paths and walls without railings. Parts of the fortress may be closed for restoration.
  ru: Крутые неровные тропы, стены без перил. Часть крепости может быть закрыта на реставрацию.
  ka: ბილიკები ციცაბო და უსწორმასწოროა, კედლებს მოაჯირი არ აქვს. ციხის ნაწილი შესაძლოა რესტავრაციის გამო დაკეტილი იყოს.
