name:
  en: Queen Darejan's Palace
  ru: Дворец царицы Дареджан
  ka: დარეჯან დედოფლის სასახლე
aliases:
  - Sachino
  - Сачино
  - საჩინო
sightType: palace
lat: 41.69159
lng: 44.81235
osmId: way/123574122
illustration: architecture-4
description:
  en: |-
    The round turquoise balcony, perched on a tower above the cliff, belonged to Darejan, wife of King Erekle the Second. Her summer palace, built in 1776, was called Sachino, meaning conspicuous. She bore more than twenty children, schemed hard for her sons, and distrusted the alliance with Russia. She was right to: after annexing the kingdom, the Russians deported her to Saint Petersburg, where she died. Nuns now tend the garden, and visitors may usually step out and share her view.
  ru: |-
    Круглый бирюзовый балкон на башне над обрывом принадлежал Дареджан, жене Ираклия Второго. Её летний дворец 1776 года назывался Сачино, то есть «видный». Царица родила больше двадцати детей, интриговала ради сыновей и не доверяла союзу с Россией. Не зря: после присоединения царства её выслали в Петербург, где она и умерла. Теперь за садом ухаживают монахини, а на балкон обычно пускают.
  ka: |-
    კლდის თავზე, კოშკზე შემოვლებული ფირუზისფერი აივანი ერეკლე მეორის მეუღლეს, დარეჯანს ეკუთვნოდა. 1776 წელს აგებულ მის საზაფხულო სასახლეს საჩინო ერქვა. დედოფალმა ოცზე მეტი შვილი გააჩინა, ვაჟებისთვის იბრძოდა და რუსეთთან კავშირს არ ენდობოდა. არც ცდებოდა: სამეფოს გაუქმების შემდეგ პეტერბურგში გადაასახლეს, სადაც გარდაიცვალა. დღეს ბაღს მონაზვნები უვლიან, აივანზე გასვლა კი ჩვეულებრივ შეიძლება.
visitorInfo:
  en: 'Part of a convent: dress modestly and keep your voice down.'
  ru: 'Это территория монастыря: оденьтесь скромно и не шумите.'
  ka: 'აქ დედათა მონასტერია: ჩაიცვით მოკრძალებულად და ნუ იხმაურებთ.'
