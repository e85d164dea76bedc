category: event
name:
  en: Kvirikoba
  ru: Квирикоба
  ka: კვირიკობა
description:
  en: |-
    Svans from all over Georgia climb to Lagurka for their greatest feast, with prayers, animal offerings, old choral songs and trials of strength. Come as a respectful guest.
  ru: |-
    Сваны со всей Грузии поднимаются к Лагурке на главный праздник: молитвы, жертвоприношения, старинные песни и состязания в силе. Ведите себя как гость.
  ka: |-
    სვანები მთელი საქართველოდან ლაგურკაზე ადიან უდიდეს დღეობაზე: ლოცვა, შესაწირი, ძველი სიმღერები და ძალის გამოცდა. მოიქეცით, როგორც სტუმარს შეჰფერის.
lat: 42.939
lng: 42.90701
osmId: node/2924921801
eventStart: 2027-07-28
eventEnd: 2027-07-28
