name:
  en: Museum of Azerbaijani Culture
  ru: Музей азербайджанской культуры
  ka: აზერბაიჯანული კულტურის მუზეუმი
aliases:
  - Mirza Fatali Akhundov House
sightType: museum
lat: 41.68842
lng: 44.8161
osmId: node/6612890685
illustration: architecture-4
description:
  en: |-
    Modern Azerbaijani literature was largely born in Tbilisi, and much of it in this balconied house. Mirza Fatali Akhundov worked by day as a translator for the Russian viceroy. In his own time, in the 1850s, he wrote the first European-style comedies in his language, mocking misers, quacks and fortune tellers. He also campaigned to reform the Arabic alphabet, decades before anyone listened. The rooms display his life, along with the carpets and music of Georgia's largest minority.
  ru: |-
    Новая азербайджанская литература во многом родилась в Тбилиси, в этом доме с балконами. Днём Мирза Фатали Ахундов служил переводчиком у наместника, а в свободное время, в середине девятнадцатого века, писал первые на своём языке комедии европейского типа — о скрягах, шарлатанах и колдунах. Он же добивался реформы арабского алфавита. В залах — его жизнь, а также ковры и музыка азербайджанцев Грузии.
  ka: |-
    ახალი აზერბაიჯანული ლიტერატურა დიდწილად თბილისში, ამ აივნიან სახლში დაიბადა. მირზა ფათალი ახუნდოვი დღისით მეფისნაცვლის თარჯიმნად მსახურობდა, თავისუფალ დროს კი, მეცხრამეტე საუკუნის შუა წლებში, მშობლიურ ენაზე პირველ ევროპული ყაიდის კომედიებს წერდა — ძუნწებზე, თაღლითებსა და ჯადოქრებზე. ის არაბული ანბანის რეფორმასაც ითხოვდა. დარბაზებში მისი ცხოვრება, ხალიჩები და მუსიკაა წარმოდგენილი.
