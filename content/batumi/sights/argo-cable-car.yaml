name:
  en: Argo Cable Car, Upper Station
  ru: Канатная дорога «Арго», верхняя станция
  ka: საბაგირო „არგო“, ზედა სადგური
aliases:
  - Anuria Hill
  - Гора Анурия
sightType: cableway
lat: 41.62568
lng: 41.6557
osmId: node/3607764093
radiusM: 100
illustration: cableway-1
photos:
  - file: argo-cable-car-1.jpg
    author: Mikhail Kryshen
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_aerial_tramway.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_aerial_tramway.jpg?width=1600
description:
  en: |-
    From this terrace the plan of Batumi is easy to read: the hook of the bay, the oil terminal, the low grid of the old town and the wall of towers along the beach. The cabins, named after Jason's ship, travel about two and a half kilometres from the harbour, passing over backyards and mandarin gardens. On a very clear day, look north across the water for the snows of the Greater Caucasus.
  ru: |-
    С этой террасы Батуми читается как карта: крюк бухты, нефтяной терминал, низкие кварталы старого города и стена башен вдоль пляжа. Кабины дороги, названной в честь корабля Ясона, проходят от порта около двух с половиной километров над дворами и мандариновыми садами. В очень ясный день за морем видны снега Большого Кавказа.
  ka: |-
    ამ ტერასიდან ბათუმი რუკასავით იკითხება: ყურის რკალი, ნავთობტერმინალი, ძველი ქალაქის დაბალი უბნები და პლაჟის გასწვრივ აღმართული კოშკები. იასონის ხომალდის სახელობის საბაგირო პორტიდან დაახლოებით ორ კილომეტრ-ნახევარს ეზოებისა და მანდარინის ბაღების თავზე გადის. ძალიან მოწმენდილ დღეს ზღვის გადაღმა კავკასიონის თოვლიანი მწვერვალებიც ჩანს.
visitorInfo:
  en: The lower station is on the harbour front. Strong wind can stop the cabins.
  ru: Нижняя станция находится у порта. В сильный ветер дорогу останавливают.
  ka: ქვედა სადგური პორტთანაა. ძლიერი ქარის დროს საბაგირო ჩერდება.
