category: bar
name:
  en: Dadi Wine Bar
  ru: Винный бар «Дади»
  ka: ღვინის ბარი „დადი“
description:
  en: |-
    A compact bar just off Freedom Square with many Georgian wines by the glass and cheese to go with them. Beginners get patient explanations.
  ru: |-
    Небольшой бар у площади Свободы: много грузинских вин по бокалам и сыры к ним. Новичкам терпеливо всё объяснят.
  ka: |-
    პატარა ბარი თავისუფლების მოედანთან: ბევრი ქართული ღვინო ჭიქით და შესაფერისი ყველი. დამწყებებს ყველაფერს მოთმინებით აუხსნიან.
lat: 41.69261
lng: 44.80208
osmId: node/5738982822
