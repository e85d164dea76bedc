name:
  en: Besik Gabashvili Park
  ru: Парк Бесика Габашвили
  ka: ბესიკ გაბაშვილის პარკი
aliases:
  - Kutaisi Cable Car
  - Кутаисская канатная дорога
sightType: park
lat: 42.27076
lng: 42.69632
osmId: way/204510466
radiusM: 150
illustration: cableway-1
description:
  en: |-
    The best way up to this hilltop park is in the little cable car that has swung across the Rioni since Soviet times, starting near the White Bridge. At the top are shady paths, a Ferris wheel and fairground rides that several generations have outgrown. The park is named after Besiki, an eighteenth-century poet of extravagant love lyrics who served the king of Imereti as a diplomat. Come towards evening, when local families do.
  ru: |-
    В этот парк на холме лучше всего подниматься в кабинке, которая с советских времён ходит над Риони от Белого моста. Наверху тенистые дорожки, колесо обозрения и аттракционы, из которых выросло несколько поколений. Парк назван в честь Бесики, поэта восемнадцатого века, автора пылкой любовной лирики и дипломата имеретинского царя.
  ka: |-
    გორაზე გაშენებულ ამ პარკში ასვლა პატარა საბაგიროთი ჯობია, რომელიც საბჭოთა დროიდან დადის რიონის თავზე, თეთრი ხიდის მახლობლიდან. ზემოთ ჩრდილიანი ბილიკები, ეშმაკის ბორბალი და ატრაქციონებია, რომლებზეც რამდენიმე თაობა გაიზარდა. პარკი ბესიკის სახელს ატარებს, მეთვრამეტე საუკუნის სატრფიალო ლირიკოსისა და იმერეთის მეფის დიპლომატისა.
