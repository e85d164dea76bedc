name:
  en: Armaziskhevi
  ru: Армазисхеви
  ka: არმაზისხევი
sightType: archaeology
lat: 41.83855
lng: 44.67494
osmId: way/1003499186
radiusM: 120
illustration: archaeology-1
description:
  en: |-
    These foundations were the residence of the pitiakhshes, the highest nobles of ancient Iberia, complete with a bath in the Roman manner. Their tombs yielded gold jewellery and silver dishes, now in Tbilisi. The most moving find, made in 1940, was a gravestone in Greek and a local form of Aramaic. It mourns Serapitis, a young wife so beautiful that she had no equal, who died at twenty-one.
  ru: |-
    Эти фундаменты остались от резиденции питиахшей, высших вельмож древней Иберии; была здесь и баня на римский лад. Золото и серебро из их гробниц хранятся в Тбилиси. Самую трогательную находку сделали в 1940 году: надгробие с греческим и арамейским текстом. Оно оплакивает Серафиту, молодую жену, которой не было равных по красоте. Она умерла в двадцать один год.
  ka: |-
    ეს საძირკვლები ძველი იბერიის უმაღლეს დიდებულთა, პიტიახშთა, რეზიდენციისაა; აქვე რომაული ტიპის აბანოც იყო. მათ სამარხებში ნაპოვნი ოქრო-ვერცხლი თბილისში ინახება. ყველაზე ამაღელვებელია 1940 წელს აღმოჩენილი ბერძნულ-არამეული ეპიტაფია, არმაზის ბილინგვა. ის დასტირის სერაფიტას, ახალგაზრდა ქალს, რომელსაც სილამაზით ვერავინ შეედრებოდა. ქალი ოცდაერთი წლისა გარდაიცვალა.
