category: seasons
title:
  en: Plan for rain
  ru: Готовьтесь к дождю
  ka: წვიმისთვის მოემზადეთ
body:
  en: |-
    Batumi gets about four times as much rain as London, often in warm downpours that flood the streets for an hour. Autumn is wettest and late spring driest. Carry an umbrella, and use the first clear morning for the Botanical Garden or the cable car. The sea is warm from late June to early October. When the sky opens, order coffee brewed in hot sand and wait like a local.
  ru: |-
    В Батуми выпадает около двух с половиной метров осадков в год, часто тёплыми ливнями. Самое дождливое время — осень, самое сухое — конец весны. Носите зонт, а первое ясное утро отдайте Ботаническому саду или канатной дороге. Море тёплое с конца июня до начала октября. В ливень закажите кофе на песке и переждите по-батумски.
  ka: |-
    ბათუმში წელიწადში დაახლოებით ორ მეტრ-ნახევარი ნალექი მოდის, ხშირად თბილი თავსხმის სახით. ყველაზე წვიმიანი შემოდგომაა, ყველაზე მშრალი კი გაზაფხულის ბოლო. ქოლგა თან იქონიეთ და პირველივე მზიანი დილა ბოტანიკურ ბაღს ან საბაგიროს დაუთმეთ. ზღვა ივნისის ბოლოდან ოქტომბრის დასაწყისამდე თბილია. წვიმას ბათუმურად, ქვიშაზე მოდუღებული ყავით დაელოდეთ.
