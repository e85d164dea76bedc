name:
  en: Batumi Circus
  ru: Батумский цирк
  ka: ბათუმის ცირკი
sightType: theatre
lat: 41.6499
lng: 41.63717
osmId: way/96037257
illustration: theatre-2
description:
  en: |-
    A permanent circus, squeezed between ordinary houses, tells you what kind of town this was. Batumi had a ring in the early twentieth century, and a ready audience for it: sailors and dockers of a dozen nations needed no translation for acrobats and wrestlers. The Soviet state later sent its touring companies here for the holiday season. The building has been remade since, but its plan still follows the circle of the arena.
  ru: |-
    Постоянный цирк, втиснутый между жилыми домами, многое говорит о городе. Манеж был в Батуме уже в начале двадцатого века, и публики хватало: морякам и грузчикам из десятка стран акробаты и борцы были понятны без перевода. В советские годы сюда приезжали на курортный сезон. Здание перестроено, но по-прежнему подчинено кругу арены.
  ka: |-
    საცხოვრებელ სახლებს შორის ჩაჭედილი მუდმივი ცირკი ქალაქზე ბევრს ამბობს. ბათუმს მანეჟი მეოცე საუკუნის დასაწყისშივე ჰქონდა და მაყურებელიც არ აკლდა: სხვადასხვა ქვეყნის მეზღვაურებსა და მტვირთავებს აკრობატებისა და მოჭიდავეების გასაგებად თარჯიმანი არ სჭირდებოდათ. შენობა მას შემდეგ გადაკეთდა, თუმცა მისი გეგმა კვლავ არენის წრეს მიჰყვება.
