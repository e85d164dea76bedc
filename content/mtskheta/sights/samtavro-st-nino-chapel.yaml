name:
  en: Saint Nino's Chapel
  ru: Часовня святой Нино
  ka: წმინდა ნინოს მცირე ეკლესია
aliases:
  - Makvlovani
  - მაყვლოვანი
sightType: church
lat: 41.84655
lng: 44.71875
osmId: way/1229791360
radiusM: 30
illustration: church-1
photos:
  - file: samtavro-2.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2016_Mccheta,_Klasztor_Samtawro,_Cerkiew_%C5%9Bw._Nino_(01).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2016_Mccheta,_Klasztor_Samtawro,_Cerkiew_%C5%9Bw._Nino_(01).jpg?width=1600
description:
  en: |-
    Only a handful of people fit inside this tiny domed building in the convent yard. Georgians call the spot Makvlovani, the bramble patch, because tradition places Saint Nino's hut exactly here. The first chapel is traditionally dated to the fourth century, though it has been repaired many times since. In her icons, notice the cross with drooping arms: she is said to have made it from vine branches and bound it with her own hair.
  ru: |-
    В этой крошечной купольной церкви помещается всего несколько человек. Место зовут Маквловани, «ежевичник»: по преданию, именно здесь стояла хижина святой Нино. Первую часовню относят к четвёртому веку, но её много раз поновляли. На иконах Нино обратите внимание на крест с опущенными концами: говорят, она сделала его из виноградной лозы и связала своими волосами.
  ka: |-
    ამ პაწაწინა გუმბათიან ეკლესიაში სულ რამდენიმე ადამიანი ეტევა. ადგილს მაყვლოვანი ჰქვია: გადმოცემით, წმინდა ნინოს ქოხი სწორედ აქ იდგა. პირველ სამლოცველოს მეოთხე საუკუნით ათარიღებენ, თუმცა ის მრავალჯერ შეკეთდა. ნინოს ხატებზე მკლავებდახრილ ჯვარს დააკვირდით: ამბობენ, რომ ის ვაზის ლერწებისგან გააკეთა და საკუთარი თმით შეკრა.
