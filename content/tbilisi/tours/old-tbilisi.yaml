title:
  en: Old Tbilisi
  ru: Старый Тбилиси
  ka: ძველი თბილისი
description:
  en: |-
    Fifteen centuries in one walk, from a puppeteer's crooked clock tower to the fortress on the ridge. Meet the king who lost his falcon, the poet who swore by the sulphur baths, and the neighbours who built churches, a synagogue and a mosque a few minutes apart. The last stretch is a steep climb.
  ru: |-
    Пятнадцать веков за одну прогулку: от кривой башенки кукольника до крепости на хребте. Вас ждут царь, потерявший сокола, поэт, влюблённый в серные бани, и соседи, построившие рядом церкви, синагогу и мечеть. В конце крутой подъём.
  ka: |-
    თხუთმეტი საუკუნე ერთ გასეირნებაში: გაბრიაძის დახრილი კოშკიდან ნარიყალამდე. გაიცნობთ მეფეს, რომელმაც შევარდენი დაკარგა, გოგირდის აბანოებით მოხიბლულ პოეტს და მეზობლებს, რომლებმაც ეკლესიები, სინაგოგა და მეჩეთი გვერდიგვერდ ააშენეს. ბოლო მონაკვეთი ციცაბო აღმართია.
theme: history
travelMode: walk
productId: ge.ambavi.tour.old_tbilisi
illustration: abanotubani
photos:
  - file: narikala-2.jpg
    author: Simon
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Abanotubani_and_Narikala_fortress,_Tbilisi._2011.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Abanotubani_and_Narikala_fortress,_Tbilisi._2011.jpg?width=1600
stopIds:
  - gabriadze-clock-tower
  - anchiskhati
  - bridge-of-peace
  - sioni
  - tbilisi-great-synagogue
  - tbilisi-meidan
  - metekhi
  - abanotubani
  - leghvtakhevi
  - juma-mosque
  - narikala
waypoints:
  anchiskhati:
    - [41.69549, 44.80656]
  bridge-of-peace:
    - [41.69549, 44.80656]
    - [41.69486, 44.80662]
    - [41.69314, 44.80659]
    - [41.693, 44.80684]
    - [41.69296, 44.80713]
  sioni:
    - [41.69294, 44.80713]
    - [41.69186, 44.80707]
    - [41.69165, 44.80719]
  tbilisi-great-synagogue:
    - [41.69148, 44.80737]
    - [41.69123, 44.80716]
    - [41.69067, 44.80769]
    - [41.69031, 44.8079]
    - [41.69042, 44.80751]
    - [41.69022, 44.8073]
  tbilisi-meidan:
    - [41.69022, 44.8073]
    - [41.69042, 44.80751]
    - [41.6901, 44.80848]
    - [41.69001, 44.80898]
    - [41.69, 44.80927]
  metekhi:
    - [41.69, 44.8093]
    - [41.69002, 44.80955]
    - [41.69064, 44.81053]
    - [41.69073, 44.81126]
    - [41.69061, 44.81213]
    - [41.69051, 44.81209]
    - [41.69042, 44.81136]
  abanotubani:
    - [41.69042, 44.81136]
    - [41.69051, 44.81209]
    - [41.69061, 44.81213]
    - [41.69073, 44.81126]
    - [41.69064, 44.81053]
    - [41.69002, 44.80955]
    - [41.68952, 44.81007]
    - [41.68934, 44.81035]
    - [41.68922, 44.81061]
    - [41.68834, 44.81065]
    - [41.68825, 44.81091]
    - [41.68793, 44.81094]
  leghvtakhevi:
    - [41.68793, 44.81094]
    - [41.68734, 44.811]
    - [41.68716, 44.81095]
    - [41.68707, 44.8109]
    - [41.68694, 44.81073]
    - [41.68679, 44.81037]
    - [41.68672, 44.81004]
  juma-mosque:
    - [41.68672, 44.81004]
    - [41.68675, 44.81026]
    - [41.68687, 44.81059]
    - [41.68708, 44.81053]
    - [41.68757, 44.81024]
    - [41.68728, 44.81]
  narikala:
    - [41.68728, 44.81]
    - [41.68712, 44.80963]
    - [41.68743, 44.80954]
    - [41.68771, 44.80922]
    - [41.68773, 44.80899]
