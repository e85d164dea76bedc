name:
  en: National Botanical Garden
  ru: Ботанический сад
  ka: ეროვნული ბოტანიკური ბაღი
sightType: park
lat: 41.6866
lng: 44.8065
osmId: relation/19630635
radiusM: 300
illustration: park-2
photos:
  - file: tbilisi-botanical-garden-1.jpg
    author: Mostafameraji
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:National_Botanical_Garden_of_Georgia_(HDR_Photo,_Lg_G23)_%D8%A8%D8%A7%D8%BA_%D8%A8%D9%88%D8%AA%D8%A7%D9%86%DB%8C%DA%A9%D8%A7%D9%84%D8%8C_%D8%B4%D9%87%D8%B1_%D8%AA%D9%81%D9%84%DB%8C%D8%B3.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/National_Botanical_Garden_of_Georgia_(HDR_Photo,_Lg_G23)_%D8%A8%D8%A7%D8%BA_%D8%A8%D9%88%D8%AA%D8%A7%D9%86%DB%8C%DA%A9%D8%A7%D9%84%D8%8C_%D8%B4%D9%87%D8%B1_%D8%AA%D9%81%D9%84%DB%8C%D8%B3.jpg?width=1600
description:
  en: |-
    Behind the fortress ridge the traffic noise stops as if a door had closed. Georgian kings kept gardens in this gorge in the seventeenth century, and in 1845 they became a botanical institution. Today paths wander for kilometres through cypress avenues, bamboo groves and collections of Caucasian plants, many of which grow wild nowhere else. Aim for the arched bridge above the waterfall. It is more of a hillside hike than a flower show, and at its best in April and May.
  ru: |-
    За крепостным хребтом шум города стихает, словно закрыли дверь. В семнадцатом веке в этом ущелье были царские сады, а в 1845 году они стали ботаническим садом. Дорожки километрами вьются среди кипарисов, бамбука и кавказских растений, многие из которых больше нигде не встречаются. Дойдите до арочного моста над водопадом. Это скорее поход, чем выставка цветов; лучшее время — апрель и май.
  ka: |-
    ციხის ქედს მიღმა ქალაქის ხმაური ისე წყდება, თითქოს კარი მიხურესო. მეჩვიდმეტე საუკუნეში ამ ხეობაში სამეფო ბაღები იყო, 1845 წელს კი ბოტანიკური ბაღი დაარსდა. ბილიკები კილომეტრობით მიიკლაკნება კვიპაროსებს, ბამბუკსა და კავკასიურ მცენარეებს შორის, რომელთაგან ბევრი სხვაგან არსად ხარობს. ჩანჩქერის თავზე თაღოვან ხიდამდე მიდით. საუკეთესო დრო აპრილი და მაისია.
visitorInfo:
  en: Ticketed. Wear walking shoes and carry water.
  ru: Вход по билетам. Нужны удобная обувь и вода.
  ka: შესვლა ფასიანია. დაგჭირდებათ მოსახერხებელი ფეხსაცმელი და წყალი.
