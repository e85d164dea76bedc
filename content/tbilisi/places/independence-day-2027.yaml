category: event
name:
  en: Independence Day
  ru: День независимости
  ka: დამოუკიდებლობის დღე
description:
  en: |-
    The anniversary of the 1918 republic brings a ceremony on Freedom Square and usually stalls and concerts along Rustaveli Avenue. Central streets close to traffic; rallies are possible.
  ru: |-
    В годовщину республики 1918 года на площади Свободы проходит церемония, а на Руставели обычно ярмарка и концерты. Центр перекрыт, возможны митинги.
  ka: |-
    1918 წლის რესპუბლიკის წლისთავზე თავისუფლების მოედანზე ცერემონია იმართება, რუსთაველზე კი, როგორც წესი, გამოფენები და კონცერტები. ცენტრი გადაკეტილია, შესაძლებელია აქციებიც.
lat: 41.69453
lng: 44.80056
osmId: node/289358479
eventStart: 2027-05-26
eventEnd: 2027-05-26
