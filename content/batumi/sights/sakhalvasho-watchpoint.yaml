name:
  en: Sakhalvasho Raptor Watchpoint
  ru: Пункт наблюдения за птицами в Сахалвашо
  ka: სახალვაშოს ფრინველებზე დაკვირვების პუნქტი
aliases:
  - Batumi Raptor Count
sightType: viewpoint
lat: 41.68447
lng: 41.73006
osmId: node/6836641249
radiusM: 100
illustration: viewpoint-1
description:
  en: |-
    Every autumn more than a million birds of prey pass over this ridge. Soaring birds avoid both open water and high mountains, so migrants from a huge part of Eurasia are funnelled into the narrow strip between the two. Volunteers have counted them here since 2008. Honey buzzards peak around the start of September, steppe buzzards towards its end, and the eagles follow in October. Bring binoculars, and let the counters concentrate.
  ru: |-
    Каждую осень над этим гребнем пролетает больше миллиона хищных птиц. Парящие птицы избегают и моря, и высоких гор, поэтому стекаются в узкую полосу между ними. Волонтёры считают их здесь с 2008 года. Осоеды идут в начале сентября, канюки в конце, орлы в октябре. Возьмите бинокль и не отвлекайте учётчиков.
  ka: |-
    ყოველ შემოდგომაზე ამ ქედს მილიონზე მეტი მტაცებელი ფრინველი გადაუფრენს. ისინი ღია ზღვასაც ერიდებიან და მაღალ მთებსაც, ამიტომ მათ შორის მოქცეულ ვიწრო ზოლში იყრიან თავს. მოხალისეები ფრინველებს 2008 წლიდან ითვლიან. სექტემბრის დასაწყისში კრაზანაჭამიები მიფრინავენ, თვის ბოლოს კაკაჩები, ოქტომბერში კი არწივები. წამოიღეთ ბინოკლი და აღმრიცხველებს ხელს ნუ შეუშლით.
