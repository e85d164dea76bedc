name:
  en: Nekresi Monastery
  ru: Монастырь Некреси
  ka: ნეკრესის მონასტერი
sightType: monastery
lat: 41.9722
lng: 45.7677
radiusM: 400
illustration: nekresi
photos:
  - file: nekresi-1.jpg
    author: Bernard Gagnon
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Nekresi_monastery_01.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nekresi_monastery_01.jpg?width=1600
description:
  en: |-
    From this wooded spur the Alazani Valley lies below you like a map, ruled into vineyards. A town once stood at the foot of the hill, and archaeologists have uncovered there what they take to be a Zoroastrian fire temple. That gives weight to the story of Abibos, the sixth-century bishop of Nekresi. His Life says that he poured water on the Persians' sacred flame, and was stoned to death for it.

    The monastery is a huddle of buildings from many centuries. The tiniest chapel was long called one of the first churches in Georgia, though recent excavation suggests a later date. The larger basilica has sixteenth-century frescoes. Do not miss the bishop's palace, with horseshoe arches and a cellar floor full of wine jars.

    Nekresi is known as the one church in Georgia where a pig may be offered. The legend is that defenders once drove pigs down this slope at Muslim attackers, who turned back rather than touch them.
  ru: |-
    С этого лесистого отрога Алазанская долина видна как карта, расчерченная виноградниками. У подножия когда-то стоял город, и археологи раскопали там здание, которое считают зороастрийским храмом огня. Это придаёт вес истории Авива, некресского епископа шестого века. По житию, он залил водой священный огонь персов и был побит камнями.

    Монастырь собран из построек разных столетий. Самую маленькую часовню долго считали одной из первых церквей Грузии, но недавние раскопки указывают на более позднее время. В большой базилике есть фрески шестнадцатого века. Не пропустите епископский дворец с подковообразными арками и погребом, полным квеври.

    Некреси известен как единственный храм Грузии, где в жертву приносят свинью. По легенде, защитники пустили по склону свиней, и нападавшие мусульмане отступили, не желая их касаться.
  ka: |-
    ამ ტყიანი ქედიდან ალაზნის ველი ვენახებით დახაზულ რუკასავით ჩანს. მთის ძირას ოდესღაც ქალაქი იყო და არქეოლოგებმა იქ ნაგებობა გათხარეს, რომელსაც ცეცხლთაყვანისმცემელთა ტაძრად მიიჩნევენ. ეს დამაჯერებლობას მატებს მეექვსე საუკუნის ეპისკოპოსის, აბიბოს ნეკრესელის ამბავს: მან სპარსელთა წმინდა ცეცხლს წყალი დაასხა და ამისთვის ჩაქოლეს.

    მონასტერი სხვადასხვა საუკუნის შენობებისგან შედგება. ყველაზე პატარა სამლოცველო დიდხანს საქართველოს ერთ-ერთ პირველ ეკლესიად ითვლებოდა, თუმცა ახალი გათხრები უფრო გვიან ხანაზე მიუთითებს. დიდ ბაზილიკაში მეთექვსმეტე საუკუნის ფრესკებია. არ გამოგრჩეთ ეპისკოპოსის სასახლე ნალისებრი თაღებითა და ქვევრებით სავსე მარნით.

    ნეკრესი ცნობილია, როგორც საქართველოს ერთადერთი ტაძარი, სადაც ღორს სწირავენ. ლეგენდით, დამცველებმა ფერდობზე ღორები დაუშვეს და მუსლიმმა მომხდურებმა უკან დაიხიეს.
visitorInfo:
  en: Cars stop at the foot of the hill. Take the shuttle if it is running, or allow half an hour for a very steep walk.
  ru: Машины оставляют у подножия. Наверх обычно ходит микроавтобус; пешком это около получаса очень крутого подъёма.
  ka: მანქანები მთის ძირას ჩერდება. ზემოთ, როგორც წესი, მიკროავტობუსი ადის, ფეხით კი დაახლოებით ნახევარი საათის ციცაბო აღმართია.
