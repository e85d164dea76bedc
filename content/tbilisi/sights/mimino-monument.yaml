name:
  en: Mimino Monument
  ru: Памятник героям «Мимино»
  ka: „მიმინოს“ გმირების ძეგლი
sightType: artwork
lat: 41.69186
lng: 44.81563
osmId: node/4706094289
illustration: artwork-1
description:
  en: |-
    Anyone who grew up in the Soviet Union will start quoting at the sight of these figures. They come from Mimino, Georgiy Daneliya's 1977 comedy about a Georgian helicopter pilot who leaves his mountain village to fly big jets, and shares a Moscow hotel room with an Armenian lorry driver. The two bicker over whose country is better, and become friends for life. Zurab Tsereteli's bronze stands, suitably, in Avlabari, the traditionally Armenian quarter of the Georgian capital.
  ru: |-
    При виде этих фигур каждый, кто вырос в СССР, начинает сыпать цитатами. Это герои «Мимино», комедии Георгия Данелии 1977 года о вертолётчике, который оставил горы ради большой авиации и оказался в одном московском номере с шофёром из Дилижана. Они спорят, чья родина лучше, и становятся друзьями. Бронза Зураба Церетели неслучайно стоит в Авлабаре, армянском квартале грузинской столицы.
  ka: |-
    ამ ფიგურების დანახვაზე უფროსი თაობა მაშინვე ციტატებს იხსენებს. ესენი გიორგი დანელიას 1977 წლის კომედიის, „მიმინოს“ გმირები არიან: ვერტმფრენის პილოტი მთას დიდი ავიაციისთვის ტოვებს და მოსკოვის სასტუმროში სომეხ მძღოლთან ერთ ოთახში ხვდება. ისინი დავობენ, ვისი სამშობლო ჯობია, და სამუდამოდ მეგობრდებიან. ზურაბ წერეთლის ბრინჯაო, როგორც შეჰფერის, ავლაბარში, ტრადიციულად სომხურ უბანში დგას.
