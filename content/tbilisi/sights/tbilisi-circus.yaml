name:
  en: Tbilisi Circus
  ru: Тбилисский цирк
  ka: თბილისის ცირკი
sightType: theatre
lat: 41.71433
lng: 44.78523
osmId: way/1234716193
radiusM: 80
illustration: theatre-2
description:
  en: |-
    The Soviet Union took clowns seriously, and housed them like gods. This round, colonnaded temple was completed around 1940 on a hill above the river, with a ceremonial staircase to tire the children out in advance. The city's love of the ring is older: in tsarist days crowds came to the circus above all for wrestling, cheering local strongmen against visiting champions. Even when there is no show, the terrace gives a good view over Heroes' Square and its knot of flyovers.
  ru: |-
    В Советском Союзе к клоунам относились серьёзно и селили их как богов. Этот круглый храм с колоннадой построили около 1940 года на холме над рекой, с парадной лестницей, чтобы дети устали заранее. Любовь города к манежу старше: до революции в цирк ходили прежде всего на борьбу, болеть за своих силачей. Даже без представления с террасы стоит посмотреть на площадь Героев.
  ka: |-
    საბჭოთა კავშირში ჯამბაზებს სერიოზულად ეკიდებოდნენ და ღმერთებივით ასახლებდნენ. სვეტებიანი ეს მრგვალი შენობა დაახლოებით 1940 წელს მტკვრისპირა გორაზე აიგო, გრძელი საზეიმო კიბით. მანეჟის სიყვარული უფრო ძველია: რევოლუციამდე ცირკში უპირველესად ჭიდაობის სანახავად დადიოდნენ და თავიანთ ფალავნებს გულშემატკივრობდნენ. ტერასაზე ასვლა მაშინაც ღირს, როცა წარმოდგენა არ არის: იქიდან გმირთა მოედანი ჩანს.
