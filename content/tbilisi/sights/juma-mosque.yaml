name:
  en: Juma Mosque
  ru: Джума-мечеть
  ka: ჯუმა მეჩეთი
aliases:
  - Tbilisi Mosque
  - Friday Mosque
sightType: mosque
lat: 41.6872
lng: 44.81009
osmId: way/506741615
radiusM: 40
illustration: juma-mosque
photos:
  - file: juma-mosque-1.jpg
    author: Reda Kerbush
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Juma_Mosque_of_Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Juma_Mosque_of_Tbilisi.jpg?width=1600
description:
  en: |-
    The eight-sided minaret above you is built of the same red brick as the baths and houses around it, so the mosque seems to have grown out of the street. The present building dates from the end of the nineteenth century, but Islam in Tbilisi is much older. Arab armies took the city in the seventh century, and for some four hundred years it was the seat of an emir, minting coins in Arabic. When King David the Builder won it in 1122, Muslim writers noted with surprise how well he treated their people.

    The city used to have separate mosques for its two branches of Islam. The Shia one, known as the Blue Mosque, stood by the river until the early 1950s, when the Soviet authorities demolished it to build a bridge. Its congregation had nowhere to go, and the Sunnis here took them in.

    For years a curtain divided the hall. Then the curtain came down. Inside, among the blue and white decoration, look for two prayer niches side by side. There are very few mosques in the world where Sunni and Shia share one floor like this.
  ru: |-
    Восьмигранный минарет сложен из того же красного кирпича, что бани и дома вокруг, и кажется, будто мечеть выросла из самой улицы. Нынешнее здание построено в конце девятнадцатого века, но ислам в Тбилиси гораздо старше. Арабы взяли город в седьмом веке, и лет четыреста здесь сидел эмир и чеканились монеты с арабской вязью. Когда в 1122 году город занял Давид Строитель, мусульманские авторы с удивлением писали о его милости к их единоверцам.

    Раньше у суннитов и шиитов были свои мечети. Шиитская, Голубая, стояла у реки до начала пятидесятых, пока её не снесли ради моста. Прихожанам было некуда идти, и сунниты приняли их у себя.

    Долгие годы зал делила занавеска. Потом её сняли. Внутри, среди бело-голубой росписи, найдите две молитвенные ниши рядом. В мире очень мало мечетей, где сунниты и шииты вот так молятся вместе.
  ka: |-
    რვაწახნაგა მინარეთი იმავე წითელი აგურითაა ნაშენი, რითიც გარშემო აბანოები და სახლები, თითქოს მეჩეთი თავად ქუჩიდან ამოზრდილა. დღევანდელი შენობა მეცხრამეტე საუკუნის ბოლოსია, თუმცა ისლამი თბილისში ბევრად ძველია. არაბებმა ქალაქი მეშვიდე საუკუნეში აიღეს; დაახლოებით ოთხასი წელი აქ ამირა იჯდა და არაბულწარწერიანი ფული იჭრებოდა. როცა 1122 წელს თბილისი დავით აღმაშენებელმა დაიბრუნა, მუსლიმი ავტორები გაკვირვებით წერდნენ, როგორ წყალობდა მეფე მათ ერთმორწმუნეებს.

    ადრე სუნიტებსა და შიიტებს ცალ-ცალკე მეჩეთი ჰქონდათ. შიიტების ლურჯი მეჩეთი მტკვრის პირას იდგა, სანამ ორმოცდაათიანი წლების დასაწყისში ხიდის მშენებლობისთვის არ დაანგრიეს. უსალოცავოდ დარჩენილი მრევლი სუნიტებმა შეიფარეს.

    დარბაზს დიდხანს ფარდა ყოფდა, მერე კი ისიც ჩამოხსნეს. შიგნით, თეთრ-ცისფერ მოხატულობაში, გვერდიგვერდ ორი მიჰრაბი მოძებნეთ. მსოფლიოში ძალიან ცოტაა მეჩეთი, სადაც სუნიტები და შიიტები ასე ერთად ლოცულობენ.
visitorInfo:
  en: Remove your shoes and visit between prayers. Women cover their hair.
  ru: Снимите обувь и заходите между молитвами. Женщинам нужен платок.
  ka: ფეხსაცმელი გაიხადეთ და ლოცვებს შორის შედით. ქალებმა თმა უნდა დაიფარონ.
