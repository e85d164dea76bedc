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
