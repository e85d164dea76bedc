name:
  en: Armenian Cathedral of Saint George
  ru: Собор Сурб Геворг
  ka: სურბ გევორგის ტაძარი
aliases:
  - Surb Gevorg
  - Sayat-Nova's tomb
sightType: church
lat: 41.68918
lng: 44.80889
osmId: way/373390884
radiusM: 45
illustration: church-3
description:
  en: |-
    For much of the nineteenth century Armenians were the largest community in Tbilisi, and this brick cathedral, traditionally dated to 1251, is their mother church. By the door is the tomb of Sayat-Nova, the weaver who became court minstrel to King Erekle and wrote love songs in Armenian, Georgian and Azerbaijani. Tradition says that Persian soldiers killed him here in 1795, when he refused to give up his faith. Each May, admirers bring roses and sing at the grave.
  ru: |-
    Большую часть девятнадцатого века армяне были крупнейшей общиной Тбилиси, и этот кирпичный собор, который по традиции относят к 1251 году, — их главный храм. У входа могила Саят-Новы, ткача, ставшего придворным певцом царя Ираклия и писавшего по-армянски, по-грузински и по-азербайджански. По преданию, в 1795 году персы убили его здесь за отказ отречься от веры. Каждый май ему приносят розы.
  ka: |-
    მეცხრამეტე საუკუნის დიდ ნაწილში სომხური თემი თბილისში უდიდესი იყო და აგურის ეს ტაძარი, რომელსაც ტრადიციულად 1251 წლით ათარიღებენ, მისი მთავარი სალოცავია. შესასვლელთან საიათნოვას საფლავია — ფეიქრისა, რომელიც ერეკლე მეფის კარის მგოსანი გახდა და სომხურად, ქართულად და აზერბაიჯანულად წერდა. გადმოცემით, 1795 წელს სპარსელებმა აქ მოკლეს, რადგან რწმენა არ დათმო. ყოველ მაისს მის საფლავზე ვარდები მოაქვთ.
