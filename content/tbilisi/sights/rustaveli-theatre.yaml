name:
  en: Rustaveli Theatre
  ru: Театр Руставели
  ka: რუსთაველის თეატრი
aliases:
  - Rustaveli National Theatre
  - Kimerioni
sightType: theatre
lat: 41.6996
lng: 44.79755
osmId: relation/19640789
radiusM: 55
illustration: rustaveli-theatre
photos:
  - file: rustaveli-theatre-1.jpg
    author: DDohler
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Rustaveli_National_Theater_in_Georgia_(Europe),_built_19th_century_in_Rococo_style.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Rustaveli_National_Theater_in_Georgia_(Europe),_built_19th_century_in_Rococo_style.jpg?width=1600
description:
  en: |-
    All those garlands, masks and curling window frames were paid for by merchants. The building opened in 1901 as the home of the Artistic Society, with the oil magnate Alexander Mantashev among its backers, and it later became Georgia's leading dramatic stage. Look down as well: the stars in the pavement carry the names of its actors.

    For a brief spell the real drama was in the basement. In 1919, with civil war raging in Russia, independent Georgia filled up with poets and painters. They opened a cafe down there called Kimerioni, and Sergei Sudeikin, Lado Gudiashvili and David Kakabadze covered its walls with murals. Upstairs, the director Sandro Akhmeteli went on to create a fierce, rhythmic, unmistakably Georgian style of acting. He was shot in 1937.

    The company's second great age came with Robert Sturua. His Caucasian Chalk Circle and his Richard the Third, with Ramaz Chkhikvadze in the leading roles, conquered Edinburgh and London in the depths of the Cold War. Audiences who knew no word of Georgian understood perfectly that these were plays about tyranny, by people who knew the subject.
  ru: |-
    За все эти гирлянды, маски и завитки заплатили купцы. Здание открылось в 1901 году как дом Артистического общества, среди меценатов был нефтепромышленник Александр Манташев. Позже оно стало главной драматической сценой Грузии. Посмотрите и под ноги: на звёздах в тротуаре — имена её актёров.

    Одно время главные события шли в подвале. В 1919 году, когда в России бушевала гражданская война, независимая Грузия наполнилась поэтами и художниками. Они открыли внизу кафе «Химериони», а стены расписали Сергей Судейкин, Ладо Гудиашвили и Давид Какабадзе. Наверху режиссёр Сандро Ахметели вскоре создал яростный, ритмичный, истинно грузинский театр. В 1937 году Ахметели был расстрелян.

    Второй расцвет связан с Робертом Стуруа. Его «Кавказский меловой круг» и «Ричард Третий» с Рамазом Чхиквадзе покорили Эдинбург и Лондон в разгар холодной войны. Не зная ни слова по-грузински, зрители понимали: о тирании им рассказывают знатоки.
  ka: |-
    ამ გირლანდების, ნიღბებისა და ხვეულების ფული ვაჭრებმა გადაიხადეს. შენობა 1901 წელს არტისტული საზოგადოებისთვის გაიხსნა; მეცენატებს შორის ნავთობმრეწველი ალექსანდრე მანთაშევიც იყო. მოგვიანებით აქ ქვეყნის მთავარი დრამატული სცენა დამკვიდრდა. ძირსაც დაიხედეთ: ტროტუარის ვარსკვლავებზე მისი მსახიობების სახელები წერია.

    ერთხანს მთავარი ამბები სარდაფში ხდებოდა. 1919 წელს, როცა რუსეთში სამოქალაქო ომი მძვინვარებდა, დამოუკიდებელი საქართველო პოეტებითა და მხატვრებით აივსო. ქვემოთ კაფე „ქიმერიონი“ გაიხსნა, რომლის კედლები სერგეი სუდეიკინმა, ლადო გუდიაშვილმა და დავით კაკაბაძემ მოხატეს. ზემოთ კი სანდრო ახმეტელმა მალე მგზნებარე, რიტმული, ჭეშმარიტად ქართული თეატრი შექმნა. ის 1937 წელს დახვრიტეს.

    მეორე აღმავლობა რობერტ სტურუას უკავშირდება. მისმა „კავკასიურმა ცარცის წრემ“ და „რიჩარდ მესამემ“, რამაზ ჩხიკვაძის მონაწილეობით, ცივი ომის დროს ედინბურგი და ლონდონი დაიპყრო. ქართულის არმცოდნე მაყურებელიც ხვდებოდა, რომ ტირანიაზე მას საქმის მცოდნენი ესაუბრებოდნენ.
