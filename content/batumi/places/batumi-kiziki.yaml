category: restaurant
name:
  en: Kiziki
  ru: Кизики
  ka: ქიზიყი
description:
  en: |-
    An unpretentious place away from the seafront, known for generous khinkali and grilled meat. It takes its name from a district of Kakheti.
  ru: |-
    Простое заведение в стороне от набережной, известное хинкали и шашлыком. Названо по исторической области в Кахетии.
  ka: |-
    უბრალო ადგილი სანაპიროდან მოშორებით, ხინკლითა და მწვადით ცნობილი. სახელი კახეთის ისტორიული მხარისგან აქვს.
lat: 41.64432
lng: 41.63209
osmId: node/1430584693
