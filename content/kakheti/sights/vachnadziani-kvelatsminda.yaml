name:
  en: Vachnadziani Kvelatsminda
  ru: Вачнадзианская Квелацминда
  ka: ვაჩნაძიანის ყველაწმინდა
sightType: church
lat: 41.81001
lng: 45.60901
osmId: node/3649495349
radiusM: 150
illustration: church-1
description:
  en: |-
    Historians of architecture make the rough journey into this forest for one building. Raised around the ninth century, the church of the Virgin combines a long basilica with a dome, and wraps both in galleries on two floors. The outside is plain cobble and brick. Go in and look at how the round drum meets the square below: its smooth, curved corner supports were a novelty that later Georgian cathedrals adopted.
  ru: |-
    Историки архитектуры едут в этот лес по плохой дороге ради одного здания. Церковь Богородицы, построенная около девятого века, соединяет базилику с куполом и окружена галереями в два этажа. Снаружи только булыжник и кирпич. Внутри посмотрите, как круглый барабан опирается на квадрат: плавные паруса были новшеством, которое потом переняли большие соборы.
  ka: |-
    ხელოვნებათმცოდნეები ამ ტყეში ცუდი გზით ერთი შენობის გამო ამოდიან. დაახლოებით მეცხრე საუკუნის ღვთისმშობლის ტაძარი ბაზილიკასა და გუმბათს აერთიანებს და ორსართულიანი გალერეებითაა გარშემორტყმული. გარედან მხოლოდ რიყის ქვა და აგურია. შიგნით ნახეთ, როგორ ეყრდნობა მრგვალი ყელი კვადრატს: აფრები მაშინ სიახლე იყო, რომელიც შემდეგ დიდმა ტაძრებმა გადაიღეს.
