name:
  en: Bochorma Fortress
  ru: Крепость Бочорма
  ka: ბოჭორმის ციხე
sightType: fortress
lat: 41.90874
lng: 45.14961
osmId: way/678739477
radiusM: 200
illustration: fortress-2
description:
  en: |-
    Forest has almost swallowed one of the key strongholds of medieval Kakheti. Bochorma commanded the Iori valley, appears in the chronicles in the tenth century, and was still worth repairing in the eighteenth. The reward for the climb is the ruined church of Saint George, blown up by the Bolsheviks in 1923. Its plan is a rarity: six apses opened around the centre like petals, inside an outer wall of twelve sides.
  ru: |-
    Лес почти поглотил одну из главных твердынь средневековой Кахетии. Бочорма держала долину Иори, упоминается в летописях с десятого века, и чинили её ещё в восемнадцатом. Награда за подъём ждёт наверху: руины церкви Святого Георгия, взорванной большевиками в 1923 году. План у неё редкий: шесть апсид раскрывались, как лепестки, внутри двенадцатигранных стен.
  ka: |-
    შუა საუკუნეების კახეთის ერთ-ერთი მთავარი სიმაგრე ტყეს თითქმის შთაუნთქავს. ბოჭორმა ივრის ხეობას აკონტროლებდა, მატიანეში მეათე საუკუნიდან იხსენიება და მეთვრამეტეშიც კი შეაკეთეს. აღმართის ჯილდო წმინდა გიორგის ეკლესიის ნანგრევებია. ტაძარი 1923 წელს ბოლშევიკებმა ააფეთქეს. მას იშვიათი გეგმა ჰქონდა: თორმეტწახნაგა კედლებში ექვსი აფსიდი ყვავილის ფურცლებივით იშლებოდა.
