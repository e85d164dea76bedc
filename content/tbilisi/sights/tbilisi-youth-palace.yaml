name:
  en: Viceroy's Palace
  ru: Воронцовский дворец
  ka: მოსწავლე ახალგაზრდობის სასახლე
aliases:
  - National Youth Palace
  - Vorontsov Palace
  - Дворец пионеров
sightType: palace
lat: 41.69603
lng: 44.79918
osmId: relation/14069191
radiusM: 60
illustration: palace-1
description:
  en: |-
    This long, pale building with the arcades would look at home in Italy, and that was the idea. It was the residence of the tsar's viceroy, who governed everything between the Black Sea and the Caspian. The architect Otto Simonson gave it its present Renaissance dress in the 1860s, with a garden behind for the viceregal strolls.

    Then, in a single week, three countries were born in this city. The Russian Empire had collapsed, and a short-lived federation of the Caucasus was falling apart. On the twenty-sixth of May 1918, Georgia's National Council met in the White Hall and declared independence. Two days later Azerbaijan made its declaration in the same palace, and Armenia's leaders, meeting elsewhere in town, followed suit. Look for the commemorative plaques. The Georgian republic lasted under three years, but it gave women the vote, and elected five of them to its assembly.

    Since 1941 the palace has belonged to children, who come after school for chess, dancing, astronomy and drama. The date of that May meeting is still Independence Day, and it is celebrated on the avenue outside.
  ru: |-
    Это длинное светлое здание с аркадами уместно смотрелось бы в Италии — так и было задумано. Здесь жил царский наместник, управлявший всем от Чёрного моря до Каспия. Ренессансный облик дворцу придал в шестидесятых годах девятнадцатого века архитектор Отто Симонсон.

    А потом за одну неделю в Тифлисе родились три государства. Империя рухнула, недолгая Закавказская федерация распадалась. 26 мая 1918 года Национальный совет Грузии провозгласил в Белом зале независимость. Через два дня в этом же дворце свою декларацию принял Азербайджан; тогда же о независимости объявила и Армения. Поищите памятные доски. Грузинская республика не прожила и трёх лет, но дала женщинам право голоса, и пять из них стали депутатами.

    С 1941 года дворец принадлежит детям: сюда ходят на шахматы, танцы и астрономию. А День независимости каждый май празднуют прямо под его окнами.
  ka: |-
    ეს გრძელი, ნათელი, თაღებიანი შენობა იტალიასაც დაამშვენებდა — ასეც იყო ჩაფიქრებული. აქ მეფისნაცვალი ცხოვრობდა, რომელიც შავი ზღვიდან კასპიამდე ყველაფერს განაგებდა. რენესანსული იერი სასახლეს მეცხრამეტე საუკუნის სამოციან წლებში არქიტექტორმა ოტო სიმონსონმა მისცა.

    მერე კი ერთ კვირაში ამ ქალაქში სამი სახელმწიფო დაიბადა. იმპერია დაემხო, ამიერკავკასიის ხანმოკლე ფედერაცია იშლებოდა. 1918 წლის 26 მაისს ეროვნულმა საბჭომ თეთრ დარბაზში საქართველოს დამოუკიდებლობა გამოაცხადა. ორი დღის შემდეგ ამავე სასახლეში დეკლარაცია აზერბაიჯანმა მიიღო; სომხეთის რესპუბლიკაც თბილისში გამოცხადდა. მემორიალური დაფები მოძებნეთ. პირველმა რესპუბლიკამ სამი წელიც ვერ იარსება, მაგრამ ქალებს ხმის უფლება მისცა და ხუთი ქალი დამფუძნებელ კრებაშიც აირჩია.

    1941 წლიდან სასახლე ბავშვებისაა: აქ ჭადრაკზე, ცეკვასა და ასტრონომიაზე დადიან. დამოუკიდებლობის დღეს კი ყოველ მაისს სწორედ მის ფანჯრებთან ზეიმობენ.
