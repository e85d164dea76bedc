category: event
name:
  en: Giorgoba, St George's Day
  ru: Гиоргоба, день святого Георгия
  ka: გიორგობა
description:
  en: |-
    The feast of the country's best-loved saint is a public holiday. Kashveti Church, which is dedicated to him, overflows for the morning liturgy, and every Giorgi is toasted.
  ru: |-
    День самого любимого в стране святого — выходной. Посвящённый ему храм Кашвети полон с утра, а за каждого Георгия поднимают тост.
  ka: |-
    ქვეყნის უსაყვარლესი წმინდანის დღე უქმეა. მისი სახელობის ქაშვეთი დილის წირვაზე მრევლს ვერ იტევს, სუფრაზე კი ყველა გიორგის ადღეგრძელებენ.
lat: 41.69799
lng: 44.79931
osmId: way/65299828
eventStart: 2028-11-23
eventEnd: 2028-11-23
