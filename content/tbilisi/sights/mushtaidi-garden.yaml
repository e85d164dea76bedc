name:
  en: Mushtaidi Garden
  ru: Парк Муштаид
  ka: მუშტაიდის ბაღი
sightType: park
lat: 41.72191
lng: 44.78638
osmId: way/56660039
radiusM: 130
illustration: park-1
description:
  en: |-
    The name comes from mujtahid, a senior Shia scholar. One such cleric, Mir-Fattah of Tabriz, sided with Russia in its war with Persia, had to leave home, and laid out this garden in the 1830s. It later became the city's favourite pleasure ground. In 1935 it gained a narrow-gauge railway run by schoolchildren, celebrated as the first children's railway in the Soviet Union. Find the little old steam engine among the plane trees and merry-go-rounds.
  ru: |-
    Название происходит от слова «муджтахид» — так зовут высших шиитских богословов. Один из них, Мир-Фаттах из Тебриза, поддержал Россию в войне с Персией, покинул родину и в тридцатые годы девятнадцатого века разбил этот сад. Позже здесь гулял весь город. В 1935 году открылась узкоколейка, которую называют первой детской железной дорогой в СССР. Найдите среди платанов и каруселей старый паровозик.
  ka: |-
    სახელი „მუჯთაჰიდიდან“ მოდის — ასე შიიტ ღვთისმეტყველებს უწოდებენ. ერთმა მათგანმა, თავრიზელმა მირ-ფათაჰმა, სპარსეთთან ომში რუსეთს დაუჭირა მხარი, სამშობლო დატოვა და მეცხრამეტე საუკუნის ოცდაათიან წლებში ეს ბაღი გააშენა. მერე აქ მთელი ქალაქი სეირნობდა. 1935 წელს გაიხსნა ლიანდაგი, რომელსაც საბჭოთა კავშირის პირველ საბავშვო რკინიგზად მიიჩნევენ. ჭადრებსა და კარუსელებს შორის ძველი ორთქლმავალი მოძებნეთ.
