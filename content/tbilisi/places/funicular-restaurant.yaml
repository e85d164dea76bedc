category: restaurant
name:
  en: Funicular Restaurant
  ru: Ресторан «Фуникулёр»
  ka: რესტორანი „ფუნიკულიორი“
description:
  en: |-
    Generations have marked big occasions in this colonnaded pavilion on top of Mtatsminda. If dinner is too much, have a cream-filled ponchiki doughnut in the café downstairs.
  ru: |-
    В павильоне на вершине Мтацминды отмечали торжества несколько поколений. Если ужин не входит в планы, возьмите пончик с кремом в кафе внизу.
  ka: |-
    მთაწმინდის თავზე მდგარ პავილიონში არაერთ თაობას უზეიმია. თუ ვახშამს არ აპირებთ, ქვედა კაფეში კრემიანი პონჩიკი მაინც გასინჯეთ.
lat: 41.69467
lng: 44.78667
osmId: node/2813131215
hoursText: 18:00–24:00
