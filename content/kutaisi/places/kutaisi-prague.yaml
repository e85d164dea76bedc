category: bar
name:
  en: Prague
  ru: Прага
  ka: პრაღა
description:
  en: |-
    A Czech-themed beer restaurant near the history museum, with draught lager and hearty plates to match. It suits a noisy table of friends.
  ru: |-
    Пивной ресторан в чешском духе возле исторического музея: разливной лагер и сытные закуски. Подойдёт для шумной компании.
  ka: |-
    ჩეხური ყაიდის ლუდის რესტორანი ისტორიულ მუზეუმთან: ჩამოსასხმელი ლუდი და ნოყიერი კერძები. ხმაურიან სამეგობროს მოუხდება.
lat: 42.26884
lng: 42.70371
osmId: node/4331058706
