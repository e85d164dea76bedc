name:
  en: Arsena Monument
  ru: Памятник Арсену
  ka: არსენას ძეგლი
sightType: monument
lat: 41.83903
lng: 44.71074
osmId: node/2101210150
radiusM: 50
illustration: monument-1
description:
  en: |-
    Georgia's Robin Hood was a real man. Arsena Odzelashvili, a serf from Marabda, fell out with his master over the girl he loved and took to the roads as an outlaw. The folk ballad says that he took from the rich and gave to those who had nothing. He was killed in a fight near Mtskheta in the 1840s, and went on living in songs, films and a novel by Mikheil Javakhishvili.
  ru: |-
    Грузинский Робин Гуд существовал на самом деле. Арсен Одзелашвили, крепостной из Марабды, поссорился с барином из-за любимой девушки и ушёл в разбойники. Народная баллада говорит, что он отнимал у богатых и отдавал неимущим. В сороковых годах девятнадцатого века он погиб в схватке близ Мцхеты, но остался в песнях, фильмах и романе Михаила Джавахишвили.
  ka: |-
    არსენა ოძელაშვილი ნამდვილად არსებობდა. მარაბდელი ყმა საყვარელი ქალის გამო ბატონს წაეკიდა და ყაჩაღად გავარდა. ხალხური ლექსის თანახმად, ის მდიდარს ართმევდა და ღარიბს აძლევდა. მეცხრამეტე საუკუნის ორმოციან წლებში მცხეთასთან შეტაკებაში დაიღუპა, მაგრამ სიმღერებში, ფილმებსა და მიხეილ ჯავახიშვილის რომანში განაგრძო სიცოცხლე.
audioLanguages: []
