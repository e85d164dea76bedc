name:
  en: Public Service Hall
  ru: Дом юстиции
  ka: იუსტიციის სახლი
aliases:
  - House of Justice
  - Mushroom building
sightType: architecture
lat: 41.69886
lng: 44.80667
osmId: node/13913234077
radiusM: 100
illustration: public-service-hall
description:
  en: |-
    Petals, say the architects. Mushrooms, says everybody else. Eleven huge white canopies, each a different shape, spread from branching steel trunks above a cluster of glass blocks. The building was designed by Massimiliano and Doriana Fuksas of Rome, and opened in 2012. Stand close to one of the trunks and look up: the roofs are independent of the offices, and shelter them as trees shelter a picnic.

    All this theatre is for paperwork. In the 1990s, getting a passport or registering a flat in Georgia meant weeks of corridors, with a bribe at the end of each. Reformers gathered hundreds of services into one hall, where you take a number and watch the clerk work in full view. A company could be registered in a day. Foreign delegations came to take notes, and foreign couples came to get married, since that is quick too.

    The glass was a message, repeated in new police stations all over the country: we have nothing to hide. Critics replied that transparent walls are easier to build than transparent government, and that the thing is far too big for its riverbank. That argument is still open.
  ru: |-
    Архитекторы говорят — лепестки. Все остальные — грибы. Одиннадцать огромных белых навесов, все разной формы, раскрылись на ветвистых стальных стволах над стеклянными корпусами. Здание спроектировали итальянцы Массимилиано и Дориана Фуксас, открыли его в 2012 году. Подойдите к стволу и поднимите голову: крыши стоят отдельно от офисов и укрывают их, как деревья.

    И всё это ради справок. В девяностые паспорт или оформление квартиры означали недели коридоров со взяткой в конце каждого. Реформаторы собрали сотни услуг в одном зале, где берёшь талон, а служащий работает у всех на виду. Фирму стало можно открыть за день. Иностранные делегации приезжали перенимать опыт, а иностранные пары — жениться: это здесь тоже быстро.

    Стекло было посланием, как и в новых полицейских участках: нам нечего скрывать. Критики отвечали, что прозрачные стены построить проще, чем прозрачную власть, а здание слишком велико для набережной. Спор не окончен.
  ka: |-
    არქიტექტორები ამბობენ, ყვავილის ფურცლებიაო, დანარჩენები კი სოკოებს ეძახიან. თერთმეტი უზარმაზარი თეთრი სახურავი, ყველა განსხვავებული ფორმისა, ფოლადის დატოტვილ ღეროებზე მინის კორპუსებს გადაჰფარებია. შენობა იტალიელებმა, მასიმილიანო და დორიანა ფუქსასებმა დააპროექტეს; ის 2012 წელს გაიხსნა. ერთ-ერთ ღეროსთან დადექით და აიხედეთ: სახურავები ოფისებისგან დამოუკიდებლად დგას და მათ ხეებივით ჩრდილავს.

    ეს ყველაფერი საბუთებისთვისაა. ოთხმოცდაათიან წლებში პასპორტის აღება ან ბინის გაფორმება კვირაობით დერეფნებში სიარულსა და ქრთამს ნიშნავდა. რეფორმატორებმა ასობით მომსახურება ერთ დარბაზში მოაქციეს, სადაც ნომერს იღებ, ოპერატორი კი ყველას თვალწინ მუშაობს. კომპანიის რეგისტრაცია ერთ დღეში გახდა შესაძლებელი. უცხოური დელეგაციები გამოცდილებისთვის ჩამოდიოდნენ, უცხოელი წყვილები კი — ხელის მოსაწერად.

    მინა გზავნილი იყო, ისევე როგორც პოლიციის ახალ შენობებში: დასამალი არაფერი გვაქვს. კრიტიკოსები პასუხობდნენ, რომ გამჭვირვალე კედლის აშენება გამჭვირვალე ხელისუფლების შექმნაზე ადვილია, შენობა კი სანაპიროსთვის მეტისმეტად დიდია. კამათი დღესაც გრძელდება.
