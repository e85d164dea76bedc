category: money
title:
  en: Lari, cards and cash
  ru: Лари, карты и наличные
  ka: ლარი, ბარათი და ნაღდი ფული
body:
  en: |-
    The currency is the lari, divided into 100 tetri. Contactless cards work almost everywhere in cities, but you need cash for markets, minibuses and village guesthouses. Withdraw before heading into the mountains, and choose to be charged in lari when a machine offers conversion. At exchange booths, ask exactly how much you will receive before handing anything over. Cards issued by Russian banks generally do not work.
  ru: |-
    Местная валюта — лари; один лари равен 100 тетри. В городах почти везде принимают карты, но выпущенные российскими банками, как правило, не работают. Наличные нужны на рынках, в маршрутках и сельских гостевых домах; снимите их до поездки в горы. В банкомате выбирайте списание в лари. В обменнике сначала спросите, сколько именно получите на руки.
  ka: |-
    ქალაქებში უკონტაქტო ბარათს თითქმის ყველგან იღებენ, მაგრამ ბაზარში, მიკროავტობუსსა და სოფლის საოჯახო სასტუმროში ნაღდი ლარი დაგჭირდებათ. თანხა მთაში წასვლამდე გამოიტანეთ. უცხოური ბარათით სარგებლობისას ბანკომატში ლარით ჩამოჭრა აირჩიეთ. ვალუტის ჯიხურში ჯერ იკითხეთ, ზუსტად რამდენს მიიღებთ. რუსული ბანკების ბარათები, როგორც წესი, არ მუშაობს.
