name:
  en: Telavi History Museum
  ru: Телавский исторический музей
  ka: თელავის ისტორიული მუზეუმი
sightType: museum
lat: 41.91877
lng: 45.4751
osmId: node/5898833385
radiusM: 30
illustration: gallery-2
description:
  en: |-
    A modern building, kept low so as not to compete with the fortress around it, holds the story of Kakheti: Bronze Age finds, coins, weapons, costumes and belongings of the royal house. The surprise is the picture gallery. It grew from the private collection of Ketevan Iashvili, who gave Telavi works by Georgian, Russian and western European painters that you would not expect in a small provincial town.
  ru: |-
    Современное здание сделано низким, чтобы не спорить с крепостью. В нём собрана история Кахетии: находки бронзового века, монеты, оружие, костюмы и вещи царского дома. Главный сюрприз — картинная галерея. Она выросла из собрания Кетеван Иашвили, подарившей Телави работы грузинских, русских и западноевропейских художников.
  ka: |-
    თანამედროვე შენობა განგებ დაბალია, რომ ციხეს არ შეეცილოს. მასში კახეთის ისტორიაა თავმოყრილი: ბრინჯაოს ხანის ნივთები, მონეტები, იარაღი, სამოსი და სამეფო ოჯახის რელიკვიები. მოულოდნელი აღმოჩენა სურათების გალერეაა. მას საფუძვლად დაედო კოლექცია ქეთევან იაშვილისა, რომელმაც თელავს ქართველი, რუსი და დასავლეთევროპელი მხატვრების ნამუშევრები აჩუქა.
