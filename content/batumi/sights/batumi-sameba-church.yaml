name:
  en: Holy Trinity Church on Mount Sameba
  ru: Троицкий храм на горе Самеба
  ka: ბათუმის სამების ტაძარი
sightType: monastery
lat: 41.63193
lng: 41.69394
osmId: way/1044539389
radiusM: 120
illustration: monastery-1
description:
  en: |-
    The pale church that seems to float above Batumi is reached by a steep road winding through citrus gardens. An earlier church on this summit fell into ruin long ago; the present one, with its convent, was built in our own century in traditional Georgian form. Most people make the climb for the terrace, from which city, harbour and coastline lie spread out below. Late afternoon brings the sun down directly into the sea.
  ru: |-
    К светлому храму, который словно парит над Батуми, ведёт крутой серпантин среди цитрусовых садов. Прежняя церковь на вершине давно разрушена; нынешнюю, с женским монастырём, построили уже в нашем веке. Поднимаются сюда прежде всего ради террасы: внизу лежат город, порт и побережье, а вечером солнце садится прямо в море.
  ka: |-
    ნათელ ტაძრამდე, რომელიც თითქოს ბათუმის თავზე ლივლივებს, ციტრუსის ბაღებში დაკლაკნილი ციცაბო გზა ადის. მთაზე მდგარი ძველი ეკლესია დიდი ხნის წინ დაინგრა; ახლანდელი, დედათა მონასტერთან ერთად, ჩვენს საუკუნეში აშენდა. ტერასიდან ქალაქი, პორტი და სანაპირო ხელისგულივით ჩანს, საღამოს კი მზე პირდაპირ ზღვაში ჩადის.
visitorInfo:
  en: 'A working convent: long trousers for men, a skirt and headscarf for women.'
  ru: 'Монастырь действующий: мужчинам нужны брюки, женщинам юбка и платок.'
  ka: 'მონასტერი მოქმედია: მამაკაცებს გრძელი შარვალი სჭირდებათ, ქალებს კაბა და თავსაფარი.'
