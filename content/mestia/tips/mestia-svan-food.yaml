category: food
title:
  en: What to eat in Svaneti
  ru: Что попробовать в Сванетии
  ka: რა გავსინჯოთ სვანეთში
body:
  en: |-
    Order kubdari, a flat bread filled with chopped meat and spices; one is a meal. Vegetarians should ask for chvishtari, cornbread with cheese inside, or tashmijabi, potato beaten with cheese until it stretches. Svan salt goes on everything, especially tomatoes. Dishes are cooked to order, so allow time.
  ru: |-
    Закажите кубдари, лепёшку с рубленым мясом и пряностями: одной хватит на обед. Вегетарианцам подойдут чвиштари, кукурузная лепёшка с сыром, и ташмиджаби, тягучее пюре с сыром. Сванской солью посыпают всё, особенно помидоры. Готовят под заказ, так что не спешите.
  ka: |-
    შეუკვეთეთ კუბდარი, დაკეპილი ხორცითა და სანელებლებით: ერთი სადილად გეყოფათ. ვეგეტარიანელებს ჭვიშტარი და თაშმიჯაბი, ყველთან ერთად აზელილი კარტოფილი, მოეწონებათ. სვანური მარილი ყველაფერს უხდება, განსაკუთრებით პომიდორს. კერძები შეკვეთისას მზადდება, ამიტომ დრო გაითვალისწინეთ.
