name:
  en: Ikalto Monastery and Academy
  ru: Монастырь и академия Икалто
  ka: იყალთოს მონასტერი და აკადემია
aliases:
  - Iqalto
sightType: monastery
lat: 41.9372
lng: 45.38107
osmId: way/626873183
radiusM: 250
illustration: ikalto
photos:
  - file: ikalto-1.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Church_of_the_Transfiguration_(Ikalto)_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Church_of_the_Transfiguration_(Ikalto)_01.jpg?width=1600
  - file: ikalto-2.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Academy_of_Ikalto_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Academy_of_Ikalto_01.jpg?width=1600
description:
  en: |-
    Behind the cypresses and the domed church stands a long roofless building of grey cobblestone. Tradition knows it as the Academy of Ikalto, founded in the early twelfth century by Arsen, a scholar who had studied in Byzantium and advised King David the Builder. Students are said to have learned theology, philosophy, rhetoric and astronomy here, and along with them pottery, metalwork and the care of vines.

    That last subject has left the clearest evidence. Look for the stone wine press and the big clay jars lying in the grass. A legend adds that one of the pupils was Shota Rustaveli, author of Georgia's national epic. Nothing proves it, but Kakhetians will not thank you for saying so.

    The monastery is much older than the school. Zenon, one of the Assyrian Fathers, founded it in the sixth century, and the Church of the Transfiguration stands over his grave. Teaching ended in 1616, when the army of Shah Abbas set the place on fire.
  ru: |-
    За кипарисами и купольной церковью стоит длинное здание без крыши из серого булыжника. По традиции это Икалтойская академия, основанная в начале двенадцатого века Арсеном, учёным с византийским образованием и советником Давида Строителя. Рассказывают, что здесь учили богословию, философии, риторике и астрономии, а заодно гончарному делу, ковке и виноградарству.

    От последнего предмета осталось больше всего следов: найдите каменную давильню и большие кувшины в траве. Легенда добавляет, что среди учеников был Шота Руставели. Доказательств нет, но кахетинцам об этом лучше не говорить.

    Монастырь намного старше школы. Его основал в шестом веке Зенон, один из ассирийских отцов, и Преображенский храм стоит над его могилой. Занятия прекратились в 1616 году, когда всё здесь сожгло войско шаха Аббаса.
  ka: |-
    კვიპაროსებისა და გუმბათიანი ტაძრის უკან რიყის ქვის გრძელი, უსახურავო შენობა დგას. ტრადიციით ეს იყალთოს აკადემიაა, რომელიც მეთორმეტე საუკუნის დასაწყისში ბიზანტიაში განსწავლულმა არსენ იყალთოელმა, დავით აღმაშენებლის მრჩეველმა დააარსა. ამბობენ, აქ ღვთისმეტყველებას, ფილოსოფიას, რიტორიკასა და ასტრონომიას ასწავლიდნენ, მათთან ერთად კი მეთუნეობას, მჭედლობასა და მევენახეობას.

    ყველაზე მეტი კვალი ბოლო საგანმა დატოვა: მოძებნეთ ქვის საწნახელი და ბალახში დაწყობილი ქვევრები. ლეგენდა დასძენს, რომ მოწაფეთა შორის შოთა რუსთაველიც იყო. საბუთი არ არსებობს, მაგრამ კახელებს ამას ნუ ეტყვით.

    მონასტერი სკოლაზე ბევრად ძველია. ის მეექვსე საუკუნეში ასურელმა მამამ, ზენონმა დააარსა და ფერისცვალების ტაძარი მის საფლავზე დგას. სწავლა 1616 წელს შეწყდა, როცა აქაურობა შაჰ-აბასის ლაშქარმა გადაწვა.
