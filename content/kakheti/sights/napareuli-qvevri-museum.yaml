name:
  en: Qvevri Museum, Napareuli
  ru: Музей квеври в Напареули
  ka: ქვევრის მუზეუმი ნაფარეულში
aliases:
  - Twins Wine House
  - Twins Old Cellar
sightType: winery
lat: 42.04017
lng: 45.50356
osmId: node/6487726585
radiusM: 250
illustration: winery-2
description:
  en: |-
    The enormous jar beside this winery is a model, but the real ones are impressive enough. A qvevri can hold a few thousand litres, and is built by hand, coil upon coil, then fired, coated inside with beeswax and buried to the neck. The twin brothers who founded this cellar made a museum to explain what happens next, out of sight.

    In the Kakhetian method the crushed grapes go in with their skins and pips, and often their stalks. Wild yeast does the work while the earth keeps the temperature steady. The solids slowly sink into the pointed base, the lid is sealed, and by spring the wine above is clear. Afterwards somebody must climb inside and scrub, traditionally with a pad of cherry bark.

    Traces of wine on pottery found south of Tbilisi are about eight thousand years old, among the oldest known anywhere. UNESCO listed the qvevri method as a heritage of humanity in 2013. In villages like this one, it is simply what a family does in October.
  ru: |-
    Огромный кувшин у винодельни всего лишь макет, но и настоящие впечатляют. Квеври вмещает до нескольких тысяч литров. Его лепят вручную, кольцо за кольцом, обжигают, покрывают изнутри воском и закапывают по горло. Братья-близнецы, основавшие этот погреб, устроили музей, чтобы показать, что происходит дальше.

    По кахетинскому способу виноград закладывают с кожицей, косточками, а часто и с гребнями. Работают дикие дрожжи, земля держит температуру. Гуща оседает в острое дно, крышку запечатывают, и к весне вино становится прозрачным. Потом кто-то должен залезть внутрь и отмыть стенки, по традиции щёткой из черешневой коры.

    Следам вина на керамике, найденной к югу от Тбилиси, около восьми тысяч лет. В 2013 году ЮНЕСКО признала этот способ наследием человечества. А в таких сёлах это обычная семейная работа в октябре.
  ka: |-
    მარანთან აღმართული უზარმაზარი ქვევრი მაკეტია, თუმცა ნამდვილებიც შთამბეჭდავია. ქვევრი რამდენიმე ათას ლიტრსაც იტევს. მას ხელით, სალტე-სალტე აშენებენ, წვავენ, შიგნიდან სანთლავენ და ყელამდე მიწაში ფლავენ. ამ მარნის დამაარსებელმა ტყუპმა ძმებმა მუზეუმი იმის საჩვენებლად მოაწყვეს, რაც შემდეგ ხდება.

    კახური წესით დაწურულ ყურძენს ჭაჭიანად, ხშირად კლერტიანადაც ათავსებენ. საქმეს ბუნებრივი საფუარი აკეთებს, ტემპერატურას კი მიწა ინარჩუნებს. ლექი წვეტიან ძირში გროვდება, ქვევრს ლუქავენ და გაზაფხულისთვის ღვინო იწმინდება. მერე ვიღაც შიგ უნდა ჩავიდეს და ბლის ქერქის სარცხით გარეცხოს.

    თბილისის სამხრეთით ნაპოვნ კერამიკაზე ღვინის კვალი დაახლოებით რვა ათასი წლისაა. 2013 წელს იუნესკომ ქვევრის მეთოდი კაცობრიობის მემკვიდრეობად აღიარა. ასეთ სოფლებში კი ეს უბრალოდ ოჯახის ოქტომბრის საქმეა.
