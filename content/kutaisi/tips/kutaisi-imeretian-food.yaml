category: food
title:
  en: What to eat in Imereti
  ru: Что попробовать в Имеретии
  ka: რა გავსინჯოთ იმერეთში
body:
  en: |-
    The round, closed khachapuri eaten all over Georgia is Imeretian, and tastes best here with fresh local cheese. The region is also the home of pkhali, vegetables pounded with walnuts; in spring, ask for the one made from ekala, the shoots of a wild climber. Follow it with chicken in blackberry sauce and hot cornbread, mchadi. Local white wines are light and sharp, and slip down faster than you expect.
  ru: |-
    Круглый закрытый хачапури, который едят по всей Грузии, родом из Имеретии, и со свежим местным сыром он особенно хорош. Здесь же любят пхали, овощи с орехами; весной спросите экалу, побеги дикой лианы. Затем возьмите цыплёнка в ежевичном соусе и горячие мчади. Местные белые вина лёгкие, с кислинкой, и пьются незаметно.
  ka: |-
    მრგვალი ხაჭაპური, რომელსაც მთელ საქართველოში მიირთმევენ, იმერულია და ადგილობრივი ჭყინტი ყველით განსაკუთრებით გემრიელია. ეს მხარე ფხალეულითაც ამაყობს; გაზაფხულზე ნიგვზიანი ეკალა იკითხეთ. შემდეგ წიწილა მაყვალში და ცხელი მჭადი შეუკვეთეთ. აქაური თეთრი ღვინო მსუბუქი და ხალისიანია და შეუმჩნევლად ისმევა.
