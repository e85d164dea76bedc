name:
  en: Bridge of Peace
  ru: Мост Мира
  ka: მშვიდობის ხიდი
aliases:
  - Peace Bridge
sightType: bridge
lat: 41.69298
lng: 44.80826
osmId: way/125589004
radiusM: 70
illustration: bridge-of-peace
photos:
  - file: bridge-of-peace-1.jpg
    author: falco
    licence: CC0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_Peace_Bridge_and_Kura_River_by_Falco.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_Peace_Bridge_and_Kura_River_by_Falco.jpg?width=1600
description:
  en: |-
    The wave of glass and steel above this footbridge caused one of Tbilisi's great arguments. It opened in 2010, designed by the Italian architect Michele De Lucchi, and its parts were brought from Italy by lorry. Supporters saw a country that had left the dark, powerless 1990s behind. Opponents saw a spaceship parked among their churches. Both sides now bring their visitors here.

    The water beneath is the Mtkvari, known abroad as the Kura. It rises in Turkey and ends in the Caspian Sea, and the narrow gap it cuts between the hills is the reason for the city: whoever held this crossing controlled the road through the Caucasus. From the middle of the span you can pick out Narikala fortress on its ridge, and Metekhi church on the cliff facing it.

    After dark the canopy ripples with thousands of small lights. Their designer, Philippe Martinaud, hid a message in the display. In Morse code, it spells out the chemical elements of the human body, the one thing that everybody crossing has in common.
  ru: |-
    Волна из стекла и стали над этим мостом поссорила пол-Тбилиси. Мост открыли в 2010 году, спроектировал его итальянец Микеле Де Лукки, а детали везли из Италии грузовиками. Одни увидели страну, оставившую позади тёмные девяностые. Другие — космический корабль посреди старых церквей. Теперь и те и другие приводят сюда гостей.

    Внизу течёт Мтквари, она же Кура. Река начинается в Турции и впадает в Каспий, а её теснине город обязан своим существованием: кто держал переправу, тот держал дорогу через Кавказ. С середины моста видны крепость Нарикала на хребте и храм Метехи на скале напротив.

    Вечером по навесу бегут тысячи огней. Художник по свету Филипп Мартино спрятал в них послание: азбукой Морзе передаются химические элементы человеческого тела — то, что объединяет всех идущих по мосту.
  ka: |-
    მინისა და ფოლადის ამ ტალღამ თბილისში დიდი კამათი გამოიწვია. ხიდი 2010 წელს გაიხსნა; ის იტალიელმა მიკელე დე ლუკიმ დააპროექტა, ნაწილები კი იტალიიდან სატვირთოებით ჩამოიტანეს. ერთნი მასში ბნელ ოთხმოცდაათიანებს გამოქცეულ ქვეყანას ხედავდნენ, მეორენი — ძველ ტაძრებს შორის დაშვებულ კოსმოსურ ხომალდს. დღეს აქ სტუმრები ერთებსაც მოჰყავთ და მეორეებსაც.

    ქვემოთ მტკვარი მიედინება, რომელიც სათავეს თურქეთში იღებს და კასპიის ზღვას ერთვის. ქალაქი სწორედ მისმა ვიწრობმა გააჩინა: ვისაც ეს გადასასვლელი ეჭირა, კავკასიის გზასაც ის აკონტროლებდა. ხიდის შუიდან ქედზე ნარიყალა მოჩანს, მის პირდაპირ, კლდეზე კი — მეტეხი.

    საღამოს სახურავზე ათასობით ნათურა ციმციმებს. განათების ავტორმა, ფილიპ მარტინომ, მათში გზავნილი დამალა: მორზეს ანბანით გადმოიცემა ადამიანის სხეულის ქიმიური ელემენტები — ის, რაც ყველა გამვლელს აერთიანებს.
