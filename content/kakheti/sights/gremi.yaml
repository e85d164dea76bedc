name:
  en: Gremi
  ru: Греми
  ka: გრემი
sightType: fortress
lat: 42.00199
lng: 45.6601
osmId: way/690449229
radiusM: 300
illustration: gremi
photos:
  - file: gremi-1.jpg
    author: Sarah Murray
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Kakheti_15465_(9124094644).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Kakheti_15465_(9124094644).jpg?width=1600
description:
  en: |-
    The church and tower on this rock look like a complete little castle. In fact they are the last piece of a city. For a century and a half Gremi was the capital of Kakheti, and the fields below held markets, bathhouses and inns for caravans carrying silk. Early in the seventeenth century Shah Abbas of Persia destroyed it and deported a great part of the kingdom's people. Their descendants in Iran still speak Georgian.

    King Levan built the brick Church of the Archangels in 1565, and he is buried in it. Among the frescoes, find him holding a model of his gift. The tower alongside was a royal dwelling with a belfry on top; climb it and you can make out the ruins of the lower town.

    Gremi also remembers Queen Ketevan, who went to the Shah as a hostage in the hope of sparing her country. After years of captivity she refused to give up her faith, and was tortured to death in Shiraz in 1624.
  ru: |-
    Храм и башня на скале кажутся маленьким замком, но это последний осколок города. Полтора века Греми был столицей Кахетии, и на полях внизу стояли рынки, бани и караван-сараи для торговцев шёлком. В начале семнадцатого века персидский шах Аббас разрушил город и угнал огромную часть жителей царства. Их потомки в Иране до сих пор говорят по-грузински.

    Кирпичную церковь Архангелов построил в 1565 году царь Леван, в ней он и похоронен. Найдите его на фреске с моделью храма в руках. Соседняя башня была царским жильём с колокольней наверху; оттуда видны руины нижнего города.

    Греми помнит и царицу Кетеван, которая отправилась к шаху заложницей, надеясь спасти страну. После долгих лет плена она отказалась отречься от веры и в 1624 году была замучена в Ширазе.
  ka: |-
    კლდეზე მდგარი ტაძარი და კოშკი პატარა ციხე-დარბაზს ჰგავს, სინამდვილეში კი მთელი ქალაქის უკანასკნელი ნაშთია. საუკუნე-ნახევარი გრემი კახეთის დედაქალაქი იყო და ქვემოთ, მინდვრებში, ბაზრები, აბანოები და აბრეშუმით მოვაჭრეთა ქარვასლები იდგა. მეჩვიდმეტე საუკუნის დასაწყისში შაჰ-აბასმა ქალაქი დაანგრია და სამეფოს მოსახლეობის დიდი ნაწილი გადაასახლა. მათი შთამომავლები ირანში დღესაც ქართულად ლაპარაკობენ.

    მთავარანგელოზთა აგურის ტაძარი 1565 წელს მეფე ლევანმა ააგო და აქვეა დაკრძალული. ფრესკაზე მას ეკლესიის მოდელით ხელში იპოვით. გვერდით კოშკი სამეფო საცხოვრებელი იყო, თავზე სამრეკლოთი; იქიდან ქვედა ქალაქის ნანგრევები ჩანს.

    გრემს ქეთევან დედოფალიც ახსოვს, რომელიც ქვეყნის გადარჩენის იმედით შაჰს მძევლად ეახლა. მრავალწლიანი ტყვეობის შემდეგ მან რჯულის შეცვლაზე უარი თქვა და 1624 წელს შირაზში წამებით მოკლეს.
