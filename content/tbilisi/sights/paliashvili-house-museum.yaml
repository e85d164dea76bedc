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
    The father of Georgian opera spent his last years in this house in Vera, until his death in 1933. Zakaria Paliashvili came from a very large Catholic family in Kutaisi, and began as a choirboy and church organist before studying in Moscow with Taneyev. His piano, manuscripts and furniture are kept here. Listen to a little of his opera Daisi, meaning twilight, before you visit; Georgians know its melodies so well that many take them for folk songs.
  ru: |-
    В этом доме в районе Вера отец грузинской оперы жил до своей смерти в 1933 году. Захарий Палиашвили вырос в многодетной католической семье в Кутаиси, начинал певчим и органистом, а потом учился в Москве у Танеева. Здесь хранят его рояль, рукописи и мебель. Перед визитом послушайте «Даиси»: мелодии этой оперы так известны, что их принимают за народные.
  ka: |-
    ვერის ამ სახლში ქართული ოპერის ფუძემდებელი გარდაცვალებამდე, 1933 წლამდე ცხოვრობდა. ზაქარია ფალიაშვილი ქუთაისში, მრავალშვილიან კათოლიკურ ოჯახში გაიზარდა, მგალობლად და ორგანისტად დაიწყო, მერე კი მოსკოვში ტანეევთან სწავლობდა. აქ მისი როიალი, ხელნაწერები და ავეჯი ინახება. მოსვლამდე „დაისს“ მოუსმინეთ: მისი ჰანგები იმდენად ნაცნობია, რომ ბევრს ხალხური ჰგონია.
audioLanguages:
  - en
  - ru
