name:
  en: Lisi Lake
  ru: Озеро Лиси
  ka: ლისის ტბა
sightType: nature
lat: 41.7439
lng: 44.7346
osmId: way/20841667
radiusM: 550
illustration: nature-2
description:
  en: |-
    Bare, tawny hills and whispering reeds make Lisi feel like a piece of steppe that has strayed into the capital. The lake is shallow and slightly salty, and its reed beds shelter water birds and a very loud population of frogs. A level path of about three kilometres circles it, busy with runners, prams and cyclists. Hot sulphur water comes out of the ground nearby as well, feeding a plain neighbourhood bathhouse.
  ru: |-
    Голые рыжие холмы и шелест тростника делают Лиси похожим на кусок степи, забредший в столицу. Озеро мелкое и солоноватое, в зарослях живут водяные птицы и очень громкие лягушки. Вокруг идёт ровная дорожка длиной около трёх километров, любимая бегунами и велосипедистами. Рядом бьёт горячая серная вода и работает простая районная баня.
  ka: |-
    შიშველი, მოყვითალო გორები და ლერწმის შრიალი ლისს დედაქალაქში შემოხეტებულ ველს ამსგავსებს. ტბა თხელი და ოდნავ მლაშეა; ლელიანში წყლის ფრინველები და ძალიან ხმაურიანი ბაყაყები ბინადრობენ. გარშემო დაახლოებით სამკილომეტრიანი სწორი ბილიკია, მორბენლებისა და ველოსიპედისტების საყვარელი ადგილი. იქვე ცხელი გოგირდის წყალიც ამოდის და უბნის პატარა აბანო მუშაობს.
audioLanguages:
  - en
  - ru
