name:
  en: Museum of Military Glory
  ru: Музей боевой славы
  ka: საბრძოლო დიდების მუზეუმი
sightType: museum
lat: 42.27281
lng: 42.70483
osmId: node/5641767221
illustration: museum-3
description:
  en: |-
    The Second World War barely touched Georgian soil, yet around seven hundred thousand people from the republic were sent to fight, and something like three hundred thousand never returned. This museum tells that story through local lives, with letters, photographs and things carried in pockets. It was founded in Soviet times and has since had to add displays it never planned for, on the wars in Abkhazia and of August 2008.
  ru: |-
    Вторая мировая почти не коснулась грузинской земли, но на фронт из республики ушло около семисот тысяч человек, и примерно триста тысяч не вернулись. Музей рассказывает об этом через письма, снимки и личные вещи земляков. Он основан в советское время, а позже пришлось добавить разделы о войне в Абхазии и августе 2008 года.
  ka: |-
    მეორე მსოფლიო ომი საქართველოს მიწას თითქმის არ შეხებია, მაგრამ ფრონტზე დაახლოებით შვიდასი ათასი ადამიანი წავიდა და სამასი ათასამდე აღარ დაბრუნებულა. მუზეუმი ამ ამბავს ქუთაისელების წერილებით, ფოტოებითა და პირადი ნივთებით ჰყვება. ის საბჭოთა დროს დაარსდა, მოგვიანებით კი აფხაზეთისა და 2008 წლის აგვისტოს ომების განყოფილებებიც დაემატა.
