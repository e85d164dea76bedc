name:
  en: Mamardashvili Monument
  ru: Памятник Мамардашвили
  ka: მერაბ მამარდაშვილის ძეგლი
sightType: monument
lat: 41.70255
lng: 44.79393
osmId: node/12784372502
radiusM: 45
illustration: monument-3
description:
  en: |-
    This brooding head is the record of a friendship between two men who would not do as they were told. The sculptor was Ernst Neizvestny, who in 1962 stood in a Moscow exhibition hall and argued back while Khrushchev screamed that modern art was filth. Khrushchev's family later asked him to design the leader's tombstone. He emigrated to New York, and gave this work to Georgia; it was unveiled in 2001.

    The subject is Merab Mamardashvili, often called the Georgian Socrates. Like Socrates, he worked mostly by talking. He would light his pipe and think aloud about Descartes, Kant or Proust, and students packed the aisles and passed the tape recordings from hand to hand. His theme was that being human is an effort, which has to be made afresh each day, and that nobody can make it for you.

    As nationalism rose at the end of the Soviet years, he told his countrymen that truth stands higher than the homeland. Many never forgave him. He died of a heart attack at a Moscow airport in 1990, waiting for the plane to Tbilisi. Do not look for a calm likeness here. This is a portrait of thinking as hard labour.
  ru: |-
    Эта сумрачная голова — память о дружбе двух людей, не умевших слушаться. Скульптор Эрнст Неизвестный в 1962 году в Манеже возражал кричавшему на него Хрущёву, а позже по просьбе семьи сделал ему надгробие. Он эмигрировал в Нью-Йорк, а эту работу подарил Грузии; открыли её в 2001 году.

    Изображён Мераб Мамардашвили, которого называют грузинским Сократом. Как и Сократ, он работал в основном вслух. Раскуривал трубку и размышлял о Декарте, Канте или Прусте, а студенты сидели в проходах и передавали друг другу магнитофонные записи. Он учил, что быть человеком — это усилие, которое нужно совершать каждый день заново, и никто не сделает его за тебя.

    На исходе советских лет, в разгар национального подъёма, он сказал соотечественникам, что истина выше родины. Многие не простили. В 1990 году он умер от инфаркта в московском аэропорту, ожидая рейса в Тбилиси. Не ищите здесь внешнего сходства: это портрет мысли как тяжёлого труда.
  ka: |-
    ეს ჩაფიქრებული სახე ორი დაუმორჩილებელი ადამიანის მეგობრობას ინახავს. მოქანდაკე ერნსტ ნეიზვესტნი 1962 წელს მოსკოვის გამოფენაზე განრისხებულ ხრუშჩოვს შეეკამათა, მოგვიანებით კი, ოჯახის თხოვნით, მისი საფლავის ძეგლი შექმნა. ის ნიუ-იორკში გადასახლდა, ეს ნამუშევარი კი საქართველოს აჩუქა; ძეგლი 2001 წელს გაიხსნა.

    თქვენ წინაშეა მერაბ მამარდაშვილი, რომელსაც ქართველ სოკრატეს უწოდებენ. სოკრატესავით ისიც უმთავრესად საუბრით მუშაობდა. ჩიბუხს მოუკიდებდა და დეკარტზე, კანტსა თუ პრუსტზე ხმამაღლა ფიქრობდა; სტუდენტები გასასვლელებშიც ისხდნენ და ჩანაწერებს ხელიდან ხელში გადასცემდნენ. ის ასწავლიდა, რომ ადამიანად ყოფნა ყოველდღიური ძალისხმევაა და მას შენ ნაცვლად ვერავინ გასწევს.

    საბჭოთა ხანის მიწურულს, ეროვნული აღტკინების დროს, მან თქვა, რომ ჭეშმარიტება სამშობლოზე მაღლა დგას. ბევრმა ეს არ აპატია. 1990 წელს მოსკოვის აეროპორტში, თბილისის რეისის მოლოდინში, გულის შეტევით გარდაიცვალა. აქ გარეგნულ მსგავსებას ნუ დაუწყებთ ძებნას: ეს აზროვნების, როგორც მძიმე შრომის, პორტრეტია.
