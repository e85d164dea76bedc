name:
  en: Parajanov Monument
  ru: Памятник Параджанову
  ka: ფარაჯანოვის ძეგლი
aliases:
  - Sergei Parajanov
  - Paradjanov
sightType: artwork
lat: 41.69084
lng: 44.80846
osmId: node/2852227746
radiusM: 40
illustration: parajanov-monument
description:
  en: |-
    A stout, bearded man is flying out of the wall, arms spread and coat flapping. This is the film director Sergei Parajanov, and the pose is no invention. His friend Yuri Mechitov photographed him leaping across a Tbilisi street, and in 2004 the sculptor Vazha Mikaberidze turned that split second into bronze.

    Parajanov was an Armenian, born in this city in 1924, the son of an antique dealer. He made his name in Ukraine, and then filmed The Colour of Pomegranates, a life of the Tbilisi poet Sayat-Nova told almost without speech, in images like moving icons. Wet books dry on a monastery roof; juice seeps through a cloth. Film-makers and pop stars have been borrowing from it ever since.

    The Soviet authorities could not bear him. He spent four years in labour camps, on charges that included homosexuality, and was kept from directing for about fifteen. So he made art from whatever was left: dolls, hats, broken china, the foil tops of prison milk bottles. Knowing that, look at the statue again. It shows a man whom nobody ever managed to keep on the ground.
  ru: |-
    Грузный бородач вылетает из стены, раскинув руки. Это кинорежиссёр Сергей Параджанов, и поза не выдумана. Его друг Юрий Мечитов сфотографировал, как он прыгает посреди тбилисской улицы, а в 2004 году скульптор Важа Микаберидзе отлил это мгновение в бронзе.

    Армянин, сын антиквара, Параджанов родился здесь в 1924 году. Прославился он в Украине, а затем снял «Цвет граната» — жизнь тбилисского поэта Саят-Новы, рассказанную почти без слов, кадрами, похожими на ожившие иконы. Мокрые книги сохнут на крыше монастыря, сок проступает сквозь ткань. Режиссёры и поп-звёзды цитируют фильм до сих пор.

    Советская власть его не выносила. Четыре года он провёл в лагерях, в том числе по статье за гомосексуальность, и около пятнадцати лет не мог снимать. Тогда он делал искусство из чего придётся: из кукол, шляп, битого фарфора, кефирных крышек. Взгляните на памятник ещё раз: этого человека никому не удалось удержать на земле.
  ka: |-
    ჩასხმული, წვეროსანი კაცი ხელებგაშლილი მოფრინავს კედლიდან. ეს კინორეჟისორი სერგო ფარაჯანოვია და პოზა მოგონილი არ არის. მეგობარმა, იური მეჩითოვმა, მას თბილისის ქუჩაში ნახტომისას სურათი გადაუღო, 2004 წელს კი მოქანდაკე ვაჟა მიქაბერიძემ ეს წამი ბრინჯაოდ აქცია.

    სომეხი ანტიკვარის შვილი ამ ქალაქში 1924 წელს დაიბადა. სახელი უკრაინაში გაითქვა, შემდეგ კი გადაიღო „ბროწეულის ფერი“ — საიათნოვას ცხოვრება, თითქმის უსიტყვოდ, გაცოცხლებული ხატების მსგავსი კადრებით მოთხრობილი. მონასტრის სახურავზე სველი წიგნები შრება, ქსოვილში წვენი ჟონავს. ამ ფილმს რეჟისორები და პოპვარსკვლავები დღემდე ბაძავენ.

    საბჭოთა ხელისუფლება მას ვერ იტანდა. ოთხი წელი ბანაკებში გაატარა, მათ შორის ჰომოსექსუალობის ბრალდებით, და თხუთმეტიოდე წელი ფილმი ვერ გადაიღო. ამიტომ ხელოვნებას იმისგან ქმნიდა, რაც ხელთ ჰქონდა: თოჯინების, ქუდების, გატეხილი ფაიფურისა და ბოთლის თავსახურებისგან. ახლა ძეგლს ხელახლა შეხედეთ: ეს კაცი მიწას ვერავინ მიაჯაჭვა.
