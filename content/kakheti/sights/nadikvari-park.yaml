name:
  en: Nadikvari Park
  ru: Парк Надиквари
  ka: ნადიკვრის პარკი
sightType: park
lat: 41.9138
lng: 45.47896
osmId: way/693500391
radiusM: 130
illustration: park-1
description:
  en: |-
    This is where Telavi takes its evening walk. Shady paths on a hill at the edge of the centre lead to an open-air theatre and a terrace facing the Caucasus across the whole width of the valley. Among the trees is a memorial to the Ukrainian poet Lesya Ukrainka, who lived in Telavi for a time near the end of her life, when her husband was posted here and her health needed a mild climate.
  ru: |-
    Сюда Телави выходит на вечернюю прогулку. Тенистые аллеи на холме ведут к летнему театру и террасе, с которой через всю долину виден Кавказ. Среди деревьев стоит памятник Лесе Украинке. Поэтесса жила в Телави незадолго до смерти: здесь служил её муж, а ей был нужен мягкий климат.
  ka: |-
    საღამოობით თელავი აქ სეირნობს. გორაზე გაშენებული ჩრდილიანი ხეივნები ღია თეატრთან და ტერასასთან მიდის, საიდანაც მთელი ველის გადაღმა კავკასიონი ჩანს. ხეებს შორის ლესია უკრაინკას ძეგლია. უკრაინელი პოეტი სიცოცხლის ბოლო წლებში ერთხანს თელავში ცხოვრობდა: აქ მისი მეუღლე მსახურობდა, თავად კი რბილი ჰავა სჭირდებოდა.
