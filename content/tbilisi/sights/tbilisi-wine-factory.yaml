name:
  en: Wine Factory No. 1
  ru: Винный завод № 1
  ka: ღვინის პირველი ქარხანა
sightType: winery
lat: 41.70828
lng: 44.78038
osmId: way/1081264157
radiusM: 70
illustration: winery-2
description:
  en: |-
    Built at the end of the nineteenth century with money from the brandy magnate David Sarajishvili, this brick and stone winery looks more like a castle than a factory. Its cellars became famous for a library of old bottles, some of them reputedly from the collections of Napoleon and Stalin. Production has long since moved out, and the yards and vaults now hold restaurants, cocktail bars and wine shops. It is a handy place to try amber wine, fermented on its skins in a buried clay jar.
  ru: |-
    Этот завод из кирпича и камня, построенный в конце девятнадцатого века на деньги Давида Сараджишвили, больше похож на замок. Его подвалы прославились коллекцией старых бутылок, часть которых молва приписывает Наполеону и Сталину. Производство давно перенесли, а дворы и погреба заняли рестораны, бары и винные лавки. Удобное место, чтобы попробовать янтарное вино, выдержанное на кожице в глиняном квеври.
  ka: |-
    მეცხრამეტე საუკუნის ბოლოს დავით სარაჯიშვილის სახსრებით აგებული ეს ქარხანა უფრო ციხე-დარბაზს ჰგავს. მის სარდაფებს სახელი ძველი ბოთლების კოლექციამ გაუთქვა, რომლის ნაწილიც, როგორც ამბობენ, ნაპოლეონსა და სტალინს ეკუთვნოდა. წარმოება დიდი ხანია სხვაგან გადავიდა, ეზოები და სარდაფები კი რესტორნებმა, ბარებმა და ღვინის მაღაზიებმა დაიკავა. კარგი ადგილია ქვევრის ქარვისფერი ღვინის გასასინჯად.
