name:
  en: Saint Stephen's Church
  ru: Церковь Святого Стефана
  ka: წმინდა სტეფანეს ეკლესია
sightType: church
lat: 41.62129
lng: 45.92131
osmId: node/1182752667
radiusM: 50
illustration: tower-3
description:
  en: |-
    It is hard to tell where the fortress ends and this church begins. Saint Stephen's was fitted into the largest tower of the town wall, known as the King's or Kiziki bastion, and dates from the same years of the eighteenth century. People who fled here with their children and animals could pray without leaving the defences.

    Look at the material. These thin, flat slabs are what builders call Georgian brick, laid in thick mortar with river cobbles in between. Kakheti has little good building stone, so its masons learned to make patterns with what the clay pits and riverbeds gave them. Modest as it is, this is said to have been the favourite church of King Erekle the Second.

    Now think like a sentry. From this height you can watch the roads across the plain, and the mouths of the gorges beyond it. Smoke from a distant village was a warning, and the sooner somebody saw it, the more families reached the gates in time.
  ru: |-
    Трудно понять, где кончается крепость и начинается церковь. Храм Святого Стефана встроен в самую большую башню городской стены, Царскую, или Кизикскую, и возведён в те же годы восемнадцатого века. Люди, бежавшие сюда с детьми и скотом, могли молиться, не выходя из укрепления.

    Посмотрите на кладку. Тонкие плоские плитки называют грузинским кирпичом; его клали на толстый слой раствора вперемежку с булыжником. Хорошего камня в Кахетии мало, и мастера научились выкладывать узоры из того, что давали глина и река. Говорят, эту скромную церковь особенно любил царь Ираклий Второй.

    А теперь представьте себя дозорным. С этой высоты видны дороги на равнине и устья ущелий за ней. Дым над дальним селом означал тревогу, и чем раньше его замечали, тем больше семей успевало к воротам.
  ka: |-
    ძნელი სათქმელია, სად მთავრდება ციხე და სად იწყება ეკლესია. წმინდა სტეფანეს ტაძარი გალავნის უდიდეს კოშკშია ჩაშენებული, რომელსაც მეფის ანუ ქიზიყის ბურჯს უწოდებენ, და მეთვრამეტე საუკუნის იმავე წლებშია აგებული. ბავშვებითა და საქონლით შემოხიზნულ ხალხს ლოცვა სიმაგრიდან გაუსვლელად შეეძლო.

    წყობას დააკვირდით. ეს თხელი, ბრტყელი ფილები ქართული აგურია, სქელ დუღაბზე რიყის ქვასთან ერთად დაწყობილი. კახეთში კარგი საშენი ქვა ცოტაა, ამიტომ ოსტატებმა სახეების გამოყვანა იმით ისწავლეს, რასაც თიხა და მდინარე აძლევდათ. ამბობენ, ეს სადა ეკლესია ერეკლე მეორეს განსაკუთრებით უყვარდა.

    ახლა თავი გუშაგად წარმოიდგინეთ. ამ სიმაღლიდან ველის გზებიც ჩანს და ხეობების შესასვლელებიც. შორეული სოფლის კვამლი განგაშს ნიშნავდა: რაც უფრო ადრე შენიშნავდნენ, მით მეტი ოჯახი ასწრებდა კარიბჭემდე მოსვლას.
