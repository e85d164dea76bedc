name:
  en: Giant Plane Tree
  ru: Платан-великан
  ka: თელავის ჭადარი
sightType: nature
lat: 41.91673
lng: 45.47808
osmId: node/2272360683
radiusM: 40
illustration: park-1
description:
  en: |-
    Walk around this trunk, and you will have covered some twelve metres. The oriental plane stands some forty metres tall, and Telavi gives its age as nine hundred years, though nobody has counted the rings. If that is right, it was already a grown tree in Queen Tamar's day. Local custom says to touch the bark and make a wish. Oddly, the town is named after a different tree: tela is Georgian for elm.
  ru: |-
    В обхвате этот ствол достигает почти двенадцати метров. Высота платана около сорока метров, а возраст в Телави называют твёрдо: девятьсот лет, хотя колец никто не считал. Если так, он был взрослым уже при царице Тамаре. Принято коснуться коры и загадать желание. Сам город, впрочем, назван по другому дереву: «тела» значит вяз.
  ka: |-
    ამ ხის ტანის გარშემოწერილობა თითქმის თორმეტი მეტრია. ჭადარი დაახლოებით ორმოცი მეტრის სიმაღლისაა, თელაველები კი ცხრაასი წლისად მიიჩნევენ, თუმცა რგოლები არავის დაუთვლია. თუ ასეა, თამარის დროს უკვე დიდი ხე იქნებოდა. ჩვეულებად აქვთ, ქერქს ხელი შეახონ და სურვილი ჩაიფიქრონ. თავად ქალაქს კი სახელი სხვა ხემ, თელამ მისცა.
