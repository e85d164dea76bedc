name:
  en: Sighnaghi Town Wall
  ru: Крепостная стена Сигнахи
  ka: სიღნაღის გალავანი
aliases:
  - Sighnaghi Fortress
  - Сигнахская крепость
sightType: fortress
lat: 41.62422
lng: 45.92509
osmId: node/4352439201
radiusM: 70
illustration: sighnaghi-walls
photos:
  - file: sighnaghi-walls-1.jpg
    author: Sergey Sebelev
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Sighnaghi_town_wall_(Georgia).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Sighnaghi_town_wall_(Georgia).jpg?width=1600
description:
  en: |-
    Follow the wall with your eyes as it dives into the ravine and climbs the other side. It runs for about four kilometres, with twenty-three towers, and encloses some forty hectares. Yet most of the ground inside is trees and scrub, and the town itself stands largely outside. That was the plan. The empty space was kept for the people of the surrounding countryside, their carts and their herds.

    The towers bear the names of nearby villages, and tradition says that each village knew its own. When the alarm came, nobody needed to ask where to go or which stretch to defend. The wall has two levels: a thick base, and above it a thinner parapet pierced for muskets.

    Put your eye to one of those openings. The view that once meant danger is now vineyards, all the way to the mountains. Couples come from across Georgia to be married in front of it, and the old hiding place now calls itself the city of love.
  ru: |-
    Проследите взглядом, как стена ныряет в овраг и взбирается на другой склон. Она тянется примерно на четыре километра, имеет двадцать три башни и охватывает около сорока гектаров. Но внутри в основном заросли, а сам город почти весь снаружи. Так и задумано: место берегли для окрестных крестьян, их повозок и стад.

    Башни носят имена соседних сёл, и, по преданию, каждое село знало свою. По тревоге никто не спрашивал, куда бежать и какой участок защищать. У стены два яруса: толстое основание и тонкий парапет с бойницами для ружей.

    Загляните в одну из них. Там, откуда ждали беды, теперь виноградники до самых гор. Пары со всей Грузии приезжают играть свадьбы на этом фоне, и бывшее убежище зовёт себя городом любви.
  ka: |-
    თვალი გააყოლეთ, როგორ ეშვება გალავანი ხევში და მეორე ფერდობზე ადის. მისი სიგრძე დაახლოებით ოთხი კილომეტრია, ოცდასამი კოშკი აქვს და ორმოციოდე ჰექტარს შემოსაზღვრავს. შიგნით კი უმეტესად ტყე და ბუჩქნარია, თავად ქალაქი თითქმის მთლიანად გარეთ დგას. ასეც იყო ჩაფიქრებული: ადგილს გარშემო სოფლების ხალხს, მათ ურმებსა და ნახირს უნახავდნენ.

    კოშკებს მეზობელი სოფლების სახელები ჰქვია და, გადმოცემით, ყველა სოფელმა თავისი იცოდა. განგაშისას არავინ კითხულობდა, სად წასულიყო ან რომელი მონაკვეთი დაეცვა. კედელი ორიარუსიანია: ქვემოთ სქელი, ზემოთ კი თხელი, სათოფურებიანი.

    ერთ-ერთ სათოფურში გაიხედეთ. საიდანაც ოდესღაც მტერს ელოდნენ, ახლა მთებამდე ვენახებია. წყვილები აქ დასაქორწინებლად მთელი საქართველოდან ჩამოდიან და ძველი სახიზარი თავს სიყვარულის ქალაქს უწოდებს.
visitorInfo:
  en: A short stretch can be walked. The steps are steep and slippery when wet; hold children by the hand.
  ru: Пройти можно по небольшому участку. Ступени крутые, в дождь скользкие; держите детей за руку.
  ka: გასავლელად მცირე მონაკვეთია ღია. კიბე ციცაბოა და წვიმაში მოლიპულია; ბავშვებს ხელი ჩაჰკიდეთ.
