name:
  en: Iprari Church of the Archangels
  ru: Церковь Архангелов в Ипрари
  ka: იფრარის მთავარანგელოზთა ეკლესია
sightType: church
lat: 42.93691
lng: 42.92458
osmId: node/1152554224
radiusM: 100
illustration: church-4
description:
  en: |-
    Nothing outside prepares you. In a room less than five metres long, the painter Tevdore fitted towering archangels, mounted warrior saints and scenes from the Gospel, with faces of extraordinary gravity. An inscription dates the work to 1096 and calls him the king's artist, yet it was the local community that hired him. These are his earliest known frescoes, and among the finest of medieval Georgia. Ask in the village for the key.
  ru: |-
    По скромным стенам не догадаешься, что внутри. В храме длиной меньше пяти метров художник Тевдоре уместил огромных архангелов, святых всадников и евангельские сцены с удивительно строгими лицами. Надпись датирует работу 1096 годом и зовёт его царским живописцем, хотя наняла его местная община. Это самые ранние его фрески и одни из лучших в средневековой Грузии. Ключ спросите в селе.
  ka: |-
    გარედან ვერაფერს მიხვდებით. ხუთ მეტრზე მოკლე დარბაზში მხატვარმა თევდორემ ვეება მთავარანგელოზები, წმინდა მხედრები და სახარების სცენები დაატია. წარწერა მოხატულობას 1096 წლით ათარიღებს და ოსტატს მეფის მხატვარს უწოდებს, თუმცა დამკვეთი ადგილობრივი თემი იყო. ეს მისი უადრესი ფრესკებია და ერთ-ერთი საუკეთესო შუა საუკუნეების საქართველოში. გასაღები სოფელში იკითხეთ.
