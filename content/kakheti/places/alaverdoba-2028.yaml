category: event
name:
  en: Alaverdoba
  ru: Алавердоба
  ka: ალავერდობა
description:
  en: |-
    The feast of Saint Joseph of Alaverdi falls in the middle of the grape harvest. Pilgrims from valley and mountain villages gather at the cathedral for the liturgy.
  ru: |-
    День святого Иосифа Алавердского приходится на разгар сбора винограда. На литургию в собор съезжаются паломники из долины и с гор.
  ka: |-
    წმინდა იოსებ ალავერდელის დღესასწაული შუა რთველს ემთხვევა. ტაძარში წირვაზე ბარისა და მთის მომლოცველები იკრიბებიან.
lat: 42.0325
lng: 45.3772
eventStart: 2028-09-28
eventEnd: 2028-09-28
