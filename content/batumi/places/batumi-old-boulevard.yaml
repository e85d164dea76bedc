category: restaurant
name:
  en: Old Boulevard
  ru: Старый бульвар
  ka: ძველი ბულვარი
description:
  en: |-
    A restaurant beside the seaside park from which it takes its name. Convenient for dinner after the sunset walk along the promenade.
  ru: |-
    Ресторан у приморского парка, в честь которого он и назван. Удобно поужинать после прогулки по набережной на закате.
  ka: |-
    რესტორანი ზღვისპირა პარკთან, რომლის სახელსაც ატარებს. მოსახერხებელია ვახშმისთვის, ბულვარში საღამოს გასეირნების შემდეგ.
lat: 41.65079
lng: 41.62931
osmId: node/4327597193
