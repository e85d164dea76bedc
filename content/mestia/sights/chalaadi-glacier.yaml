name:
  en: Chalaadi Glacier
  ru: Ледник Чалаади
  ka: ჭალაადის მყინვარი
sightType: nature
lat: 43.12819
lng: 42.71311
osmId: node/2932830629
radiusM: 800
illustration: chalaadi-glacier
photos:
  - file: chalaadi-glacier-1.jpg
    author: Jelger Groeneveld
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Chalaadi_Glacier_and_Mt_Chatintau.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chalaadi_Glacier_and_Mt_Chatintau.jpg?width=1600
description:
  en: |-
    Do not expect pure white. The snout of Chalaadi is grey with rubble carried down from the peaks beside Ushba, and a river the colour of milk rushes out from beneath it. Few glaciers on this side of the Caucasus reach so low. The boulder field that you crossed after the forest lay under ice not many generations ago, and the walk grows longer every year. That clatter is stones sliding off the melting edge.
  ru: |-
    Не ждите белизны. Язык Чалаади сер от обломков, принесённых с вершин рядом с Ушбой, а из-под него вырывается молочная река. Мало какой ледник по эту сторону Кавказа спускается так низко. Поле валунов за лесом ещё несколько поколений назад лежало подо льдом, и путь с каждым годом длиннее. Стук, который вы слышите, издают камни, падающие с тающего края.
  ka: |-
    სითეთრეს ნუ ელით. ჭალაადის ენა უშბის მეზობელი მწვერვალებიდან ჩამოტანილი ნაშალითაა დაფარული, ქვემოდან კი რძისფერი მდინარე გამოდის. კავკასიონის ამ მხარეს ასე დაბლა იშვიათი მყინვარი ჩამოდის. ტყის შემდეგ გამოვლილი ლოდნარი რამდენიმე თაობის წინ ყინულის ქვეშ იყო და გზა ყოველწლიურად გრძელდება. ჩხრიალი მდნარი კიდიდან ჩამოცვენილი ქვების ხმაა.
visitorInfo:
  en: 'Stay well back from the ice and never enter the cave: rocks fall without warning. Carry your passport for the border zone.'
  ru: 'Не подходите ко льду и не входите в грот: камни падают внезапно. Возьмите паспорт, это погранзона.'
  ka: 'ყინულს ნუ მიუახლოვდებით და მღვიმეში ნუ შეხვალთ: ქვები მოულოდნელად ცვივა. იქონიეთ პასპორტი, ეს სასაზღვრო ზონაა.'
