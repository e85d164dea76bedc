name:
  en: Ujarma Fortress
  ru: Крепость Уджарма
  ka: უჯარმის ციხე
sightType: fortress
lat: 41.81132
lng: 45.15417
osmId: way/824807978
radiusM: 200
illustration: fortress-2
description:
  en: |-
    These walls climbing from the Iori river belonged to one of the chief cities of early Georgia. King Vakhtang Gorgasali made it his residence in the fifth century, and the big, evenly cut blocks in the square towers are attributed to his masons. The chronicle says that he was carried here to die, after a Persian arrow found a gap in his armour. An Arab army wrecked the city in the tenth century, and only the citadel was rebuilt.
  ru: |-
    Стены, поднимающиеся от реки Иори, окружали один из главных городов древней Грузии. В пятом веке здесь жил Вахтанг Горгасали, и крупные ровные блоки квадратных башен приписывают его мастерам. По летописи, сюда его привезли умирать, когда персидская стрела нашла щель в доспехах. В десятом веке город разорили арабы, и восстановили потом только цитадель.
  ka: |-
    ივრიდან აღმავალი ეს კედლები ძველი საქართველოს ერთ-ერთ მთავარ ქალაქს ერტყა. მეხუთე საუკუნეში აქ ვახტანგ გორგასლის რეზიდენცია იყო და ოთხკუთხა კოშკების დიდ, თლილ ქვებს მის ოსტატებს მიაწერენ. მატიანით, სპარსული ისრით სასიკვდილოდ დაჭრილი მეფე აქ მოიყვანეს. მეათე საუკუნეში ქალაქი არაბებმა დაანგრიეს და შემდეგ მხოლოდ ციტადელი აღადგინეს.
