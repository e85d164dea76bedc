name:
  en: Academy of Sciences
  ru: Академия наук
  ka: მეცნიერებათა აკადემია
sightType: architecture
lat: 41.70315
lng: 44.79078
osmId: way/171371076
radiusM: 55
illustration: tower-2
description:
  en: |-
    The tower and spire say Stalin's Moscow, but the golden stone and the carved arcades speak Georgian. This pile was completed in the 1950s for the republic's coal trust, and the scholars moved in later. Its long steps have become an open-air stall for felt hats, daggers and paintings. Go through the arch to find the oval, lace-windowed lower station of the cable car to Mtatsminda, which closed after a fatal accident in 1990 and took more than thirty years to return.
  ru: |-
    Башня со шпилем напоминает о сталинской Москве, но золотистый камень и резные аркады говорят по-грузински. Здание построили в пятидесятые для угольного треста, учёные въехали позже. На ступенях торгуют войлочными шапками, кинжалами и картинами. Пройдите в арку: во дворе стоит овальная ажурная станция канатной дороги на Мтацминду. После катастрофы 1990 года линия не работала больше тридцати лет.
  ka: |-
    შპილიანი კოშკი სტალინურ მოსკოვს მოგაგონებთ, ოქროსფერი ქვა და მოჩუქურთმებული თაღები კი ქართულად მეტყველებს. შენობა ორმოცდაათიან წლებში „საქნახშირისთვის“ აიგო, მეცნიერები მოგვიანებით შემოვიდნენ. კიბეებზე ნაბდის ქუდებს, ხანჯლებსა და ნახატებს ყიდიან. თაღში გაიარეთ: ეზოში მთაწმინდის საბაგიროს ოვალური, ჭვირული სადგური დგას. 1990 წლის კატასტროფის შემდეგ ხაზი ოცდაათ წელზე მეტხანს არ მუშაობდა.
