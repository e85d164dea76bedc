name:
  en: Ninotsminda Cathedral
  ru: Собор Ниноцминда
  ka: ნინოწმინდის ტაძარი
sightType: monastery
lat: 41.73672
lng: 45.29789
osmId: node/4166470989
radiusM: 120
illustration: fortress-1
description:
  en: |-
    Earthquakes in 1824 and 1848 opened this cathedral like a cutaway drawing. The eastern apse still stands, its faded Virgin exposed to the weather, and the foundations trace a star-shaped plan. Built around 575, it was an early trial of the centralised design that Jvari would perfect. Turn to the sixteenth-century bell tower, whose patterned brickwork owes much to Persia. Nuns now live within the fortified walls.
  ru: |-
    Землетрясения 1824 и 1848 годов раскрыли этот собор, как чертёж в разрезе. Уцелела восточная апсида с поблёкшей Богородицей, а фундаменты рисуют план в форме звезды. Храм построен около 575 года и предвосхитил Джвари. Обернитесь к колокольне шестнадцатого века с узорной кладкой в персидском вкусе. За крепостной оградой теперь живут монахини.
  ka: |-
    1824 და 1848 წლების მიწისძვრებმა ეს ტაძარი ჭრილივით გახსნა. აღმოსავლეთის აფსიდი გახუნებული ღვთისმშობლით ისევ დგას, საძირკველი კი ვარსკვლავისებრ გეგმას ხაზავს. დაახლოებით 575 წელს აგებული ტაძარი მცხეთის ჯვრის წინამორბედია. შეხედეთ მეთექვსმეტე საუკუნის სამრეკლოსაც, სპარსულ ყაიდაზე ნაწყობი აგურით. გალავანში დღეს მონაზვნები ცხოვრობენ.
