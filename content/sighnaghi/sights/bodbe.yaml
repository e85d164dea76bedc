name:
  en: Bodbe Convent
  ru: Бодбийский монастырь
  ka: ბოდბის მონასტერი
aliases:
  - Monastery of St Nino
  - Бодбе
sightType: monastery
lat: 41.6068
lng: 45.93346
osmId: relation/18290839
radiusM: 180
illustration: bodbe
photos:
  - file: bodbe-1.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Bodbe_Monastery_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bodbe_Monastery_01.jpg?width=1600
  - file: bodbe-2.jpg
    author: Kober
    licence: Public domain
    sourceUrl: https://commons.wikimedia.org/wiki/File:Bodbe_Monastery.JPG
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bodbe_Monastery.JPG?width=1600
  - file: bodbe-3.jpg
    author: Supanut Arunoprayote
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Bodbe_Monastery,_Sighnaghi_09.23.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bodbe_Monastery,_Sighnaghi_09.23.jpg?width=1600
description:
  en: |-
    Saint Nino, who converted Georgia, died here in the fourth century. The king wanted her buried in Mtskheta, but legend says that two hundred men could not move her bier. Her tomb lies in a small side chapel of the old brick basilica, beside the tall bell tower; the large domed church is new. Kings of Kakheti were crowned at Bodbe, and the Soviets made it a hospital. Today nuns tend the gardens beneath the cypresses, and a long stairway descends to a spring where pilgrims bathe.
  ru: |-
    Здесь в четвёртом веке умерла святая Нино, просветительница Грузии. Царь хотел похоронить её в Мцхете, но, по легенде, двести человек не смогли сдвинуть одр. Гробница находится в приделе старой кирпичной базилики у колокольни; большой купольный храм новый. В Бодбе короновали кахетинских царей, а в советское время устроили больницу. Теперь под кипарисами трудятся монахини, а длинная лестница ведёт к источнику с купелью.
  ka: |-
    აქ მეოთხე საუკუნეში საქართველოს განმანათლებელი წმინდა ნინო გარდაიცვალა. მეფეს მისი მცხეთაში დაკრძალვა სურდა, მაგრამ, ლეგენდით, ორასმა კაცმა ცხედარი ვერ დაძრა. საფლავი სამრეკლოსთან, ძველი აგურის ბაზილიკის ეკვდერშია; დიდი გუმბათიანი ტაძარი ახალია. ბოდბეში კახეთის მეფეებს აკურთხებდნენ, საბჭოთა დროს კი საავადმყოფო იყო. დღეს კვიპაროსების ქვეშ ბაღს მონაზვნები უვლიან, გრძელი კიბე კი წმინდა წყაროსთან ჩადის.
visitorInfo:
  en: Modest dress is required. The climb back from the spring is long and steep.
  ru: Нужна закрытая одежда. Обратный подъём от источника долгий и крутой.
  ka: საჭიროა მოკრძალებული ჩაცმულობა. წყაროდან ამოსასვლელი გრძელი და ციცაბოა.
