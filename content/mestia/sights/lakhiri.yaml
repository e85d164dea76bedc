name:
  en: Lakhiri
  ru: Лахири
  ka: ლახირი
sightType: viewpoint
lat: 43.0575
lng: 42.81132
osmId: node/6347881787
radiusM: 350
illustration: tower-1
description:
  en: |-
    To picture Mestia before the hotels, look down on Lakhiri. This village of the Mulakhi community keeps a dense crowd of towers among hayfields and vegetable plots, some roofed and cared for, others split from top to bottom. Notice how the houses huddle on the slope, leaving the gentler ground for crops. Walkers pass above it on the first day of the trek to Ushguli, with Tetnuldi shining at the head of the valley.
  ru: |-
    Чтобы представить Местию без гостиниц, посмотрите на Лахири. В этом селе общины Мулахи башни тесно стоят среди покосов и огородов: одни ухожены, другие треснули сверху донизу. Дома жмутся друг к другу, оставляя удобную землю под посевы. Туристы проходят здесь в первый день пути в Ушгули, а в конце долины сияет Тетнульд.
  ka: |-
    თუ გინდათ წარმოიდგინოთ მესტია სასტუმროების გარეშე, ლახირს გადახედეთ. მულახის თემის ამ სოფელში კოშკები სათიბებსა და ბოსტნებს შორის მჭიდროდ დგას: ზოგი მოვლილია, ზოგი თავიდან ბოლომდე გაბზარული. სახლები ერთმანეთს ეკვრის, რომ კარგი მიწა სახნავად დარჩეს. მოლაშქრეები აქ უშგულისკენ გზის პირველ დღეს გაივლიან, ხეობის თავში კი თეთნულდი ბრწყინავს.
