name:
  en: Old Shuamta
  ru: Старая Шуамта
  ka: ძველი შუამთა
aliases:
  - Dzveli Shuamta
  - Дзвели Шуамта
sightType: monastery
lat: 41.91035
lng: 45.4057
osmId: way/1314344820
radiusM: 250
illustration: church-1
photos:
  - file: dzveli-shuamta-1.jpg
    author: GuramGraphy
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:OLD_SHUAMTA.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/OLD_SHUAMTA.jpg?width=1600
description:
  en: |-
    Shuamta means between the mountains, and the forest closes in so tightly that the clearing comes as a surprise. Three small churches stand here almost shoulder to shoulder. Together they make a lesson in how Georgian architecture began.

    Start with the one that has no dome. It is a basilica, usually dated to the fifth century, when Christianity was still young here and builders followed the long halls of the Roman East. Behind it is a church of the seventh century, and the idea has changed completely: the space gathers around a centre and rises. If you have been to Jvari above Mtskheta, you will recognise its plan in miniature. The third and smallest repeats the theme more simply still.

    Run a hand over the walls. They are river stones, with light, porous tufa cut for the corners. By the sixteenth century the monks had left, and that neglect was a gift, for nobody troubled to rebuild these churches in a newer style.
  ru: |-
    Шуамта значит «между гор», и лес подступает так близко, что поляна открывается неожиданно. Три маленькие церкви стоят почти плечом к плечу. Вместе это урок о том, как начиналась грузинская архитектура.

    Начните с той, у которой нет купола. Это базилика, которую обычно относят к пятому веку, когда строители подражали длинным залам римского Востока. За ней храм седьмого века, и замысел уже иной: пространство собирается к центру и уходит вверх. Если вы были в Джвари, то узнаете его план в миниатюре. Третья, самая маленькая церковь повторяет ту же тему ещё проще.

    Коснитесь стен: это речной булыжник с углами из лёгкого пористого туфа. К шестнадцатому веку монахи ушли, и запустение оказалось подарком: никто не стал перестраивать храмы по новой моде.
  ka: |-
    სახელი ზუსტია: მთებს შორის ტყე ისე მჭიდროდაა შემოჯარული, რომ მდელო მოულოდნელად იშლება. სამი პატარა ეკლესია თითქმის მხარდამხარ დგას და ერთად გვიჩვენებს, როგორ იწყებოდა ქართული ხუროთმოძღვრება.

    დაიწყეთ უგუმბათოთი. ეს ბაზილიკაა, რომელსაც ჩვეულებრივ მეხუთე საუკუნით ათარიღებენ, როცა მშენებლები რომაული აღმოსავლეთის გრძელ დარბაზებს ბაძავდნენ. მის უკან მეშვიდე საუკუნის ტაძარია და ჩანაფიქრი უკვე სულ სხვაა: სივრცე ცენტრისკენ იკრიბება და მაღლა მიიწევს. თუ მცხეთის ჯვარი გინახავთ, მის შემცირებულ გეგმას იცნობთ. მესამე, ყველაზე პატარა ეკლესია იმავე თემას კიდევ უფრო სადად იმეორებს.

    კედელს ხელი შეახეთ: რიყის ქვაა, კუთხეებში კი მსუბუქი, ფოროვანი შირიმი. მეთექვსმეტე საუკუნისთვის ბერები აქედან წავიდნენ და მივიწყება საჩუქრად იქცა: ტაძრები ახალ ყაიდაზე აღარავის გადაუკეთებია.
