name:
  en: Kvareli Fortress
  ru: Кварельская крепость
  ka: ყვარლის ციხე
sightType: fortress
lat: 41.94744
lng: 45.81249
osmId: relation/8068939
radiusM: 130
illustration: fortress-1
description:
  en: |-
    This great square of cobblestone walls stands on flat ground in the middle of town, big enough to take in a whole population. In 1755 an army from Dagestan besieged it until the defenders were almost out of gunpowder. About two hundred volunteers slipped through the enemy lines with fresh supplies, having been promised freedom from serfdom, and the siege failed. Kvareli's most famous son, the writer Ilia Chavchavadze, was born a short walk away.
  ru: |-
    Огромный квадрат булыжных стен стоит на ровном месте посреди города и мог вместить всех жителей. В 1755 году его осадило дагестанское войско, и у защитников кончался порох. Около двухсот добровольцев, которым обещали вольную, пробрались с припасами через вражеский лагерь, и осада сорвалась. Неподалёку родился самый известный кварелец, писатель Илья Чавчавадзе.
  ka: |-
    რიყის ქვის ეს ვეება ოთხკუთხედი შუა ქალაქში, ვაკეზე დგას და მთელ მოსახლეობას იტევდა. 1755 წელს მას დაღესტნელთა ლაშქარმა ალყა შემოარტყა და მეციხოვნეებს დენთი შემოელიათ. ორასამდე მოხალისემ, რომლებსაც ყმობისგან გათავისუფლებას დაჰპირდნენ, მტრის რკალი გაარღვია და ალყა ჩაიშალა. აქვე, ახლოს, დაიბადა ილია ჭავჭავაძე.
