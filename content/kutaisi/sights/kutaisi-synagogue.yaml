name:
  en: Great Synagogue of Kutaisi
  ru: Большая синагога Кутаиси
  ka: ქუთაისის დიდი სინაგოგა
sightType: synagogue
lat: 42.2741
lng: 42.70915
osmId: way/322032541
illustration: synagogue-1
photos:
  - file: kutaisi-synagogue-1.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Kutaisi,_Wielka_Synagoga_(01).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Kutaisi,_Wielka_Synagoga_(01).jpg?width=1600
description:
  en: |-
    The size of this stone facade tells you how many people once needed to fit behind it. The synagogue was built in the 1880s, and it is one of three on the same street. Kutaisi had one of the largest communities of Georgian Jews, who trace their arrival, by tradition, to the Babylonian exile twenty-six centuries ago. They spoke Georgian, bore Georgian surnames, and kept their worship going even through the Soviet years.

    In 1969, eighteen Georgian Jewish families wrote to the United Nations asking for help to leave for Israel. Their letter helped to open the door for Jews throughout the Soviet Union. Within a generation, most of this quarter had gone.

    Close by is a memorial to Boris Gaponov, after whom the street is named. A wartime refugee, he grew up in Kutaisi, learned Hebrew from his grandfather, and worked on the newspaper of the local truck factory. In his spare hours he translated Georgia's national epic, The Knight in the Panther's Skin, into Hebrew verse so fine that it won a major Israeli prize. He reached Israel only when he was gravely ill, and died there at thirty-eight.
  ru: |-
    По размерам каменного фасада видно, сколько людей когда-то собиралось за ним. Синагогу построили в 1880-е годы, и на этой улице она одна из трёх. В Кутаиси жила одна из крупнейших общин грузинских евреев, которые, по преданию, пришли сюда во времена вавилонского пленения, двадцать шесть веков назад. Они говорили по-грузински, носили грузинские фамилии и не переставали молиться даже в советские годы.

    В 1969 году восемнадцать семей грузинских евреев попросили ООН помочь им выехать в Израиль. Их письмо приоткрыло дверь евреям всего Союза. За одно поколение квартал почти опустел.

    Рядом памятник Борису Гапонову, чьё имя носит улица. Ребёнком он попал в Грузию в эвакуацию, вырос в Кутаиси, выучил иврит у деда и работал в газете автозавода. А в свободные часы перевёл на иврит «Витязя в тигровой шкуре», да так, что получил крупную израильскую премию. В Израиль он попал уже тяжело больным и умер там в тридцать восемь лет.
  ka: |-
    ქვის ფასადის ზომა გეტყვით, რამდენი ადამიანი უნდა დაეტია ამ შენობას. სინაგოგა 1880-იან წლებში აიგო და ამ ქუჩაზე სამიდან ერთ-ერთია. ქუთაისში ქართველ ებრაელთა ერთ-ერთი უდიდესი თემი ცხოვრობდა; გადმოცემით, ისინი საქართველოში ბაბილონის ტყვეობის დროს, ოცდაექვსი საუკუნის წინ მოვიდნენ. ქართულად ლაპარაკობდნენ, ქართულ გვარებს ატარებდნენ და ლოცვა საბჭოთა წლებშიც არ შეუწყვეტიათ.

    1969 წელს ქართველ ებრაელთა თვრამეტმა ოჯახმა გაეროს ისრაელში გამგზავრებაში დახმარება სთხოვა. ამ წერილმა გზა მთელი საბჭოთა კავშირის ებრაელებს გაუხსნა. ერთ თაობაში უბანი თითქმის დაცარიელდა.

    აქვეა ძეგლი ბორის გაპონოვისა, რომლის სახელსაც ქუჩა ატარებს. ის საქართველოში ომის დროს ლტოლვილად ჩამოვიდა, ქუთაისში გაიზარდა, ებრაული ბაბუისგან ისწავლა და ავტოქარხნის გაზეთში მუშაობდა. თავისუფალ დროს კი „ვეფხისტყაოსანი“ ისე თარგმნა ებრაულად, რომ ისრაელის დიდი პრემია დაიმსახურა. ისრაელში უკვე მძიმედ დაავადებული ჩავიდა და ოცდათვრამეტი წლისა გარდაიცვალა.
visitorInfo:
  en: Often locked outside prayer times. Men cover their heads.
  ru: Вне часов молитвы часто закрыта. Мужчинам нужен головной убор.
  ka: ლოცვის საათების გარდა ხშირად დაკეტილია. მამაკაცებს თავსაბურავი სჭირდებათ.
