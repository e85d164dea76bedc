name:
  en: Batumi Botanical Garden
  ru: Батумский ботанический сад
  ka: ბათუმის ბოტანიკური ბაღი
aliases:
  - Green Cape
  - Mtsvane Kontskhi
  - Зелёный Мыс
  - მწვანე კონცხი
sightType: park
lat: 41.69221
lng: 41.70629
osmId: node/4971473322
radiusM: 300
illustration: park-2
photos:
  - file: batumi-botanical-garden-1.jpg
    author: Sasha India
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Botanical_Garden_(Batumi,_Georgia)_(28119598990).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Botanical_Garden_(Batumi,_Georgia)_(28119598990).jpg?width=1600
description:
  en: |-
    On these slopes above the sea you can walk from the Himalayas to Mexico in an afternoon. The botanist Andrei Krasnov, who opened the garden in 1912, arranged it by regions of the world, planting whole landscapes instead of labelled beds. He hoped to learn which subtropical crops could make this coast prosperous. Krasnov died two years later and is buried here, among trees he never saw grown. Look for the giant eucalyptuses and the bamboo groves.
  ru: |-
    На этих склонах над морем можно за полдня дойти от Гималаев до Мексики. Ботаник Андрей Краснов, открывший сад в 1912 году, устроил его по частям света и сажал целые ландшафты. Через два года он умер и похоронен здесь, среди деревьев, которых не увидел взрослыми. Не пропустите гигантские эвкалипты и бамбуковые рощи.
  ka: |-
    ზღვას გადმომდგარ ამ ფერდობებზე ნახევარ დღეში ჰიმალაიდან მექსიკამდე მიხვალთ. ბოტანიკოსმა ანდრეი კრასნოვმა ბაღი 1912 წელს გახსნა, მსოფლიოს მხარეების მიხედვით დაგეგმა და მთელი ლანდშაფტები გააშენა. ორი წლის შემდეგ ის გარდაიცვალა და აქვეა დაკრძალული, ხეებს შორის, რომელთა გაზრდას ვერ მოესწრო. ნახეთ უზარმაზარი ევკალიპტები და ბამბუკის კორომები.
visitorInfo:
  en: The paths are long and hilly; allow at least three hours.
  ru: Дорожки длинные, с подъёмами; заложите не меньше трёх часов.
  ka: ბილიკები გრძელი და აღმართიანია; სულ მცირე სამი საათი დაგჭირდებათ.
