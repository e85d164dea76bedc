category: event
name:
  en: New Year's Eve
  ru: Новогодняя ночь
  ka: ახალი წლის ღამე
description:
  en: |-
    At midnight, fireworks traditionally go up from balconies all over the city. Crowds gather under the lights of Rustaveli Avenue; watch out for firecrackers, and try gozinaki, walnuts in honey.
  ru: |-
    В полночь фейерверки по традиции взлетают с балконов по всему городу. Люди гуляют под огнями Руставели; берегитесь петард и попробуйте козинаки.
  ka: |-
    შუაღამისას ფეიერვერკს ტრადიციულად მთელი ქალაქის აივნებიდან უშვებენ. ხალხი განათებულ რუსთაველზე იკრიბება; პეტარდებს მოერიდეთ და გოზინაყი გასინჯეთ.
lat: 41.70389
lng: 44.79209
osmId: way/1056991782
eventStart: 2028-12-31
eventEnd: 2028-12-31
