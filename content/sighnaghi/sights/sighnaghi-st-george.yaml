name:
  en: Saint George's Church
  ru: Церковь Святого Георгия
  ka: წმინდა გიორგის ეკლესია
sightType: church
lat: 41.6221
lng: 45.92363
osmId: node/1182754051
radiusM: 50
illustration: church-3
photos:
  - file: sighnaghi-1.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:View_of_Sighnaghi_02.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/View_of_Sighnaghi_02.jpg?width=1600
  - file: sighnaghi-2.jpg
    author: Vladimir Pankratov
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:St._George%E2%80%99s_Church_in_Sighnaghi_Panorama.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/St._George%E2%80%99s_Church_in_Sighnaghi_Panorama.jpg?width=1600
description:
  en: |-
    You have probably seen this bell tower already, since it stands in nearly every picture of Sighnaghi. Up close, you can see how tightly the church is pressed against the old defences, which wrap half of its yard. The stepped roof suggests a basilica with three aisles, but that is an illusion: inside is a single vaulted hall. Look for the small open belfry riding on the ridge, and the crosses set in relief on the gables.

    The building also remembers neighbours who have mostly gone. It was raised for the town's Armenian parish, and today serves the Georgian Orthodox. In the nineteenth century most of the townspeople were Armenians, living by trade and crafts.

    Farmers came up from the valley with wine and wool and went home with boots, pots and cloth. When the railway later took its business to the plain, Sighnaghi stopped growing, which is largely why its old streets survive.
  ru: |-
    Эту колокольню вы наверняка уже видели: она есть почти на каждом снимке Сигнахи. Вблизи заметно, как тесно церковь прижалась к старой стене, охватившей половину двора. Ступенчатая крыша обещает трёхнефную базилику, но это обман: внутри один сводчатый зал. Найдите маленькую звонницу на коньке и рельефные кресты на фронтонах.

    Здание помнит соседей, которых здесь почти не осталось. Его построили для армянского прихода, а сегодня это грузинский православный храм. В девятнадцатом веке большинство горожан составляли армяне, торговцы и ремесленники.

    Крестьяне везли сюда вино и шерсть, а увозили сапоги, посуду и ткани. Потом железная дорога увела торговлю на равнину, Сигнахи перестал расти и во многом поэтому сохранил старые улицы.
  ka: |-
    ეს სამრეკლო ალბათ უკვე გინახავთ: სიღნაღის თითქმის ყველა ფოტოზეა. ახლოდან ჩანს, როგორ მიჰკვრია ეკლესია ძველ გალავანს, რომელიც ეზოს ნახევარს შემოსდევს. საფეხუროვანი სახურავი სამნავიან ბაზილიკას გაფიქრებინებთ, მაგრამ შიგნით ერთი კამაროვანი დარბაზია. მოძებნეთ კეხზე შემომჯდარი პატარა ფანჩატური და ფრონტონებზე გამოყვანილი რელიეფური ჯვრები.

    შენობას ის მეზობლებიც ახსოვს, რომლებიც აქ თითქმის აღარ ცხოვრობენ. ის სომხური მრევლისთვის აიგო, დღეს კი ქართული მართლმადიდებლური ტაძარია. მეცხრამეტე საუკუნეში ქალაქში უმეტესად სომეხი ვაჭრები და ხელოსნები ცხოვრობდნენ.

    გლეხებს ველიდან ღვინო და მატყლი ამოჰქონდათ, შინ კი ჩექმა, ჭურჭელი და ქსოვილი მიჰქონდათ. მერე რკინიგზამ ვაჭრობა ბარში ჩაიტანა, სიღნაღის ზრდა შეჩერდა და ძველი ქუჩებიც დიდწილად ამიტომ შემორჩა.
