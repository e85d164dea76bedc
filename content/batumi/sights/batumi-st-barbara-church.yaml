name:
  en: St Barbara's Church
  ru: Церковь Святой Варвары
  ka: წმინდა ბარბარეს ეკლესია
sightType: church
lat: 41.65091
lng: 41.63153
osmId: way/406025147
illustration: church-2
description:
  en: |-
    Easy to miss among the hotels, this small church began as the chapel of a military hospital in tsarist times and was rebuilt in the 1990s. The dedication was well chosen. In Georgia, Barbara is the saint to whom parents pray for sick children, and her feast, Barbaroba, on the seventeenth of December, is one of the best loved of the year. Families bake bean-filled lobiani, and the first guest through the door is believed to set the household's luck.
  ru: |-
    Эту небольшую церковь легко пропустить среди отелей. В царское время она была храмом военного госпиталя, а в девяностые её отстроили заново. Посвящение выбрали удачно: в Грузии святой Варваре молятся о больных детях. На Барбаробу, её праздник семнадцатого декабря, пекут лобиани с фасолью и верят, что первый гость приносит дому удачу на весь год.
  ka: |-
    სასტუმროებს შორის ეს პატარა ეკლესია ადვილად გამოგრჩებათ. მეფის რუსეთის დროს ის სამხედრო ჰოსპიტლის ტაძარი იყო, ოთხმოცდაათიან წლებში კი ხელახლა ააშენეს. სახელიც შესაფერისი შეურჩიეს: წმინდა ბარბარეს ავადმყოფი ბავშვების განკურნებას ევედრებიან. ბარბარობას, ჩვიდმეტ დეკემბერს, ოჯახებში ლობიანს აცხობენ და სჯერათ, რომ მთელი წლის იღბალი მეკვლეზეა დამოკიდებული.
