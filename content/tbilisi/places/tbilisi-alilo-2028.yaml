category: event
name:
  en: Alilo Christmas Procession
  ru: Рождественское шествие Алило
  ka: საშობაო მსვლელობა „ალილო“
description:
  en: |-
    On Orthodox Christmas Day, carol singers in white robes walk through the centre to Sameba Cathedral, collecting gifts for people in need. Freedom Square is usually on the route.
  ru: |-
    В православное Рождество певцы в белых одеждах идут через центр к собору Самеба, собирая подарки для нуждающихся. Обычно шествие проходит через площадь Свободы.
  ka: |-
    შობის დღეს თეთრებში ჩაცმული მეალილოეები ცენტრის გავლით სამების ტაძრისკენ მიდიან და გაჭირვებულთათვის საჩუქრებს აგროვებენ. მსვლელობა, როგორც წესი, თავისუფლების მოედანზე გადის.
lat: 41.69453
lng: 44.80056
osmId: node/289358479
eventStart: 2028-01-07
eventEnd: 2028-01-07
