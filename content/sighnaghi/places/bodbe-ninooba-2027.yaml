category: event
name:
  en: Saint Nino's Day at Bodbe
  ru: День святой Нино в Бодбе
  ka: ნინოობა ბოდბეში
description:
  en: |-
    The Church commemorates the death of Georgia's enlightener, and pilgrims queue at her tomb after the morning liturgy. Dress warmly and congratulate every Nino you meet.
  ru: |-
    Церковь чтит день кончины просветительницы Грузии, после литургии паломники идут к её гробнице. Оденьтесь теплее и поздравьте знакомых Нино.
  ka: |-
    ეკლესია საქართველოს განმანათლებლის მიცვალების დღეს აღნიშნავს, წირვის შემდეგ მომლოცველები მის საფლავთან მიდიან. თბილად ჩაიცვით და ყველა ნინოს მიულოცეთ.
lat: 41.6068
lng: 45.93346
osmId: relation/18290839
eventStart: 2027-01-27
eventEnd: 2027-01-27
