name:
  en: Jvaris Mama Church
  ru: Церковь Джварис Мама
  ka: ჯვარის მამის ეკლესია
sightType: church
lat: 41.69066
lng: 44.80649
osmId: way/591365819
radiusM: 30
illustration: church-2
description:
  en: |-
    Step through the gate, and the souvenir shops give way to a small, green, silent yard. The name, Father of the Cross, was the title of the abbot of the Georgian Monastery of the Cross in Jerusalem, with which this church was linked. Tradition puts a church on the spot in the fifth century, though the brick building is many centuries younger. Its modest outside does not prepare you for the interior, where modern frescoes in deep blue, red and gold cover every surface.
  ru: |-
    Шагните за ворота, и сувенирные лавки сменятся тихим зелёным двориком. Название значит «Отец Креста»: так именовали настоятеля грузинского Крестового монастыря в Иерусалиме, с которым был связан этот храм. По преданию, церковь стояла здесь уже в пятом веке, хотя кирпичное здание намного моложе. За скромным фасадом ждёт неожиданность: внутри всё покрыто синими, красными и золотыми фресками.
  ka: |-
    ჭიშკარში შედით და სუვენირების მაღაზიებს წყნარი, მწვანე ეზო შეცვლის. ჯვარის მამა იერუსალიმის ქართული ჯვრის მონასტრის წინამძღვარს ერქვა, რომელთანაც ეს ტაძარი იყო დაკავშირებული. გადმოცემით, ეკლესია აქ ჯერ კიდევ მეხუთე საუკუნეში იდგა, თუმცა აგურის შენობა გაცილებით გვიანდელია. სადა ფასადის შემდეგ ინტერიერი გაგაოცებთ: ყველაფერი ლურჯი, წითელი და ოქროსფერი ფრესკებითაა დაფარული.
