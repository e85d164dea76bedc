name:
  en: David Kakabadze Gallery
  ru: Галерея Давида Какабадзе
  ka: დავით კაკაბაძის გალერეა
sightType: gallery
lat: 42.27079
lng: 42.7012
osmId: node/3682549787
illustration: gallery-1
description:
  en: |-
    Once you have seen David Kakabadze's paintings of Imereti, the real hills start to look like them: a patchwork carpet of small coloured fields. Born near Kutaisi and trained as a scientist, he made abstract art in Paris in the 1920s and patented a system for three-dimensional cinema. Back home, he was denounced as a formalist and lost his teaching post. The city's picture gallery now carries his name and shows Georgian painting and sculpture of his century.
  ru: |-
    После имеретинских пейзажей Давида Какабадзе настоящие холмы тоже кажутся лоскутным ковром. Он родился под Кутаиси, учился естественным наукам, в двадцатые годы занимался в Париже абстракцией и запатентовал стереокино. На родине его объявили формалистом и отстранили от преподавания. Теперь его имя носит городская галерея грузинской живописи и скульптуры.
  ka: |-
    დავით კაკაბაძის იმერული პეიზაჟების შემდეგ ნამდვილი გორაკებიც ფერადი ნაკვეთებით ნაქსოვ ხალიჩად მოგეჩვენებათ. ის ქუთაისთან ახლოს დაიბადა, საბუნებისმეტყველო განათლება მიიღო, ოციან წლებში პარიზში აბსტრაქციებს ქმნიდა და სტერეოკინოს აპარატი დააპატენტა. სამშობლოში ფორმალისტად შერაცხეს და სწავლება აუკრძალეს. დღეს მის სახელს ქართული ფერწერისა და ქანდაკების საქალაქო გალერეა ატარებს.
