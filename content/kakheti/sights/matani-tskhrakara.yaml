name:
  en: Tskhrakara Monastery
  ru: Монастырь Цхракара
  ka: მატნის ცხრაკარა
sightType: monastery
lat: 42.08851
lng: 45.15298
osmId: way/757912344
radiusM: 150
illustration: church-2
description:
  en: |-
    Tskhrakara means nine doors, a fair description of a building that kept acquiring chapels and passages. At its core, in the woods west of Matani, is a basilica from the first Christian centuries of Kakheti. Later generations added to it and painted its walls, and the Cholokashvili princes, lords of the village, were its patrons. Walk around the outside and look for the seams between one age and the next.
  ru: |-
    Цхракара значит «девять дверей», и это подходит зданию, которое веками обрастало приделами и переходами. В его основе, в лесу к западу от Матани, лежит базилика первых христианских веков Кахетии. Позже её достраивали и расписывали, а покровителями стали местные князья Чолокашвили. Обойдите храм и поищите швы между эпохами.
  ka: |-
    სახელი კარგად შეეფერება შენობას, რომელსაც საუკუნეების განმავლობაში ეკვდერები და გასასვლელები ემატებოდა. მატნის დასავლეთით, ტყეში მდგარი კომპლექსის ბირთვი ადრექრისტიანული ბაზილიკაა. შემდგომმა თაობებმა ის გააფართოეს და მოხატეს, მფარველებად კი სოფლის მებატონე ჩოლოყაშვილები დაუდგნენ. გარშემო შემოუარეთ და ეპოქებს შორის ნაკერები მოძებნეთ.
