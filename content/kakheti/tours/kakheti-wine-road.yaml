title:
  en: The Kakheti Wine Road
  ru: Винная дорога Кахетии
  ka: კახეთის ღვინის გზა
description:
  en: |-
    Drive through the villages whose names you know from wine labels. See how a buried clay jar works, visit a king's seat and a poet's estate, find a church with two domes, and finish deep inside a mountain. Bring a driver who is not tasting.
  ru: |-
    Проедьте по сёлам, знакомым по винным этикеткам. Узнайте, как работает квеври, загляните к царю и к поэту, найдите церковь с двумя куполами и закончите день в глубине горы. Водителю дегустировать нельзя.
  ka: |-
    გაიარეთ სოფლები, რომელთა სახელებსაც ღვინის ეტიკეტებიდან იცნობთ. ნახეთ, როგორ მუშაობს ქვევრი, ესტუმრეთ მეფესა და პოეტს, მოინახულეთ ორგუმბათიანი ეკლესია და დღე მთის გულში დაასრულეთ. მძღოლმა ღვინო არ უნდა გასინჯოს.
theme: culture
travelMode: drive
productId: ge.ambavi.tour.kakheti_wine_road
illustration: kakheti
photos:
  - file: kakheti-vineyards-1.jpg
    author: Chateau Zegaani
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Chateau_Zegaani_Vineyards.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Chateau_Zegaani_Vineyards.jpg?width=1600
stopIds:
  - napareuli-qvevri-museum
  - batonis-tsikhe
  - tsinandali
  - gurjaani-kvelatsminda
  - kvareli-wine-tunnel
