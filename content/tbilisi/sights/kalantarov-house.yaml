name:
  en: Kalantarov House
  ru: Дом Калантарова
  ka: კალანტაროვის სახლი
aliases:
  - Kalantarov Mansion
  - 17 Machabeli Street
sightType: architecture
lat: 41.68977
lng: 44.79965
osmId: relation/2139317
radiusM: 30
illustration: kalantarov-house
description:
  en: |-
    Horseshoe arches, striped walls, a cornice like a row of tiny prayer niches: a piece of Moorish Spain seems to have landed on this corner. The house was built in 1908 for the merchant Mikhail Kalantarov, by the local architect Ghazar Sarkisyan. If it reminds you of the opera house on Rustaveli Avenue, the neighbours have an explanation. Their legend says that Kalantarov was in love with a singer, who would accept him only if he built her a home as splendid as her theatre.

    This is Sololaki, the district where the new rich of Tiflis, many of them Armenian, competed with one another in the decades before the revolution. Their chief weapon was the entrance hall. The one here is the most dazzling of all, its ceiling hung with painted plaster honeycomb.

    The family had thirteen years to enjoy it. After the Soviet takeover in 1921 the mansion was carved up among many households, like nearly every house on these streets. That is why Sololaki looks as it does: palaces with a dozen doorbells, and washing strung above the marble.
  ru: |-
    Подковообразные арки, полосатые стены, карниз из крошечных ниш: на этот угол словно приземлился кусочек мавританской Испании. Дом построил в 1908 году для купца Михаила Калантарова местный архитектор Газар Саркисян. Если он напоминает вам оперный театр, у соседей есть объяснение. По их легенде, Калантаров влюбился в певицу, а та поставила условие: дом не хуже её театра.

    Это Сололаки, район, где перед революцией состязались тифлисские богачи, многие из них армяне. Главным оружием была парадная. Здешняя — самая ослепительная, с потолком в расписных гипсовых сотах.

    Семья прожила здесь всего тринадцать лет. После прихода советской власти в 1921 году особняк поделили между множеством жильцов, как почти все дома на этих улицах. Поэтому Сололаки и выглядит так: дворцы с дюжиной звонков и бельё над мрамором.
  ka: |-
    ნალისებრი თაღები, ზოლიანი კედლები, პაწაწინა ნიშებით შემკული კარნიზი: თითქოს ამ კუთხეში მავრიტანული ესპანეთის ნაწილი დაეშვა. სახლი 1908 წელს ვაჭარ მიხეილ კალანტაროვს თბილისელმა არქიტექტორმა ღაზარ სარქისიანმა აუშენა. თუ ის ოპერის თეატრს გაგონებთ, მეზობლებს ახსნა მზად აქვთ. მათი ლეგენდით, კალანტაროვს მომღერალი შეუყვარდა, ქალმა კი პირობა წაუყენა: სახლი ჩემს თეატრზე ნაკლები არ უნდა იყოსო.

    ეს სოლოლაკია, უბანი, სადაც რევოლუციამდე ტფილისის მდიდრები, მათ შორის ბევრი სომეხი, ერთმანეთს ეჯიბრებოდნენ. მთავარი იარაღი სადარბაზო იყო. აქაური ყველაზე თვალისმომჭრელია, მოხატული თაბაშირის ფიჭით დაფარული ჭერით.

    ოჯახს აქ ცხოვრება ცამეტი წელი დასცალდა. 1921 წელს, გასაბჭოების შემდეგ, სახლი მრავალ მობინადრეს გაუნაწილეს, როგორც ამ ქუჩების თითქმის ყველა შენობა. ამიტომაც არის სოლოლაკი ასეთი: სასახლეები კარზე ჩამწკრივებული ზარებით და მარმარილოს თავზე გაფენილი სარეცხი.
visitorInfo:
  en: A private house, usually locked. Go in only if a resident invites you.
  ru: Дом жилой, парадная обычно заперта. Заходите только по приглашению жильцов.
  ka: სახლი საცხოვრებელია და სადარბაზო ჩვეულებრივ დაკეტილია. შედით მხოლოდ მობინადრეების ნებართვით.
