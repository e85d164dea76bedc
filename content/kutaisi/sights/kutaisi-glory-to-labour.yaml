name:
  en: Glory to Labour
  ru: Монумент «Слава труду»
  ka: მონუმენტი „დიდება შრომას“
sightType: monument
lat: 42.27028
lng: 42.70321
osmId: node/1437471757
illustration: artwork-1
description:
  en: |-
    It is easy to forget, among the cafés, that Soviet Kutaisi was a factory town. It built trucks, wove silk and made tractors, and its population multiplied accordingly. This late Soviet monument was raised in praise of all that work. Take time over the individual figures, which are livelier than the slogan suggests. Most of the plants closed in the 1990s, and many of the people honoured here had to go abroad to find a job.
  ru: |-
    Среди кафе легко забыть, что советский Кутаиси был заводским городом: здесь собирали грузовики и тракторы, ткали шёлк. Этому труду и посвящён позднесоветский монумент. Рассмотрите отдельные фигуры: они живее, чем обещает лозунг. В девяностые большинство заводов закрылось, и многим из тех, кого он прославлял, пришлось искать работу за границей.
  ka: |-
    კაფეებს შორის ადვილად დაგავიწყდებათ, რომ საბჭოთა ქუთაისი ქარხნების ქალაქი იყო: აქ სატვირთო მანქანებსა და ტრაქტორებს აწყობდნენ, აბრეშუმს ქსოვდნენ. გვიანსაბჭოთა მონუმენტი სწორედ ამ შრომას ეძღვნება. ცალკეულ ფიგურებს დააკვირდით: ისინი ლოზუნგზე ბევრად ცოცხალია. ოთხმოცდაათიან წლებში ქარხნების უმეტესობა დაიხურა და ბევრს სამუშაოს ძებნა უცხოეთში მოუხდა.
audioLanguages:
  - en
  - ru
