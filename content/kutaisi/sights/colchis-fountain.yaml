name:
  en: Colchis Fountain
  ru: Колхидский фонтан
  ka: კოლხური შადრევანი
sightType: artwork
lat: 42.27148
lng: 42.70549
osmId: way/355787217
radiusM: 55
illustration: colchis-fountain
photos:
  - file: colchis-fountain-1.jpg
    author: Alexkom000
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2025-06-21_Colchis_Fountain,_Kutaisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2025-06-21_Colchis_Fountain,_Kutaisi.jpg?width=1600
description:
  en: |-
    Imagine the two horses at the top of this fountain shrunk until they would hang from a woman's headdress. That is their true size. The thirty gilded figures on these tiers are giant copies of ancient jewellery and small bronzes dug from Georgian soil, many of them at Vani, a temple city of Colchis not far from here. The fountain was designed by Davit Gogichaishvili and completed in 2011.

    Greek writers called Colchis rich in gold, and for a long time that was taken for poetry. Then archaeologists opened graves from the fifth and fourth centuries before Christ and found diadems and earrings covered in grains of gold as fine as sand. The geographer Strabo even offered an explanation for the Golden Fleece. Mountain people here, he wrote, laid sheepskins in the streams to catch the glittering dust.

    Among the rams and deer, search for a small seated man holding a drinking horn. The original is more than two and a half thousand years old. Nobody knows who he was meant to be, but Georgians recognised him immediately as a tamada, the toastmaster, about to say a few words.
  ru: |-
    Представьте, что два коня на вершине фонтана уменьшились до подвески на женском уборе. Таков их настоящий размер. Тридцать золочёных фигур на ярусах повторяют древние украшения и статуэтки, найденные в грузинской земле, многие в Вани, храмовом городе Колхиды неподалёку. Фонтан по проекту Давида Гогичаишвили открыли в 2011 году.

    Греки называли Колхиду златообильной, и долго это считали поэзией. Потом археологи вскрыли погребения пятого и четвёртого веков до нашей эры и нашли диадемы и серьги, покрытые золотой зернью, мелкой, как песок. Географ Страбон объяснил даже золотое руно: здешние горцы, писал он, кладут в ручьи овечьи шкуры и ловят ими драгоценные крупинки.

    Отыщите среди баранов и оленей сидящего человечка с рогом. Оригиналу больше двух с половиной тысяч лет. Кого он изображал, неизвестно, но грузины сразу узнали в нём тамаду, который собирается сказать несколько слов.
  ka: |-
    წარმოიდგინეთ, რომ შადრევნის თავზე მდგარი ორი ცხენი ქალის სასაფეთქლე საკიდის ზომამდე დაპატარავდა. სინამდვილეში ისინი სწორედ ამხელაა. ოცდაათი მოოქროვილი ფიგურა საქართველოში, მეტწილად ახლომდებარე ვანის ნაქალაქარზე ნაპოვნი უძველესი სამკაულებისა და ქანდაკებების გადიდებული ასლია. შადრევანი დავით გოგიჩაიშვილის პროექტით 2011 წელს გაიხსნა.

    ბერძნები კოლხეთს ოქრომრავალს უწოდებდნენ და ეს დიდხანს პოეტურ გაზვიადებად მიაჩნდათ. შემდეგ არქეოლოგებმა ძველი წელთაღრიცხვის მეხუთე და მეოთხე საუკუნეების სამარხები გახსნეს და ქვიშასავით წვრილი გავარსით შემკული დიადემები და საყურეები იპოვეს. გეოგრაფმა სტრაბონმა ოქროს საწმისიც კი ახსნა: აქაური მთიელები ნაკადულებში ცხვრის ტყავს აფენენ და ოქროს მარცვლებს ასე აგროვებენო.

    ვერძებსა და ირმებს შორის ყანწიანი მჯდომარე კაცი მოძებნეთ. დედანი ორი ათას ხუთას წელზე მეტისაა. ვის გამოსახავდა, არავინ იცის, მაგრამ ქართველებმა მასში მაშინვე თამადა იცნეს, რომელიც ორიოდე სიტყვის თქმას აპირებს.
visitorInfo:
  en: The fountain stands in a roundabout; look from the pavement.
  ru: Фонтан стоит посреди кругового движения; смотрите с тротуара.
  ka: შადრევანი წრიული მოძრაობის შუაშია; დაათვალიერეთ ტროტუარიდან.
