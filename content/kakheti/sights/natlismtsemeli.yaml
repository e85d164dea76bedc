name:
  en: Natlismtsemeli Monastery
  ru: Монастырь Натлисмцемели
  ka: ნათლისმცემლის მონასტერი
sightType: monastery
lat: 41.49532
lng: 45.29246
osmId: relation/20617533
radiusM: 200
illustration: monastery-2
description:
  en: |-
    A watchtower above a cliff full of doorways marks the monastery of John the Baptist, founded, tradition says, by David Gareja's disciple Lukiane. Its main church is hollowed out of the rock to a surprising height and keeps traces of medieval royal portraits. Monks live in the caves again, far from any village. They chose the place for its silence, so wait to be invited before you open a door.
  ru: |-
    Сторожевая башня над скалой, изрытой входами, отмечает монастырь Иоанна Крестителя. По преданию, его основал Лукиан, ученик Давида Гареджийского. Главный храм вырублен на неожиданную высоту и хранит следы царских портретов. В пещерах снова живут монахи. Они пришли сюда за тишиной, поэтому не открывайте дверей без приглашения.
  ka: |-
    გამოქვაბულებით დაცხრილული კლდის თავზე მდგარი კოშკი იოანე ნათლისმცემლის მონასტერს გაჩვენებთ. გადმოცემით, ის დავით გარეჯელის მოწაფემ, ლუკიანემ დააარსა. მთავარი ტაძარი მოულოდნელად მაღალია და მეფეთა პორტრეტების კვალს ინახავს. სენაკებში კვლავ ბერები ცხოვრობენ. ისინი აქ სიჩუმისთვის მოვიდნენ, ამიტომ კარს მიუპატიჟებლად ნუ შეაღებთ.
visitorInfo:
  en: The dirt track needs a high-clearance car and dry weather.
  ru: По грунтовке можно проехать только на высокой машине и в сухую погоду.
  ka: გრუნტის გზაზე მხოლოდ მაღალი მანქანით და მშრალ ამინდში გაივლით.
