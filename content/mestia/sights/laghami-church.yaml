name:
  en: Laghami Church
  ru: Церковь в Лагами
  ka: ლაღამის მაცხოვრის ეკლესია
sightType: church
lat: 43.0497
lng: 42.7405
isCoordinateVerified: false
radiusM: 320
illustration: church-4
description:
  en: |-
    In the lanes of Laghami, one of the oldest quarters of Mestia, look for a church that seems too tall for its width. It is really two churches, one on top of the other. The lower, a dim little vault, was built by the tenth century. In the fourteenth its walls were thickened and a second was placed on its roof, dedicated to the Transfiguration.

    Svans did something rare in Georgia: they painted the outsides of their churches. The buildings were so small that most of the congregation stood in the open, and the pictures came out to meet them. On the north wall, find Adam and Eve being driven from Paradise. On the east are traces of Saint Eustace, the Roman general who went hunting and saw Christ between the antlers of a stag, a natural favourite in a valley of hunters.

    Both floors are frescoed within. A local family has kept the key for generations, which is how most of Svaneti's art has come down to us.
  ru: |-
    В переулках Лагами, одного из старейших кварталов Местии, найдите церковь, слишком высокую для своей ширины. На самом деле их две, одна на другой. Нижняя, тёмная и тесная, стояла уже в десятом веке. В четырнадцатом её стены укрепили и поставили сверху вторую, Преображенскую.

    Сваны делали то, что в Грузии редкость: расписывали храмы снаружи. Внутри было так мало места, что люди стояли во дворе, и образы выходили к ним. На северной стене найдите изгнание Адама и Евы из рая. На восточной видны следы охоты святого Евстафия, римского полководца, увидевшего Христа между рогами оленя. В краю охотников этот сюжет особенно любили.

    Внутри расписаны оба этажа. Ключ поколениями хранит местная семья: именно так дошло до нас почти всё сванское искусство.
  ka: |-
    ლაღამის შუკებში, მესტიის ერთ-ერთ უძველეს უბანში, მოძებნეთ ეკლესია, რომელიც თავისი სიგანისთვის მეტისმეტად მაღალი ჩანს. სინამდვილეში ორი ტაძარია, ერთმანეთზე დადგმული. ქვედა, ბნელი და ვიწრო, მეათე საუკუნეში უკვე იდგა. მეთოთხმეტეში მისი კედლები გაამაგრეს და ზემოდან მეორე, ფერისცვალების ეკლესია დააშენეს.

    სვანები ტაძრებს გარედანაც ხატავდნენ, რაც საქართველოში იშვიათია. შიგნით ისე ცოტა ადგილი იყო, რომ მრევლი ეზოში იდგა და მხატვრობაც მასთან გამოდიოდა. ჩრდილოეთის კედელზე ადამისა და ევას სამოთხიდან განდევნა მოძებნეთ. აღმოსავლეთით წმინდა ევსტათეს ნადირობის კვალია: რომაელმა სარდალმა ირმის რქებს შორის ქრისტე იხილა. მონადირეთა მხარეში ეს ამბავი განსაკუთრებით უყვარდათ.

    შიგნით ორივე სართული მოხატულია. გასაღებს თაობებია ადგილობრივი ოჯახი ინახავს: სვანური ხელოვნების დიდმა ნაწილმა ჩვენამდე სწორედ ასე მოაღწია.
visitorInfo:
  en: Usually locked. Ask in the neighbouring houses for the key holder.
  ru: Обычно закрыта. Спросите хранителя ключа в соседних домах.
  ka: ჩვეულებრივ დაკეტილია. გასაღების მცველი მეზობლებში იკითხეთ.
