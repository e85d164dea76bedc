name:
  en: Wedding Palace
  ru: Дворец торжественных обрядов
  ka: რიტუალების სასახლე
aliases:
  - Palace of Rituals
  - Дворец бракосочетания
sightType: architecture
lat: 41.68501
lng: 44.82783
osmId: way/370715009
radiusM: 150
illustration: wedding-palace
description:
  en: |-
    How do you build a cathedral for atheists? Victor Jorbenadze's answer, completed in the mid-1980s, was this swirl of pale stone, with a bell tower, frescoes and a soaring hall, all for Soviet civil weddings. Its plan is often said to be drawn from an anatomy book, male and female together, and you may judge that for yourself. Margaret Thatcher was entertained here in 1987. The tycoon Badri Patarkatsishvili later bought it as a home, and is buried in the grounds.
  ru: |-
    Как построить собор для атеистов? Виктор Джорбенадзе ответил в середине восьмидесятых этим вихрем светлого камня с колокольней, фресками и высоким залом — всё ради советских свадеб. Говорят, что формы взяты из анатомического атласа, мужские и женские вместе; судите сами. В 1987 году здесь принимали Маргарет Тэтчер. Позже дворец купил миллиардер Бадри Патаркацишвили, который здесь и похоронен.
  ka: |-
    როგორ უნდა ააშენო ტაძარი ათეისტებისთვის? ვიქტორ ჯორბენაძემ ამას ოთხმოციანი წლების შუაში ნათელი ქვის ამ გრიგალით უპასუხა — სამრეკლოთი, ფრესკებითა და მაღალი დარბაზით, საბჭოთა ქორწილებისთვის. ამბობენ, ფორმები ანატომიის ატლასიდანაა აღებულიო; თავად განსაჯეთ. 1987 წელს აქ მარგარეტ ტეტჩერს უმასპინძლეს. მოგვიანებით სასახლე ბადრი პატარკაციშვილმა შეიძინა, რომელიც აქვეა დაკრძალული.
visitorInfo:
  en: Private property, opened only for events.
  ru: Частное владение, открывается только для мероприятий.
  ka: კერძო საკუთრებაა და მხოლოდ ღონისძიებებისთვის იღება.
