name:
  en: Ninoskhevi Waterfall
  ru: Водопад Ниносхеви
  ka: ნინოსხევის ჩანჩქერი
aliases:
  - Gurgeniani Waterfall
  - Lagodekhi
  - Лагодехи
sightType: nature
lat: 41.89764
lng: 46.26784
osmId: node/4415921197
radiusM: 200
illustration: nature-5
description:
  en: |-
    About forty metres of water drop into a mossy bowl at the end of this trail. The forest you walked through is the real wonder: Lagodekhi has been protected since 1912, longer than anywhere else in Georgia, and its beeches and hornbeams have largely escaped the axe. The credit goes to Ludwik Młokosiewicz, a Pole who came as a soldier and stayed as a naturalist. A yellow peony found here carries his name.
  ru: |-
    В конце тропы вода падает метров с сорока в мшистую чашу. Но главное чудо — лес, по которому вы шли: Лагодехи охраняют с 1912 года, дольше любого другого заповедника Грузии, и его буки и грабы почти не знали топора. Это заслуга Людвика Млокосевича, поляка, который приехал солдатом и остался натуралистом. Его имя носит найденный здесь жёлтый пион.
  ka: |-
    ბილიკის ბოლოს წყალი დაახლოებით ორმოცი მეტრიდან ხავსიან ქვაბულში ეცემა. მთავარი საოცრება კი ტყეა: ლაგოდეხი 1912 წლიდანაა დაცული, საქართველოში ყველაზე დიდხანს, და აქაურ წიფელსა და რცხილას ცული თითქმის არ მოხვედრია. ეს პოლონელი ლუდვიკ მლოკოსევიჩის დამსახურებაა, რომელიც ჯარისკაცად ჩამოვიდა და ბუნებისმეტყველად დარჩა. მის სახელს აქ აღმოჩენილი ყვითელი იორდასალამი ატარებს.
visitorInfo:
  en: A hike of several hours from Gurgeniani with river crossings. Register with the rangers, and do not go after heavy rain.
  ru: Поход на несколько часов из Гургениани с переходами через реку. Отметьтесь у рейнджеров и не выходите после ливня.
  ka: რამდენიმესაათიანი ლაშქრობაა გურგენიანიდან, მდინარის გადაკვეთით. დარეგისტრირდით რეინჯერებთან და თავსხმის შემდეგ ნუ წახვალთ.
