name:
  en: Motsameta Monastery
  ru: Монастырь Моцамета
  ka: მოწამეთას მონასტერი
sightType: monastery
lat: 42.28246
lng: 42.75886
osmId: way/217947094
radiusM: 130
illustration: motsameta
photos:
  - file: motsameta-1.jpg
    author: Aldis Dzenovskis
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Motsameta,_Georgia_-_panoramio_(20).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Motsameta,_Georgia_-_panoramio_(20).jpg?width=1600
  - file: motsameta-2.jpg
    author: Jon Gudorf Photography
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Motsameta_monastery_above_river.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Motsameta_monastery_above_river.jpg?width=1600
description:
  en: |-
    The name means martyrs. In the eighth century two brothers, the princes David and Constantine, were captured by an Arab army, refused to give up their faith, and were killed and thrown into the river that loops around this cliff. Legend says that it has been called Tskaltsitela, red water, ever since, and that lions carried the bodies up here. Their relics rest in the church, on a raised shrine beneath which pilgrims crawl three times to ask for help.
  ru: |-
    Название означает «мученики». В восьмом веке братья-князья Давид и Константин попали в плен к арабам, отказались отречься от веры и были брошены в реку, огибающую этот утёс. По легенде, с тех пор она зовётся Цкалцитела, «красная вода», а тела наверх принесли львы. Под ракой с мощами паломники трижды проползают, прося о помощи.
  ka: |-
    მერვე საუკუნეში არგვეთის მთავრები, ძმები დავითი და კონსტანტინე, არაბებმა შეიპყრეს. მათ სარწმუნოება არ უარყვეს, რისთვისაც აწამეს და მდინარეში გადაყარეს. ლეგენდით, ამ კლდის გარშემო მომდინარე წყალს მას შემდეგ ჰქვია წყალწითელა, ცხედრები კი ზემოთ ლომებმა ამოიტანეს. წმინდანთა ნაწილები ტაძარშია დასვენებული; მლოცველები ლუსკუმის ქვეშ სამჯერ გაძვრებიან და შემწეობას ითხოვენ.
