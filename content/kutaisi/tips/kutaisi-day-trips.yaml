category: transport
title:
  en: Monasteries and caves in a day
  ru: Монастыри и пещеры за день
  ka: მონასტრები და მღვიმეები ერთ დღეში
body:
  en: |-
    Gelati and Motsameta lie to the north-east and make one easy half-day; local minibuses usually leave from behind the Meskhishvili Theatre, but only a few times daily. Sataplia and Prometheus Cave are in the other direction, and without a car the latter means changing at Tskaltubo. A hired driver can fit in all four. Check first that the caves are open, since they may close one day a week or after heavy rain.
  ru: |-
    Гелати и Моцамета лежат к северо-востоку, на них хватит полдня; маршрутки обычно несколько раз в день уходят от театра Месхишвили. Сатаплиа и пещера Прометея в другой стороне, до второй без машины едут с пересадкой в Цхалтубо. С водителем можно успеть всё. Проверьте, открыты ли пещеры: у них бывают выходные, а после ливней их могут закрыть.
  ka: |-
    გელათი და მოწამეთა ჩრდილო-აღმოსავლეთითაა და ნახევარი დღე ჰყოფნის; მიკროავტობუსები, როგორც წესი, დღეში რამდენჯერმე მესხიშვილის თეატრის უკნიდან გადის. სათაფლია და პრომეთეს მღვიმე მეორე მხარესაა; ამ უკანასკნელამდე წყალტუბოში გადაჯდომით მიხვალთ. მანქანით ოთხივეს მოასწრებთ. წინასწარ გაიგეთ, ღიაა თუ არა მღვიმეები: დასვენების დღეს ან ძლიერი წვიმის შემდეგ შეიძლება დაკეტილი დაგხვდეთ.
