category: event
name:
  en: Mother Language Day
  ru: День родного языка
  ka: დედაენის დღე
description:
  en: |-
    Georgians remember the 1978 protest that saved the official status of their language. Schoolchildren bring flowers and recite poems at the monument in Dedaena Park.
  ru: |-
    В Грузии вспоминают протест 1978 года, сохранивший государственный статус языка. Школьники несут цветы и читают стихи у памятника в парке Дедаэна.
  ka: |-
    საქართველო იხსენებს 1978 წლის გამოსვლას, რომელმაც ქართულს სახელმწიფო ენის სტატუსი შეუნარჩუნა. დედაენის ძეგლთან მოსწავლეებს ყვავილები მოაქვთ და ლექსებს კითხულობენ.
lat: 41.70058
lng: 44.80449
osmId: way/174304310
eventStart: 2028-04-14
eventEnd: 2028-04-14
