name:
  en: Melik-Azaryants House
  ru: Дом Мелик-Азарянца
  ka: მელიქ-აზარიანცის სახლი
sightType: architecture
lat: 41.7036
lng: 44.79136
osmId: way/1185163208
radiusM: 55
illustration: architecture-1
description:
  en: |-
    Filling a whole block, this dark, turreted apartment house was the last word in comfort when it was finished during the First World War, with its own electricity, heating, cinema and garden. Notice the stone wreaths on the facade. They are said to mourn the owner's daughter, who died young. Alexander Melik-Azaryants lost everything to the Soviets, and the story goes that he ended his days in a tiny room of his own building, and that neighbours paid for his funeral.
  ru: |-
    Этот тёмный доходный дом с башенками занимает целый квартал. Законченный в годы Первой мировой, он был последним словом комфорта: своё электричество, отопление, кинозал и сад. Обратите внимание на каменные венки: говорят, это траур по рано умершей дочери хозяина. При советской власти Александр Мелик-Азарянц потерял всё и, по рассказам, доживал в каморке собственного дома, а хоронили его в складчину.
  ka: |-
    კოშკურებიანი ეს მუქი სახლი მთელ კვარტალს იკავებს. პირველი მსოფლიო ომის წლებში დასრულებული, ის კომფორტის მწვერვალი იყო: საკუთარი ელექტროენერგიით, გათბობით, კინოდარბაზითა და ბაღით. დააკვირდით ქვის გვირგვინებს: ამბობენ, ეს მეპატრონის ადრე გარდაცვლილი ასულის გლოვააო. გასაბჭოების შემდეგ ალექსანდრე მელიქ-აზარიანცმა ყველაფერი დაკარგა და, გადმოცემით, სიცოცხლე საკუთარი სახლის პაწაწინა ოთახში დაასრულა.
