name:
  en: Ruins of the Tea Master's House
  ru: Руины дома чайного мастера
  ka: ჩაის ოსტატის სახლის ნანგრევები
aliases:
  - Lao Jin Jao
  - Liu Junzhou
  - Лау Джон Джау
sightType: architecture
lat: 41.73018
lng: 41.73071
osmId: way/247572277
radiusM: 80
illustration: fortress-2
description:
  en: |-
    Georgian tea owes much to the man who lived here. Liu Junzhou, known locally as Lao Jin Jao, came from China in 1893 at the invitation of the merchant Konstantin Popov, bringing seeds, seedlings and a few fellow workers. Seven years later, tea from Chakvi won a gold medal in Paris. He stayed for three decades, and the industry he started went on to supply most of the Soviet Union. Time has been hard on his home.
  ru: |-
    Грузинский чай многим обязан хозяину этого дома. Лю Цзюньчжоу, которого здесь звали Лау Джон Джау, приехал из Китая в 1893 году по приглашению купца Константина Попова, с семенами и саженцами. Через семь лет чаквинский чай получил золотую медаль в Париже. Мастер прожил здесь три десятилетия; его дом время не пощадило.
  ka: |-
    ქართული ჩაი ამ სახლის პატრონს ბევრს უმადლის. ლიუ ძიუნჭოუ, რომელსაც აქ ლაო ჯინ ჯაოს ეძახდნენ, 1893 წელს ჩინეთიდან ვაჭარ კონსტანტინე პოპოვის მოწვევით ჩამოვიდა და თესლი და ნერგები ჩამოიტანა. შვიდი წლის შემდეგ ჩაქვის ჩაიმ პარიზში ოქროს მედალი აიღო. ოსტატმა აქ სამი ათწლეული იცხოვრა; მისი სახლი დრომ არ დაინდო.
visitorInfo:
  en: Look from outside; the structure is unsafe.
  ru: 'Осматривайте снаружи: здание аварийное.'
  ka: 'დაათვალიერეთ გარედან: შენობა ავარიულია.'
