name:
  en: Chailuri Fortress
  ru: Крепость Чаилури
  ka: ჩაილურის ციხე
aliases:
  - Niakhura
  - Ниахура
sightType: fortress
lat: 41.69459
lng: 45.50394
osmId: relation/20336797
radiusM: 200
illustration: fortress-1
description:
  en: |-
    Also called Niakhura, this compact castle on a low hill by the highway has round corner towers and walls of river stone. It belongs to the late Middle Ages, when the danger in Kakheti was less often a great army than a fast raiding party. Such forts had only to keep villagers and cattle safe until the riders moved on. Look along the upper walls for the musket holes.
  ru: |-
    Этот небольшой замок на холме у шоссе называют ещё Ниахура. У него круглые угловые башни и стены из булыжника. Он построен в позднем Средневековье, когда Кахетии чаще грозили не армии, а быстрые набеги. Крепость должна была лишь укрыть людей и скот, пока всадники не уйдут. В верхней части стен видны ружейные бойницы.
  ka: |-
    გზატკეცილთან, დაბალ გორაზე მდგარ ამ ციხეს ნიახურასაც უწოდებენ. მას კუთხის მრგვალი კოშკები და რიყის ქვის კედლები აქვს. აგებულია გვიან შუა საუკუნეებში, როცა კახეთს დიდ ლაშქარზე ხშირად მარბიელი რაზმები ემუქრებოდა. ციხეს ხალხი და საქონელი მტრის წასვლამდე უნდა შეეფარებინა. კედლების ზედა ნაწილში სათოფურები ჩანს.
audioLanguages: []
