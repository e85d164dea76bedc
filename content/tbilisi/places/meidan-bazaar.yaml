category: shop
name:
  en: Meidan Bazaar
  ru: Мейдан-базар
  ka: მეიდან ბაზარი
description:
  en: |-
    Wine, spices, honey and souvenirs in a vaulted brick passage under the old market square. Dearer than a neighbourhood market, but everything is in one place.
  ru: |-
    Вино, специи, мёд и сувениры в кирпичном тоннеле под старой торговой площадью. Дороже, чем на рынке, зато всё рядом.
  ka: |-
    ღვინო, სანელებლები, თაფლი და სუვენირები აგურის გვირაბში, ძველი მოედნის ქვეშ. ბაზარზე ძვირია, სამაგიეროდ ყველაფერი ერთადაა.
lat: 41.68992
lng: 44.80928
osmId: way/1023702744
