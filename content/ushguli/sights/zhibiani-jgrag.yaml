name:
  en: Jgrag Church
  ru: Церковь Джграг
  ka: ჟიბიანის ჯგრაგი
aliases:
  - Church of St George in Ushguli
sightType: church
lat: 42.91868
lng: 43.01739
osmId: node/1152554076
radiusM: 60
illustration: church-4
description:
  en: |-
    This small church at the top of the village is dedicated to Saint George and dates from about the fifteenth century. Walk to its eastern end, where the apse has three flat faces with shallow arches. The builder was copying Ushguli's much older church of Lamaria, as well as he could. Then find the plain cross above the west window, and notice how low the door is. Everyone enters with a bow.

    In the mountains, George is much more than one saint among many. Svans pray to him as the protector of men, travellers and hunters, and he probably inherited that work from a god who was here before Christianity. At a Svan table, one of the first toasts is always his.

    For long periods these valleys had hardly any priests. Heads of families kept the feasts themselves, bringing bread, candles and home-made spirit to the church wall and praying aloud in their own language. If you see such a gathering, you are watching that tradition continue, so keep your camera down.
  ru: |-
    Эта маленькая церковь над селом посвящена святому Георгию и построена примерно в пятнадцатом веке. Подойдите с востока: у апсиды три грани с неглубокими арками. Строитель как мог повторял гораздо более древнюю Ламарию. Найдите простой крест над западным окном и заметьте, какая низкая дверь. Каждый входит с поклоном.

    В горах Георгий не просто один из святых. Сваны молятся ему как защитнику мужчин, путников и охотников, и эту роль он, вероятно, унаследовал от дохристианского бога. За сванским столом один из первых тостов всегда за него.

    Подолгу в этих долинах почти не было священников. Главы семей сами справляли праздники: приносили к стене храма хлеб, свечи и араку и молились на своём языке. Если застанете такой обряд, опустите камеру.
  ka: |-
    სოფლის თავში მდგარი ეს პატარა ეკლესია წმინდა გიორგის სახელობისაა და დაახლოებით მეთხუთმეტე საუკუნეშია აგებული. აღმოსავლეთიდან მიუდექით: აფსიდს სამი წახნაგი და ბრტყელი თაღები აქვს. მშენებელი შეძლებისდაგვარად გაცილებით ძველ ლამარიას ბაძავდა. დასავლეთის სარკმლის თავზე სადა ჯვარი მოძებნეთ და ნახეთ, რა დაბალია კარი. შიგნით ყველა თავდახრილი შედის.

    მთაში გიორგი რიგითი წმინდანი არ არის. სვანები მას მამაკაცების, მგზავრებისა და მონადირეების მფარველად მიიჩნევენ და ეს როლი, სავარაუდოდ, წინაქრისტიანული ღვთაებისგან ერგო. სვანურ სუფრაზე ერთ-ერთი პირველი სადღეგრძელო ყოველთვის მისია.

    ამ ხეობებს დიდხანს მღვდელი თითქმის არ ჰყავდა. დღესასწაულებს ოჯახის უფროსები უძღვებოდნენ: ტაძრის კედელთან პური, სანთელი და არაყი მიჰქონდათ და საკუთარ ენაზე ლოცულობდნენ. თუ ასეთ რიტუალს შეესწრებით, ფოტოს ნუ გადაიღებთ.
