category: arrival
title:
  en: From Kutaisi airport
  ru: Из аэропорта Кутаиси
  ka: ქუთაისის აეროპორტიდან
body:
  en: |-
    The airport is at Kopitnari, roughly half an hour's drive west of town. Shuttle coaches timed to the flights, including night ones, run to Kutaisi, Batumi and Tbilisi; book online or at the desks in arrivals. Allow about four hours to Tbilisi and two and a half to Batumi. If you land after midnight, tell your guesthouse, as many hosts will send a driver for a fixed price.
  ru: |-
    Аэропорт находится в Копитнари, примерно в получасе езды к западу от города. Под рейсы, включая ночные, ходят автобусы в Кутаиси, Батуми и Тбилиси; билеты продают онлайн и в зале прилёта. До Тбилиси около четырёх часов, до Батуми два с половиной. Если прилетаете ночью, предупредите хозяев жилья: многие пришлют водителя.
  ka: |-
    აეროპორტი კოპიტნარშია, ქალაქიდან დასავლეთით, დაახლოებით ნახევარი საათის სავალზე. რეისებს, მათ შორის ღამისას, ქუთაისის, ბათუმისა და თბილისის ავტობუსები ხვდება; ბილეთი ონლაინ ან ჩამოფრენის დარბაზში იყიდება. თბილისამდე დაახლოებით ოთხი საათია, ბათუმამდე ორ-ნახევარი. თუ ღამით ჩამოდიხართ, მასპინძელი გააფრთხილეთ: ბევრი მძღოლს დაგახვედრებთ.
