name:
  en: Armenian Pantheon
  ru: Армянский пантеон Ходживанк
  ka: ხოჯივანქის სომხური პანთეონი
aliases:
  - Khojivank
sightType: monument
lat: 41.69842
lng: 44.81862
osmId: way/380622157
illustration: monument-3
description:
  en: |-
    This small enclosure is all that remains of Khojivank, once an immense Armenian cemetery. In the 1930s the church was demolished and the tombstones were carted off as building material, but a few graves of writers were spared or moved here. Among them are the novelist Raffi, the playwright Gabriel Sundukian, and Hovhannes Tumanyan, whose tales every Armenian child knows. That so much of a nation's literature lies in another nation's capital tells you what kind of city Tiflis was.
  ru: |-
    Этот небольшой участок — всё, что осталось от огромного армянского кладбища Ходживанк. В тридцатые годы церковь снесли, а надгробия пустили на стройки, но несколько писательских могил уцелело. Здесь лежат романист Раффи, драматург Габриэл Сундукян и Ованес Туманян, чьи сказки знает каждый армянский ребёнок. То, что классики одного народа покоятся в столице другого, многое говорит о старом Тифлисе.
  ka: |-
    ეს პატარა ეზოა ყველაფერი, რაც ხოჯივანქის უზარმაზარი სომხური სასაფლაოდან დარჩა. ოცდაათიან წლებში ეკლესია დაანგრიეს, საფლავის ქვები მშენებლობებზე გამოიყენეს, მაგრამ რამდენიმე მწერლის საფლავი გადარჩა. აქ განისვენებენ რაფი, გაბრიელ სუნდუკიანი და ოვანეს თუმანიანი, რომლის ზღაპრებიც ყველა სომეხმა ბავშვმა იცის. ერთი ერის კლასიკოსები მეორის დედაქალაქში რომ არიან დაკრძალულნი, ეს ძველ ტფილისზე ბევრს ამბობს.
