name:
  en: Pompey's Bridge
  ru: Мост Помпея
  ka: პომპეუსის ხიდი
aliases:
  - Bridge of the Magi
  - მოგვთა ხიდი
sightType: bridge
lat: 41.83858
lng: 44.706
osmId: node/5870680585
radiusM: 100
illustration: bridge-1
description:
  en: |-
    Whether you see this bridge depends on the river. Its remains have lain mostly under water since a hydroelectric dam raised the Mtkvari in the 1920s, and they show only when the level drops. The name recalls the Roman general who marched through in 65 BC, although a crossing probably stood here before him. Rebuilt many times, it carried the traffic between Tbilisi and the mountains for most of two thousand years.
  ru: |-
    Увидите ли вы этот мост, решает река. С двадцатых годов прошлого века, когда плотина ГЭС подняла Куру, его остатки скрыты и показываются лишь в малую воду. Имя напоминает о римском полководце, прошедшем здесь в 65 году до нашей эры, хотя переправа, вероятно, старше. Мост много раз перестраивали, и служил он почти две тысячи лет.
  ka: |-
    დაინახავთ თუ არა ამ ხიდს, მდინარეზეა დამოკიდებული. გასული საუკუნის ოციან წლებში ზაჰესის კაშხალმა მტკვრის დონე ასწია და ნაშთები მხოლოდ წყლის დაკლებისას ჩანს. სახელი რომაელ სარდალს გვახსენებს, რომელმაც აქ ძველი წელთაღრიცხვის 65 წელს გაიარა, თუმცა გადასასვლელი, ალბათ, უფრო ძველია. მრავალჯერ გადაკეთებული ხიდი მგზავრებს თითქმის ორი ათასი წელი ემსახურა.
