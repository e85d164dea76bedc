category: food
title:
  en: How to order and eat
  ru: Что заказать и как есть
  ka: რა შევუკვეთოთ და როგორ მივირთვათ
body:
  en: |-
    Dishes are shared and arrive as they are ready; one khachapuri feeds two or three. Khinkali are ordered by the piece, usually at least five of a kind. Hold one by its knot, bite a small hole, drink the broth, then eat the rest and leave the knot. Vegetarians do well with pkhali, lobio and aubergine rolls, and “samarkhvo” marks Lenten food without meat or dairy. Walnuts are in many sauces, so mention any allergy.
  ru: |-
    Блюда берут на всех; одного хачапури хватает на двоих-троих. Хинкали заказывают поштучно, обычно от пяти. Возьмите за хвостик, надкусите, выпейте бульон и съешьте остальное, а хвостик оставьте. Вегетарианцам подойдут пхали, лобио и баклажаны; слово «самархво» означает постное. Грецкий орех есть во многих соусах, поэтому предупреждайте об аллергии.
  ka: |-
    კერძებს მთელი სუფრისთვის უკვეთავენ; ერთი ხაჭაპური ორ-სამ ადამიანს ჰყოფნის. ხინკალი ცალობით იყიდება, როგორც წესი, ხუთიდან. კუჭით დაიჭირეთ, ოდნავ ჩაკბიჩეთ, წვენი მოსვით და მერე მიირთვით. ვეგეტარიანელებს ფხალი, ლობიო, ბადრიჯანი და სამარხვო მენიუ გამოადგებათ. ნიგოზი ბევრ საწებელშია, ამიტომ ალერგიის შესახებ წინასწარ თქვით.
