name:
  en: Nobel Brothers Technological Museum
  ru: Технологический музей братьев Нобель
  ka: ძმები ნობელების ტექნოლოგიური მუზეუმი
sightType: museum
lat: 41.66172
lng: 41.68048
osmId: way/278000635
illustration: museum-2
description:
  en: |-
    Part of the fortune behind the Nobel Prizes passed through Batumi. Alfred's brothers Ludvig and Robert founded a vast oil company in Baku, in which he held shares, and this house served its business at the Black Sea end. The displays follow the race between the Nobels, the Rothschilds and Mantashev to get kerosene across the Caucasus, first by rail and then by pipeline. Early photography and the beginnings of Georgian tea have their place too.
  ru: |-
    Часть состояния, из которого выплачивают Нобелевские премии, прошла через Батум. Братья Альфреда, Людвиг и Роберт, основали в Баку огромную нефтяную компанию, а этот дом служил её черноморской конторой. Экспозиция рассказывает, как Нобели, Ротшильды и Манташев наперегонки везли керосин через Кавказ, а ещё о ранней фотографии и первом грузинском чае.
  ka: |-
    ქონების ნაწილმა, რომლითაც ნობელის პრემია გაიცემა, ბათუმზე გაიარა. ალფრედის ძმებმა, ლუდვიგმა და რობერტმა, ბაქოში უზარმაზარი ნავთობკომპანია დააარსეს, ეს სახლი კი მის კანტორად გამოიყენებოდა. ექსპოზიცია გიამბობთ, როგორ ეჯიბრებოდნენ ერთმანეთს ნობელები, როტშილდები და მანთაშევი ნავთის გადაზიდვაში; აქვე ნახავთ ადრეულ ფოტოებს და ქართული ჩაის ისტორიას.
