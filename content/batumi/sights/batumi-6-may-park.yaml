name:
  en: 6 May Park and Lake Nuri
  ru: Парк 6 Мая и озеро Нури
  ka: 6 მაისის პარკი და ნურის ტბა
aliases:
  - Nurigeli
  - Нуригель
sightType: park
lat: 41.64774
lng: 41.62648
osmId: relation/3164797
radiusM: 200
illustration: park-1
description:
  en: |-
    Batumi's oldest public garden curls around a freshwater lake only a few hundred metres from the sea. A local legend says the water is named after Nuri, a boy who drowned in it, and whose mother came to the bank every day to call him. The park's own name has changed with each regime. The present one marks the day in 2004 when street protests ended Aslan Abashidze's long personal rule over Adjara.
  ru: |-
    Старейший городской сад огибает пресное озеро всего в нескольких сотнях метров от моря. По легенде, оно названо именем утонувшего мальчика Нури, которого мать каждый день звала с берега. Сам парк переименовывала каждая власть. Нынешнее название напоминает о дне 2004 года, когда протесты положили конец правлению Аслана Абашидзе в Аджарии.
  ka: |-
    ბათუმის უძველესი საქალაქო ბაღი მტკნარ ტბას ერტყმის, ზღვიდან სულ რამდენიმე ასეულ მეტრში. ლეგენდის თანახმად, ტბას დამხრჩვალი ბიჭის, ნურის სახელი ჰქვია, რომელსაც დედა ყოველდღე ნაპირიდან ეძახდა. თავად პარკს სახელს ყოველი ხელისუფლება უცვლიდა. ახლანდელი 2004 წლის იმ დღეს გვახსენებს, როცა საპროტესტო გამოსვლებმა აჭარაში ასლან აბაშიძის მმართველობა დაასრულა.
