name:
  en: Shdugra Waterfall
  ru: Водопад Шдугра
  ka: შდუგრის ჩანჩქერი
sightType: nature
lat: 43.12981
lng: 42.6002
osmId: node/2024694219
radiusM: 500
illustration: nature-5
description:
  en: |-
    All this water was ice on Ushba a short while ago. It leaves the glacier out of sight above the cliff and drops in several streams into the head of the Becho valley, making one of the most powerful falls in Georgia. The flow is greatest on warm afternoons in early summer. Unlike Mestia, Becho had lords: the Dadeshkeliani princes, whose seat was at Mazeri, where the trail begins.
  ru: |-
    Ещё недавно эта вода была льдом Ушбы. Она выходит из ледника за кромкой скалы и несколькими струями падает в верховья долины Бечо, образуя один из самых мощных водопадов Грузии. Полноводнее всего он в тёплые дни начала лета. В отличие от Местии, у Бечо были князья, Дадешкелиани; их усадьба стояла в Мазери, где начинается тропа.
  ka: |-
    ეს წყალი ცოტა ხნის წინ უშბის ყინული იყო. ის მყინვარიდან კლდის თავზე გამოდის და რამდენიმე ნაკადად ეშვება ბეჩოს ხეობის სათავეში, საქართველოს ერთ-ერთ ყველაზე წყალუხვ ჩანჩქერად. ყველაზე ძლიერი ზაფხულის დასაწყისის თბილ დღეებშია. მესტიისგან განსხვავებით, ბეჩოს ბატონები ჰყავდა: დადეშქელიანები, რომელთა სასახლეც მაზერში, ბილიკის დასაწყისთან იდგა.
visitorInfo:
  en: The trail passes a border post, so take your passport.
  ru: Тропа проходит мимо погранпоста, возьмите паспорт.
  ka: ბილიკი სასაზღვრო პოსტთან გადის, პასპორტი თან იქონიეთ.
