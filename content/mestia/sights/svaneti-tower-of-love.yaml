name:
  en: Tower of Love
  ru: Башня любви
  ka: სიყვარულის კოშკი
sightType: tower
lat: 43.00026
lng: 42.83459
osmId: way/307160059
radiusM: 150
illustration: tower-1
description:
  en: |-
    Svan towers usually keep company. This one stands alone on a boulder in the Enguri, and so it has acquired a legend. A girl named Miaguli loved a hunter who was already married, and neither would break up his family. When he fell to his death, his wife threw herself into the river, and the pair became trout. Miaguli lived out her days here, feeding the fish. Every driver on the Ushguli road tells it a little differently.
  ru: |-
    Сванские башни обычно стоят группами, а эта одиноко высится на валуне посреди Ингури и потому обзавелась легендой. Девушка Миагули полюбила женатого охотника, но разрушать семью они не стали. Когда он сорвался со скалы, жена бросилась в реку, и оба превратились в форелей. Миагули до конца дней жила здесь и кормила рыб. Каждый водитель рассказывает это по-своему.
  ka: |-
    სვანური კოშკები ჩვეულებრივ ჯგუფად დგას, ეს კი ენგურში, ლოდზე მარტოა აღმართული და ლეგენდაც ამიტომ გაუჩნდა. მიაგულს ცოლიანი მონადირე შეუყვარდა, მაგრამ ოჯახის დანგრევა არც ერთმა არ ისურვა. როცა მონადირე დაიღუპა, ცოლი მდინარეში გადავარდა და ორივე კალმახად იქცა. მიაგული სიცოცხლის ბოლომდე აქ ცხოვრობდა და თევზებს აპურებდა. ყველა მძღოლი ამას თავისებურად ჰყვება.
