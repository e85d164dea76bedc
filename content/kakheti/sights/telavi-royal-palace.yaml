name:
  en: Palace of Erekle II
  ru: Дворец Ираклия II
  ka: ერეკლე II-ის სასახლე
sightType: palace
lat: 41.91823
lng: 45.47567
osmId: way/610801517
radiusM: 30
illustration: palace-1
description:
  en: |-
    Visitors expecting a European palace find something closer to a Persian garden pavilion: one low block, with pointed arches, deep verandas and coloured glass. Kakheti's kings were often raised at the Shah's court and brought its tastes home. A tall audience hall occupies the centre, with smaller rooms at the corners. Guides point out the one in which Erekle is said to have been born and, seventy-seven years later, to have died.
  ru: |-
    Вместо европейского дворца вы увидите нечто вроде персидского павильона: невысокое здание со стрельчатыми арками, глубокими верандами и цветными стёклами. Кахетинские цари часто росли при шахском дворе и привозили его вкусы домой. В центре высокий приёмный зал, по углам комнаты. В одной из них, как рассказывают, Ираклий родился и через семьдесят семь лет умер.
  ka: |-
    ევროპული სასახლის ნაცვლად აქ სპარსულ პავილიონს მიმსგავსებულ შენობას ნახავთ: დაბალს, შეისრული თაღებით, ღრმა აივნებითა და ფერადი მინებით. კახეთის მეფეები ხშირად შაჰის კარზე იზრდებოდნენ და იქაური გემოვნება შინ მოჰქონდათ. შუაში მაღალი დარბაზია, კუთხეებში ოთახები. ამბობენ, ერეკლე ერთსა და იმავე ოთახში დაიბადა და გარდაიცვალა.
