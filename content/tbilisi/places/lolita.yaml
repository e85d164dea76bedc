category: bar
name:
  en: Lolita
  ru: Лолита
  ka: ლოლიტა
description:
  en: |-
    A covered courtyard in Vera where fashionable Tbilisi meets for cocktails, pizza and a look at who else has come. Lively from brunch onward.
  ru: |-
    Крытый двор в районе Вера, где модный Тбилиси собирается на коктейли и пиццу. Оживлённо уже с позднего завтрака.
  ka: |-
    გადახურული ეზო ვერაზე, სადაც მოდური თბილისი კოქტეილებსა და პიცაზე იკრიბება. ხალხმრავლობა შუადღიდანვე იწყება.
lat: 41.70576
lng: 44.78703
osmId: node/6653160546
hoursText: 11:00–23:00
