name:
  en: New Shuamta
  ru: Новая Шуамта
  ka: ახალი შუამთა
aliases:
  - Akhali Shuamta
  - Ахали Шуамта
sightType: monastery
lat: 41.91258
lng: 45.39173
osmId: way/1314569883
radiusM: 250
illustration: monastery-1
description:
  en: |-
    New is a relative word: this convent is about five hundred years old. Its story begins with a dream. Tinatin, a princess from Guria on the Black Sea, is said to have dreamed that on the way to her wedding she would see a white dogwood tree, and must build a church there. Travelling east to marry King Levan of Kakheti, she recognised the tree in this forest.

    The marriage went badly. Levan was an able ruler and a faithless husband, and Tinatin did something remarkable for a sixteenth-century queen: she left him. She withdrew to the convent that she had founded, and asked not to be buried at his side. Their son became king all the same.

    Notice that the church is all brick, with large crosses worked into its walls, the fashion of an age when Kakheti traded with Persia. The frescoes inside include the royal donors. The poet Alexander Chavchavadze is also buried here, and nuns once again keep the house.
  ru: |-
    «Новая» она условно: монастырю около пятисот лет. Его история начинается со сна. Гурийской княжне Тинатин, по преданию, приснилось, что по дороге на свадьбу она увидит белый кизил и должна построить там церковь. Направляясь к жениху, кахетинскому царю Левану, она узнала дерево в этом лесу.

    Брак не удался. Леван был умелым правителем и неверным мужем, и Тинатин сделала неслыханное для царицы шестнадцатого века: ушла от него. Она поселилась в основанной ею обители и просила не хоронить её рядом с супругом. Их сын всё равно стал царём.

    Храм целиком кирпичный, с большими крестами на фасадах: так строили, когда Кахетия торговала с Персией. На фресках есть портреты царственных заказчиков. Здесь же похоронен поэт Александр Чавчавадзе, а в кельях снова живут монахини.
  ka: |-
    „ახალი“ პირობითად ჰქვია: მონასტერი დაახლოებით ხუთასი წლისაა. მისი ამბავი სიზმრით იწყება. გადმოცემით, გურიელის ასულ თინათინს დაესიზმრა, რომ ქორწილში მიმავალი თეთრ შინდის ხეს ნახავდა და იქ ეკლესია უნდა აეგო. კახეთის მეფე ლევანთან მომავალმა ის ხე ამ ტყეში იცნო.

    ქორწინება არ აეწყო. ლევანი კარგი მმართველი, მაგრამ ორგული ქმარი გამოდგა და თინათინმა მეთექვსმეტე საუკუნის დედოფლისთვის გაუგონარი ნაბიჯი გადადგა: მეფეს გაშორდა. თავის დაარსებულ სავანეში დასახლდა და დაიბარა, ქმრის გვერდით ნუ დამკრძალავთო. მათი ვაჟი მაინც გამეფდა.

    ტაძარი მთლიანად აგურისაა, ფასადებზე დიდი ჯვრებით: ასე აშენებდნენ, როცა კახეთი სპარსეთთან ვაჭრობდა. ფრესკებზე სამეფო ქტიტორებიც არიან გამოსახული. აქვე განისვენებს პოეტი ალექსანდრე ჭავჭავაძე, მონასტერს კი კვლავ მონაზვნები უვლიან.
visitorInfo:
  en: If the gate is shut, ring and wait for a nun. Visitors may be admitted to the church only.
  ru: Если ворота закрыты, позвоните и дождитесь монахини. Могут пустить только в храм.
  ka: თუ ჭიშკარი დაკეტილია, ზარი დარეკეთ და მონაზონს დაელოდეთ. შეიძლება მხოლოდ ტაძარში შეგიშვან.
