name:
  en: Tabori Monastery
  ru: Монастырь Табори
  ka: თაბორის მონასტერი
aliases:
  - Tabor Monastery of the Transfiguration
sightType: monastery
lat: 41.68493
lng: 44.81311
osmId: way/706133846
radiusM: 80
illustration: monastery-1
description:
  en: |-
    Named after the mountain of the Transfiguration in Galilee, this rocky hill once carried a fort that guarded the southern approach to the city. The small monastery on it today is modern. What repays the dusty climb is the one view that you cannot get from Narikala, because it has Narikala in it: the fortress on its knife-edge ridge, with the old town, the river and the bridges beyond. Photographers come up just before sunset and stay until the lights are on.
  ru: |-
    Скалистая гора названа в честь Фавора, и когда-то на ней стояла крепость, охранявшая город с юга. Нынешний маленький монастырь построен недавно. Пыльный подъём окупается видом, которого нет с Нарикалы, потому что в нём есть сама Нарикала: крепость на остром гребне, а за ней старый город, река и мосты. Фотографы приходят перед закатом и ждут, пока зажгутся огни.
  ka: |-
    კლდოვან გორას ფერისცვალების მთის სახელი ჰქვია და ოდესღაც აქ ციხე იდგა, რომელიც ქალაქს სამხრეთიდან იცავდა. დღევანდელი პატარა მონასტერი ახალია. მტვრიან აღმართს ის ხედი აგინაზღაურებთ, რომელსაც ნარიყალადან ვერ ნახავთ, რადგან მასში თავად ნარიყალაა: ციხე წვეტიან ქედზე, მის უკან კი ძველი ქალაქი, მტკვარი და ხიდები. ფოტოგრაფები მზის ჩასვლამდე ამოდიან.
visitorInfo:
  en: A steep climb with no shade and unfenced drops.
  ru: Крутой подъём без тени, обрывы не огорожены.
  ka: აღმართი ციცაბო და უჩრდილოა, ქარაფები შემოუღობავია.
