name:
  en: 9 April Park
  ru: Парк 9 Апреля
  ka: 9 აპრილის ბაღი
aliases:
  - Alexander Garden
  - Александровский сад
sightType: park
lat: 41.69858
lng: 44.79969
osmId: way/56677922
radiusM: 70
illustration: park-1
description:
  en: |-
    The city's first public garden was laid out around 1860, on a field where young men used to meet for mass fist fights. It was named after Tsar Alexander, then after the Communards, and now commemorates the demonstrators killed nearby on the ninth of April 1989. The terraces drop from the back of the National Gallery towards the river, under big old trees. Wander about and you will meet painters and actors in bronze, including Lado Gudiashvili, who lived just across the street.
  ru: |-
    Первый общественный сад города разбили около 1860 года на поле, где прежде сходились на кулачные бои. Он был Александровским, потом садом Коммунаров, а теперь напоминает о демонстрантах, погибших неподалёку 9 апреля 1989 года. Террасы под старыми деревьями спускаются от Национальной галереи к реке. На дорожках вам встретятся бронзовые художники и актёры, в том числе Ладо Гудиашвили, живший через улицу.
  ka: |-
    ქალაქის პირველი საზოგადოებრივი ბაღი დაახლოებით 1860 წელს გააშენეს მოედანზე, სადაც ადრე კრივი იმართებოდა. ჯერ ალექსანდრეს ბაღი ერქვა, მერე კომუნარებისა, ახლა კი 1989 წლის 9 აპრილს დაღუპულებს ეძღვნება. ტერასები ძველი ხეების ქვეშ ეროვნული გალერეიდან მტკვრისკენ ეშვება. ბილიკებზე ბრინჯაოს მხატვრები და მსახიობები შეგხვდებათ, მათ შორის ლადო გუდიაშვილი, რომელიც ქუჩის გადაღმა ცხოვრობდა.
