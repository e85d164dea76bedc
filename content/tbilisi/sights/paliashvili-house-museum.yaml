name:
  en: Paliashvili House Museum
  ru: Дом-музей Палиашвили
  ka: ზაქარია ფალიაშვილის სახლ-მუზეუმი
sightType: museum
lat: 41.70553
lng: 44.78579
osmId: node/11008994146
illustration: museum-2
description:
  en: |-
    The father of Georgian opera moved into this house in Vera in 1915, with his greatest successes still ahead. Zakaria Paliashvili came from a very large Catholic family in Kutaisi, and began as a choirboy and church organist before studying in Moscow with Taneyev. His piano, manuscripts and furniture are kept here. Listen to a little of his opera Daisi, meaning twilight, before you visit; Georgians know its melodies so well that many take them for folk songs.
  ru: |-
    В этом доме в районе Вера отец грузинской оперы поселился в 1915 году, когда главные успехи были ещё впереди. Захарий Палиашвили вырос в многодетной католической семье в Кутаиси, начинал певчим и органистом, а потом учился в Москве у Танеева. Здесь хранят его рояль, рукописи и мебель. Перед визитом послушайте «Даиси»: мелодии этой оперы так известны, что их принимают за народные.
  ka: |-
    ვერის ამ სახლში ქართული ოპერის ფუძემდებელი 1915 წელს დასახლდა, როცა მთავარი წარმატებები ჯერ კიდევ წინ ჰქონდა. ზაქარია ფალიაშვილი ქუთაისში, მრავალშვილიან კათოლიკურ ოჯახში გაიზარდა, მგალობლად და ორგანისტად დაიწყო, მერე კი მოსკოვში ტანეევთან სწავლობდა. აქ მისი როიალი, ხელნაწერები და ავეჯი ინახება. მოსვლამდე „დაისს“ მოუსმინეთ: მისი ჰანგები იმდენად ნაცნობია, რომ ბევრს ხალხური ჰგონია.
audioLanguages:
  - en
  - ru
