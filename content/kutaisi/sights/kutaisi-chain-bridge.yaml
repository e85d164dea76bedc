name:
  en: Chain Bridge
  ru: Цепной мост
  ka: ჯაჭვის ხიდი
aliases:
  - Jachvis Khidi
sightType: bridge
lat: 42.27382
lng: 42.70232
osmId: way/100742442
illustration: bridge-2
description:
  en: |-
    Do not spend long looking for the chains. They belonged to a nineteenth-century version of the bridge, and when that was rebuilt, the town simply kept the name. What matters here is the position. The Rioni comes out of the hills at this point, squeezed between rocky banks, just before it spreads over the Colchian plain. It is the obvious place to cross, and this is reckoned the oldest crossing in Kutaisi.

    Stand where you can see both sides, and you have the old city's whole arrangement. On the steep bank were the fortress and the cathedral. On the flat one were the markets, the workshops and the people. Whoever held the hill controlled the bridge, and with it the road between the Black Sea and the mountain passes. That is why Byzantine and Persian armies were already fighting over this place in the sixth century.

    Notice the houses that hang over the water on brackets and props. Their owners live with a constant roar, loudest in late spring when the snow melts in Racha. Timber from those mountains used to arrive by the same route, lashed into rafts and steered through the rapids.
  ru: |-
    Не ищите цепей. Они были на мосту в девятнадцатом веке, а когда его перестроили, город просто оставил название. Важнее само место. Здесь Риони, стиснутый скалами, выходит из холмов, чтобы разлиться по Колхидской низменности. Переправляться удобнее всего именно тут, и эта переправа считается древнейшей в Кутаиси.

    Встаньте так, чтобы видеть оба берега, и поймёте устройство старого города. На крутом стояли крепость и собор, на пологом были рынки, мастерские и люди. Кто владел холмом, тот держал мост, а с ним и дорогу от Чёрного моря к перевалам. Поэтому уже в шестом веке за эти места воевали византийцы и персы.

    Обратите внимание на дома, нависшие над водой. Их хозяева живут под вечный гул, особенно громкий в конце весны, когда тают снега Рачи. Оттуда же когда-то приходил лес: его вязали в плоты и проводили через пороги.
  ka: |-
    ჯაჭვებს ნუ დაუწყებთ ძებნას. ისინი მეცხრამეტე საუკუნის ხიდს ეკუთვნოდა, ხოლო როცა ის გადააკეთეს, ქალაქმა სახელი მაინც დაიტოვა. მთავარი აქ თავად ადგილია. კლდეებში მოქცეული რიონი სწორედ აქ გამოდის მთებიდან, სანამ კოლხეთის დაბლობზე გაიშლება. გადასასვლელად ეს ყველაზე მოხერხებული ადგილია და ქუთაისში უძველესადაც ითვლება.

    ისე დადექით, რომ ორივე ნაპირს ხედავდეთ, და ძველი ქალაქის აგებულებას მიხვდებით. ციცაბო მხარეს ციხე და ტაძარი იდგა, ვაკეზე კი ბაზარი, სახელოსნოები და ხალხი იყო. ვისაც გორა ეჭირა, ხიდიც მისი იყო და შავი ზღვიდან უღელტეხილებისკენ მიმავალი გზაც. ამიტომ ბიზანტიელები და სპარსელები ამ ადგილისთვის ჯერ კიდევ მეექვსე საუკუნეში იბრძოდნენ.

    დააკვირდით წყალზე გადმოკიდებულ სახლებს. მათი პატრონები მუდმივ შხუილში ცხოვრობენ, განსაკუთრებით გაზაფხულის ბოლოს, როცა რაჭაში თოვლი დნება. ოდესღაც იქიდანვე ჩამოჰქონდათ ხე-ტყე: მორებს ტივებად კრავდნენ და ჩქერებში ატარებდნენ.
visitorInfo:
  en: The bridge carries traffic; keep to the footway.
  ru: По мосту ездят машины; держитесь тротуара.
  ka: ხიდზე მანქანები მოძრაობს; ტროტუარით იარეთ.
