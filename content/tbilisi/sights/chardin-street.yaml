name:
  en: Chardin Street
  ru: Улица Шардена
  ka: შარდენის ქუჩა
aliases:
  - Shardeni Street
  - Шардени
sightType: street
lat: 41.69045
lng: 44.80838
osmId: way/77898598
radiusM: 45
illustration: street-1
description:
  en: |-
    Jean Chardin was a Paris jeweller who passed through in the 1670s on his way to sell gems to the Shah. He left a famous description of Tbilisi, with an engraved view, and declared the Georgians the best-looking people in the East. The lane named after him was once a dim row of workshops in the bazaar. It is now wall-to-wall cafe tables, water pipes and music until dawn. Come in the morning if you want to see the buildings.
  ru: |-
    Жан Шарден, парижский ювелир, проезжал здесь в семидесятых годах семнадцатого века, везя драгоценности шаху. Он оставил знаменитое описание Тбилиси с гравюрой и объявил грузин самым красивым народом Востока. Улочка его имени была когда-то тёмным базарным рядом. Теперь это сплошные столики, кальяны и музыка до рассвета. Хотите разглядеть дома — приходите утром.
  ka: |-
    პარიზელმა იუველირმა ჟან შარდენმა აქ მეჩვიდმეტე საუკუნის სამოცდაათიან წლებში გამოიარა, როცა შაჰთან ძვირფასეულობა მიჰქონდა. მან თბილისის ცნობილი აღწერა და გრავიურა დაგვიტოვა, ქართველები კი აღმოსავლეთის ულამაზეს ხალხად გამოაცხადა. მისი სახელობის ქუჩა ოდესღაც ბაზრის ბნელი რიგი იყო. ახლა აქ მაგიდები, ჩილიმი და გათენებამდე მუსიკაა. სახლების დანახვა თუ გსურთ, დილით მოდით.
