category: transport
title:
  en: Driving in Kakheti
  ru: По Кахетии на машине
  ka: კახეთში მანქანით
body:
  en: |-
    Minibuses link the towns, but most monasteries and wineries lie off their routes. Hire a driver for the day if you plan to taste, as the alcohol limit is very low. The Gombori Pass is the short way from Tbilisi to Telavi; in snow or fog, take the longer road through Gurjaani. Watch for cattle at dusk.
  ru: |-
    Маршрутки связывают города, но монастыри и винодельни лежат в стороне. Если собираетесь дегустировать, наймите водителя: допустимый уровень алкоголя очень низкий. Короткий путь из Тбилиси в Телави идёт через Гомборский перевал; в снег и туман езжайте через Гурджаани. В сумерках на дороге бывает скот.
  ka: |-
    ქალაქებს მიკროავტობუსები აკავშირებს, მონასტრები და მარნები კი გზიდან მოშორებითაა. თუ ღვინის გასინჯვას აპირებთ, მძღოლი დაიქირავეთ: ალკოჰოლის დასაშვები ზღვარი ძალიან დაბალია. თბილისიდან თელავამდე მოკლე გზა გომბორზე გადის; თოვლსა და ნისლში გურჯაანით წადით. შებინდებისას გზაზე საქონელს უფრთხილდით.
