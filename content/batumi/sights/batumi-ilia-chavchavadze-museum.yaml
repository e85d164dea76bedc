name:
  en: Ilia Chavchavadze Museum
  ru: Музей Ильи Чавчавадзе
  ka: ილია ჭავჭავაძის მუზეუმი
sightType: museum
lat: 41.64555
lng: 41.62196
osmId: node/10159462644
illustration: monument-3
description:
  en: |-
    Georgians call him simply Ilia. Poet, editor and banker, he led the national revival of the nineteenth century, was murdered on a country road in 1907, and is now a saint of the Georgian Church. This small museum honours his bond with Adjara. When the region was reunited with the rest of Georgia in 1878, he wrote that shared history binds a people more firmly than religion, and campaigned for help for its war-ruined villages.
  ru: |-
    Грузины зовут его просто Ильёй. Поэт, редактор и банкир, он возглавил национальное возрождение, был убит в 1907 году и причислен к лику святых. Небольшой музей напоминает о его связи с Аджарией: когда край воссоединился с Грузией, он писал, что общая история скрепляет народ прочнее веры, и призывал помочь разорённым сёлам.
  ka: |-
    ქართველები მას უბრალოდ ილიას ეძახიან. პოეტი, რედაქტორი და ბანკირი ეროვნულ მოძრაობას ედგა სათავეში, 1907 წელს მოკლეს, მოგვიანებით კი წმინდანად შერაცხეს. პატარა მუზეუმი აჭარასთან მის კავშირს გვახსენებს: მხარის დაბრუნებისას ის წერდა, რომ ხალხს ისტორიის ერთობა სარწმუნოებაზე მტკიცედ აკავშირებს, და ომით გაჩანაგებული სოფლების დახმარებას ითხოვდა.
audioLanguages: []
