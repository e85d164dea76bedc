name:
  en: Church of the Saviour, Chazhashi
  ru: Церковь Спаса в Чажаши
  ka: ჩაჟაშის მაცხოვრის ეკლესია
sightType: church
lat: 42.91479
lng: 43.00919
osmId: node/4434464289
radiusM: 30
illustration: church-4
description:
  en: |-
    Small as it is, this tenth-century building was the principal church of all Ushguli, and served as the community's strongroom. Icons, tall altar crosses and silver from the other chapels were kept together here; most have since moved to the village museum in a fortified house. The murals date from the seventeenth century, a last flowering of Svan painting. Check the outer north wall, where some have faced the weather ever since.
  ru: |-
    Эта маленькая постройка десятого века была главным храмом всего Ушгули и общинной сокровищницей. Здесь вместе хранили иконы, высокие предалтарные кресты и серебро из других церквей; теперь почти всё это в сельском музее, в доме-крепости. Росписи относятся к семнадцатому веку, последнему расцвету сванской живописи. Часть их видна снаружи, на северной стене.
  ka: |-
    მეათე საუკუნის ეს პატარა ნაგებობა მთელი უშგულის მთავარი ტაძარი და თემის საგანძურის საცავი იყო. აქ ინახავდნენ სხვა ეკლესიების ხატებს, საკურთხევლისწინა ჯვრებსა და ვერცხლს; დღეს მათი უმეტესობა ციხე-სახლში მოწყობილ მუზეუმშია. მოხატულობა მეჩვიდმეტე საუკუნისაა, სვანური მხატვრობის ბოლო აღმავლობის ხანისა. მისი ნაწილი გარეთაც, ჩრდილოეთ კედელზე ჩანს.
