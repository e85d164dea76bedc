name:
  en: Orta Jame Mosque
  ru: Мечеть Орта Джаме
  ka: ორთა ჯამე
aliases:
  - Batumi Central Mosque
  - Батумская мечеть
sightType: mosque
lat: 41.64875
lng: 41.64375
osmId: way/322848695
illustration: mosque-1
photos:
  - file: batumi-mosque-1.jpg
    author: Andrew Milligan sumo
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Central_Mosque,_Georgia_(51312186964).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Central_Mosque,_Georgia_(51312186964).jpg?width=1600
description:
  en: |-
    The name Orta Jame means the mosque in the middle. It once stood between two others; both are gone, and the name now measures what is missing. Above the plain white walls you can see a gilded dome and a single slender minaret. The surprise is inside, where craftsmen from Lazistan, just along the coast, covered the wooden ceiling and the pulpit with brightly painted ornament.

    The mosque was founded in the nineteenth century by the Khimshiashvilis, a family of Georgian nobles who were Muslims. That was nothing unusual here. Adjara spent about three hundred years under the Ottomans, and its people took up Islam while continuing to speak Georgian at home. In 1921 their faith became the ground for making the region an autonomous republic, a rare case in the Soviet system, which normally drew such borders by nationality.

    Many Adjarians have become Christians since independence, but many have not. For years this building has been too small for them, and at Friday prayers the rows of worshippers have often continued outside. Around it, the tea houses and grills still take orders in Turkish.
  ru: |-
    Орта Джаме значит «средняя мечеть». Когда-то она стояла между двумя другими; обеих давно нет, и название напоминает об утрате. Над простыми белыми стенами видны золочёный купол и тонкий минарет. Главное же внутри: мастера из соседнего Лазистана покрыли деревянный потолок и кафедру яркой росписью.

    Мечеть основали в девятнадцатом веке Химшиашвили, грузинские дворяне-мусульмане. Здесь это никого не удивляло. Аджария около трёхсот лет провела под властью османов, её жители приняли ислам, но дома продолжали говорить по-грузински. В 1921 году именно вера стала основанием для автономии: редкий случай в советской системе, где границы обычно проводили по национальному признаку.

    После обретения независимости многие аджарцы крестились, но далеко не все. Здание давно тесно, и по пятницам ряды молящихся нередко продолжаются на улице. А в окрестных чайных по-прежнему принимают заказы по-турецки.
  ka: |-
    ორთა ჯამე შუა მეჩეთს ნიშნავს. ოდესღაც ის ორ სხვა მეჩეთს შორის იდგა; დღეს არცერთი აღარ არსებობს და მათ მხოლოდ ეს სახელი გვახსენებს. სადა თეთრი კედლების ზემოთ მოოქროვილი გუმბათი და წვრილი მინარეთი მოჩანს. მთავარი კი შიგნითაა: ლაზმა ოსტატებმა ხის ჭერი და მინბარი მკვეთრი ფერებით მოხატეს.

    მეჩეთი მეცხრამეტე საუკუნეში მუსლიმმა ქართველმა დიდებულებმა, ხიმშიაშვილებმა ააგეს. აჭარა დაახლოებით სამას წელს ოსმალეთის ხელში იყო; მოსახლეობამ ისლამი მიიღო, შინ კი კვლავ ქართულად ლაპარაკობდა. 1921 წელს ავტონომიის საფუძვლად სწორედ სარწმუნოება იქცა, რაც იშვიათობა იყო საბჭოთა სისტემაში, სადაც საზღვრებს ეროვნების მიხედვით ავლებდნენ.

    დამოუკიდებლობის შემდეგ ბევრი აჭარელი მოინათლა, ბევრი კი მუსლიმად დარჩა. შენობა მრევლს დიდი ხანია ვეღარ იტევს და პარასკევობით მლოცველთა რიგები ხშირად ქუჩაშიც გრძელდება. ირგვლივ, ჩაიხანებში, შეკვეთას დღესაც თურქულად იღებენ.
visitorInfo:
  en: Remove your shoes and dress modestly; women cover their hair. Visit between prayers.
  ru: Снимите обувь и оденьтесь скромно; женщины покрывают голову. Заходите между намазами.
  ka: ფეხსაცმელი გაიხადეთ და მოკრძალებულად ჩაიცვით; ქალები თავს იბურავენ. შედით ლოცვებს შორის.
