name:
  en: Armenian Church
  ru: Армянская церковь
  ka: სომხური ეკლესია
aliases:
  - Surb Prkich
  - Сурб Пркич
sightType: church
lat: 41.64962
lng: 41.6393
osmId: way/323039114
illustration: church-3
description:
  en: |-
    For part of the last century, people came to this church to look at the heavens quite literally. The Soviet authorities closed it, considered what might be done with a domed hall, and installed a planetarium. Schoolchildren sat in the dark where the congregation had stood, and learned the constellations.

    Look up at that dome, and then at the open arches of the belfry over the entrance. Armenian churches are usually built of cut stone; this one is brick, with pilasters and round windows, and was designed by an architect of Austrian descent. The parishioners paid for it in the late nineteenth century, to replace a wooden chapel.

    Some of them could well afford it. The railway from Baku reached Batumi in 1883, and Armenian businessmen stood at both ends of it, owning wells on the Caspian and warehouses here. The richest, Alexander Mantashev, had a factory in town that made tin cans and wooden cases for shipping kerosene to Asia. The stars were moved out in the early 1990s, and the liturgy is once again sung in classical Armenian.
  ru: |-
    В прошлом веке в эту церковь ходили смотреть на небо в самом прямом смысле. Советские власти закрыли её, подумали, на что годится зал с куполом, и устроили планетарий. Школьники сидели в темноте там, где раньше стояли прихожане, и учили созвездия.

    Взгляните на купол и на открытые арки звонницы над входом. Армянские храмы обычно складывают из тёсаного камня, а этот кирпичный, с пилястрами и круглыми окнами, и проектировал его архитектор австрийского происхождения. Храм построили в конце девятнадцатого века на деньги прихожан, взамен деревянного.

    Деньги у общины водились. В 1883 году до Батума дошла железная дорога из Баку, и армянские предприниматели стояли на обоих её концах. Богатейший из них, Александр Манташев, держал здесь завод жестянок и ящиков для керосина. В начале девяностых звёзды съехали, и литургию снова поют на древнеармянском.
  ka: |-
    გასულ საუკუნეში ამ ეკლესიაში ცის სანახავად პირდაპირი მნიშვნელობით დადიოდნენ. საბჭოთა ხელისუფლებამ ტაძარი დახურა, იფიქრა, გუმბათიანი დარბაზი რაში გამოეყენებინა, და პლანეტარიუმი მოაწყო. სადაც ადრე მრევლი იდგა, იქ მოსწავლეები სიბნელეში ისხდნენ და თანავარსკვლავედებს სწავლობდნენ.

    ახედეთ გუმბათს და შესასვლელის თავზე სამრეკლოს ღია თაღებს. სომხურ ტაძრებს ჩვეულებრივ თლილი ქვით აგებენ, ეს კი აგურისაა, პილასტრებითა და მრგვალი სარკმლებით, და წარმოშობით ავსტრიელი არქიტექტორის დაპროექტებულია. ის მეცხრამეტე საუკუნის ბოლოს, ხის ეკლესიის ადგილას, მრევლის შემოწირულობით აშენდა.

    თემს სახსრები არ აკლდა. 1883 წელს ბათუმამდე ბაქოს რკინიგზამ მოაღწია და სომეხი მეწარმეები მის ორივე ბოლოში საქმიანობდნენ. მათგან უმდიდრესს, ალექსანდრე მანთაშევს, აქ ნავთის ქილებისა და ყუთების ქარხანა ჰქონდა. ოთხმოცდაათიანი წლების დასაწყისში ვარსკვლავები აქედან გაიტანეს და წირვა ისევ ძველ სომხურ ენაზე აღევლინება.
