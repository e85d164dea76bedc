name:
  en: Batumi Drama Theatre
  ru: Батумский драматический театр
  ka: ბათუმის დრამატული თეატრი
aliases:
  - Neptune Fountain
  - Theatre Square
  - Фонтан Нептуна
sightType: theatre
lat: 41.65282
lng: 41.63828
osmId: way/96037256
radiusM: 80
illustration: theatre-1
description:
  en: |-
    The columned theatre of 1952 is named after Ilia Chavchavadze, the writer who urged Georgians to welcome Muslim Adjara back as family. Performing in Georgian mattered here, after three centuries in which official life had been conducted in Turkish. The gilded Neptune on the square in front is a much later arrival. He is modelled on Giambologna's fountain in Bologna, complete with the sea nymphs whose way of spouting water still startles passers-by.
  ru: |-
    Театр с колоннадой, построенный в 1952 году, носит имя Ильи Чавчавадзе, призывавшего грузин принять мусульманскую Аджарию как родную. После трёх османских веков грузинская речь со сцены значила здесь очень много. Золочёный Нептун на площади появился гораздо позже: он повторяет болонский фонтан Джамболоньи вместе с нереидами, смущающими прохожих.
  ka: |-
    1952 წელს აგებული სვეტებიანი თეატრი ილია ჭავჭავაძის სახელს ატარებს, რომელიც ქართველებს მუსლიმი აჭარის ძმურად მიღებისკენ მოუწოდებდა. ოსმალობის სამი საუკუნის შემდეგ სცენიდან ნათქვამ ქართულ სიტყვას აქ განსაკუთრებული ფასი ჰქონდა. მოოქროვილი ნეპტუნი მოედანზე გაცილებით გვიან გაჩნდა: ის ჯამბოლონიას ბოლონიურ შადრევანს იმეორებს, ნერეიდებიანად.
