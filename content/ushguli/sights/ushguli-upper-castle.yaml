name:
  en: Queen Tamar's Summer Castle
  ru: Летняя крепость царицы Тамары
  ka: თამარის ზაფხულის ციხე
sightType: fortress
lat: 42.91007
lng: 43.00711
osmId: way/1091872647
radiusM: 120
illustration: fortress-2
description:
  en: |-
    Legend gives Queen Tamar two homes in Ushguli, and this ruin on the ridge is the summer one. Its real purpose is plain once you have your breath back: a sentry here could watch the valley in both directions and signal to every village. The fort once had several towers, of which one still stands tall beside the remains of a chapel. Below you, the whole community lines up with Shkhara behind it.
  ru: |-
    Легенда даёт царице Тамаре два дома в Ушгули, и эти руины на гребне считаются летним. Настоящее их назначение понятно, как только отдышишься: дозорный видел отсюда долину в обе стороны и мог подать знак каждому селу. Из нескольких башен высоко стоит одна, рядом остатки часовни. Внизу выстроилась вся община на фоне Шхары.
  ka: |-
    ლეგენდით, თამარ მეფეს უშგულში ორი სამყოფელი ჰქონდა და ქედზე მდგარი ეს ნანგრევი საზაფხულოა. ნამდვილ დანიშნულებას სულის მოთქმისთანავე მიხვდებით: გუშაგი აქედან ხეობას ორივე მხარეს ხედავდა და ყველა სოფელს ნიშანს აძლევდა. რამდენიმე კოშკიდან ერთი ისევ მაღლა დგას, გვერდით სამლოცველოს ნაშთია. ქვემოთ მთელი თემი ჩანს შხარის ფონზე.
visitorInfo:
  en: A steep climb from Chazhashi. Do not enter the ruined towers.
  ru: Крутой подъём из Чажаши. В разрушенные башни не входите.
  ka: ჩაჟაშიდან ციცაბო ბილიკი ადის. დანგრეულ კოშკებში ნუ შეხვალთ.
