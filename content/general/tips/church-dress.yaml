category: etiquette
title:
  en: Visiting churches
  ru: Как вести себя в храме
  ka: ტაძარში შესვლისას
body:
  en: |-
    Cover your shoulders and knees. Men remove hats and wear long trousers; women cover their hair, and at monasteries are expected to wear a skirt. Wraps can often be borrowed at the door, but a light scarf of your own is easier. You may enter during a service if you stand quietly to one side. Never go behind the icon screen, ask before photographing, and listen to the guide on headphones or outside.
  ru: |-
    Закройте плечи и колени. Мужчины входят в брюках и без головного убора, женщины в платке, а в монастырях и в юбке. Накидки часто выдают у входа, но свой шарф удобнее. Во время службы можно тихо постоять в стороне. Не заходите за иконостас, спрашивайте разрешения на съёмку, а аудиогид слушайте в наушниках или снаружи.
  ka: |-
    მხრები და მუხლები დაიფარეთ. მამაკაცები გრძელი შარვლითა და უქუდოდ შედიან, ქალები თავსაფრით, მონასტერში კი კაბითაც. მოსახვევს ხშირად შესასვლელთანვე იპოვით, თუმცა საკუთარი შარფი უფრო მოსახერხებელია. წირვის დროს ჩუმად, განზე დადექით. საკურთხეველში ნუ შეხვალთ, გადაღების ნებართვა ითხოვეთ, აუდიოგიდს კი ყურსასმენით ან გარეთ მოუსმინეთ.
