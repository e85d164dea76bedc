name:
  en: Heroes' Square
  ru: Площадь Героев
  ka: გმირთა მოედანი
sightType: monument
lat: 41.71312
lng: 44.78249
osmId: way/595516357
radiusM: 120
illustration: square-2
description:
  en: |-
    Traffic whirls on several levels around a slender column, and few drivers have time to notice that it is covered in names. They belong to people who died for an independent Georgia: the cadets who faced the Red Army in 1921, the rebels of 1924, and the dead of the wars in Abkhazia and of August 2008. A flame burns at a second memorial by the roadside. In a country this small, many families can find a surname that they know.
  ru: |-
    Машины кружат в несколько ярусов вокруг стройной колонны, и мало кто успевает заметить, что она покрыта именами. Это погибшие за независимую Грузию: юнкера, встретившие Красную армию в 1921 году, повстанцы 1924-го, павшие в Абхазии и в августе 2008-го. У второго мемориала, возле дороги, горит огонь. В такой маленькой стране знакомую фамилию здесь находят многие.
  ka: |-
    მანქანები რამდენიმე იარუსად უვლის გარს წვრილ სვეტს და ცოტა ვინმე თუ ამჩნევს, რომ ის სახელებითაა დაფარული. ესენი საქართველოს დამოუკიდებლობისთვის დაღუპულები არიან: 1921 წლის იუნკრები, 1924 წლის აჯანყებულები, აფხაზეთისა და 2008 წლის აგვისტოს ომების გმირები. გზის პირას, მეორე მემორიალთან, ცეცხლი ანთია. ასეთ პატარა ქვეყანაში ნაცნობ გვარს აქ ბევრი პოულობს.
visitorInfo:
  en: The column is on a traffic island; do not cross the carriageway.
  ru: Колонна стоит посреди развязки, не переходите проезжую часть.
  ka: სვეტი საგზაო კვანძის შუაშია; სავალ ნაწილზე ნუ გადახვალთ.
