name:
  en: Museum of Folk Music and Instruments
  ru: Музей народной музыки и инструментов
  ka: ხალხური სიმღერისა და საკრავების მუზეუმი
sightType: museum
lat: 41.68948
lng: 44.80924
osmId: node/4302896147
radiusM: 30
illustration: museum-3
description:
  en: |-
    Georgia has two musical worlds, and this little museum above Meidan holds both. From the villages come the three-stringed panduri, the bagpipes of Racha and Adjara, and the harp of Svaneti. From the city come the mournful duduki, the long-necked tar and the decorated barrel organ, which arrived by way of Odessa and became the voice of every Tiflis picnic. Ask whether one of the mechanical instruments can be played for you; they make far more sense at full volume.
  ru: |-
    В Грузии два музыкальных мира, и в этом маленьком музее над Мейданом есть оба. Из деревень — трёхструнный пандури, волынки Рачи и Аджарии, сванская арфа. Из города — печальный дудук, тар и расписная шарманка, которая приехала через Одессу и стала голосом каждого тифлисского пикника. Спросите, не заведут ли для вас механический инструмент: в полный голос они куда понятнее.
  ka: |-
    საქართველოში ორი მუსიკალური სამყაროა და მეიდნის თავზე მდებარე ეს პატარა მუზეუმი ორივეს იტევს. სოფლიდანაა სამსიმიანი ფანდური, რაჭული გუდასტვირი, აჭარული ჭიბონი და სვანური ჩანგი. ქალაქიდან — სევდიანი დუდუკი, თარი და მოხატული არღანი, რომელიც ოდესიდან ჩამოვიდა და ყველა თბილისური ქეიფის ხმად იქცა. იკითხეთ, ხომ არ აგიჟღერებენ რომელიმე მექანიკურ საკრავს.
