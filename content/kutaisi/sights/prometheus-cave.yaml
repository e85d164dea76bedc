name:
  en: Prometheus Cave
  ru: Пещера Прометея
  ka: პრომეთეს მღვიმე
aliases:
  - Kumistavi Cave
  - Кумистави
sightType: nature
lat: 42.37736
lng: 42.60103
osmId: node/1132505421
radiusM: 200
illustration: nature-3
photos:
  - file: prometheus-cave-1.jpg
    author: Zysko serhii
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Prometheus_Cave_Natural_Monument._Foto_3.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Prometheus_Cave_Natural_Monument._Foto_3.jpg?width=1600
description:
  en: |-
    Speleologists found this cave near Tskaltubo in the 1980s, and well over a kilometre of it is now open, through halls of stalactites, stone curtains and still pools. When the Soviet Union collapsed and work stopped, a local man guarded the entrance for years with his dog, which is why so little was broken. The name is a modern flourish, borrowed from the Titan whom myth chained to the Caucasus. When water levels allow, you can leave by boat.
  ru: |-
    Спелеологи нашли эту пещеру возле Цхалтубо в восьмидесятые. Для посетителей открыто больше километра залов со сталактитами, каменными занавесями и озёрами. Когда Союз распался и работы встали, вход годами стерёг местный житель с собакой, поэтому натёки уцелели. Имя прикованного к Кавказу титана пещера получила недавно. Если позволяет уровень воды, выбраться можно на лодке.
  ka: |-
    ეს მღვიმე წყალტუბოსთან სპელეოლოგებმა ოთხმოციან წლებში აღმოაჩინეს. დღეს კილომეტრზე გრძელი ბილიკი სტალაქტიტების, ქვის ფარდებისა და ტბების დარბაზებში გადის. საბჭოთა კავშირის დაშლის შემდეგ შესასვლელს წლობით ადგილობრივი კაცი დარაჯობდა ძაღლთან ერთად და ნაღვენთებიც ამიტომ გადარჩა. კავკასიონზე მიჯაჭვული ტიტანის სახელი მღვიმეს ჩვენს დროში დაერქვა. თუ წყლის დონე იძლევა საშუალებას, გარეთ ნავით გამოხვალთ.
visitorInfo:
  en: Visits are normally guided, with many wet steps. It is cool inside all year.
  ru: Обычно пускают с гидом, много мокрых ступеней. Внутри прохладно круглый год.
  ka: შიგნით, როგორც წესი, გიდთან ერთად შედიან; ბევრი სველი საფეხურია. შიგნით მთელი წელი გრილა.
