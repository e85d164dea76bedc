name:
  en: Lermontov Monument
  ru: Памятник Лермонтову
  ka: ლერმონტოვის ძეგლი
sightType: monument
lat: 41.82956
lng: 44.73537
osmId: node/2244798868
radiusM: 60
illustration: monument-1
description:
  en: |-
    Mikhail Lermontov came to Georgia in 1837 as a punishment, transferred to a Caucasian regiment for his angry verses on the death of Pushkin. He left with sketches, paintings and the setting for a masterpiece. His poem Mtsyri, about a captive mountain boy who flees a monastery for three days of freedom, opens where the Aragvi and the Kura embrace like two sisters. Readers have long identified that monastery with Jvari, on the hill above.
  ru: |-
    Лермонтов попал в Грузию в 1837 году в наказание: за стихи на смерть Пушкина его перевели в кавказский полк. Отсюда он увёз рисунки, картины и место действия будущей поэмы. «Мцыри», история пленного мальчика-горца и трёх дней его свободы, начинается там, где Арагва и Кура обнимаются, будто две сестры. В монастыре из поэмы издавна узнают Джвари.
  ka: |-
    მიხეილ ლერმონტოვი საქართველოში 1837 წელს თავისი ნებით არ მოხვედრილა: პუშკინის სიკვდილზე დაწერილი ლექსისთვის კავკასიის პოლკში გადმოიყვანეს. აქედან მან ჩანახატები და მომავალი პოემის გარემო წაიღო. „მწირი“, ტყვე მთიელი ყმაწვილის სამდღიანი თავისუფლების ამბავი, იქ იწყება, სადაც არაგვი და მტკვარი დებივით ეხვევიან ერთმანეთს. პოემის სავანეში მკითხველი დიდი ხანია ჯვრის მონასტერს გულისხმობს.
audioLanguages: [en, ru]
