category: arrival
title:
  en: Before you fly
  ru: Перед поездкой
  ka: გამგზავრებამდე
body:
  en: |-
    Citizens of many countries, including those of the EU, the UK and the USA, have long been able to enter without a visa, but rules change, so check yours at geoconsul.gov.ge. A rule introduced in January 2026 requires tourists to hold health and accident insurance for the whole stay, with cover of at least 30,000 lari and a policy in English or Georgian. Confirm the current terms before buying one.

    Medicines containing codeine and some other common drugs are strictly controlled. Check the rules in advance and carry the prescription.
  ru: |-
    Гражданам многих стран виза не нужна; правила для своего паспорта проверьте на geoconsul.gov.ge. По правилам, введённым в январе 2026 года, туристам нужна страховка от болезней и несчастных случаев на весь срок поездки, с покрытием от 30 000 лари и полисом на английском или грузинском. Перед покупкой уточните, не изменились ли требования.

    Лекарства с кодеином и ряд других привычных препаратов строго контролируются. Уточните правила заранее и возьмите рецепт.
  ka: |-
    ბევრი ქვეყნის მოქალაქეს ვიზა არ სჭირდება; წესები გადაამოწმეთ საიტზე geoconsul.gov.ge. 2026 წლის იანვრიდან უცხოელ ტურისტს მთელი ვიზიტის ვადით ჯანმრთელობისა და უბედური შემთხვევის დაზღვევა მოეთხოვება, სულ მცირე 30 000 ლარის დაფარვით, ქართულ ან ინგლისურ ენაზე. პოლისის შეძენამდე მოქმედი მოთხოვნები დააზუსტეთ.

    კოდეინის შემცველი და ზოგიერთი სხვა წამალი მკაცრად კონტროლდება. წესები წინასწარ გაარკვიეთ და რეცეპტი თან იქონიეთ.
