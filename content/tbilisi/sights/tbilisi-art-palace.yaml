name:
  en: Art Palace
  ru: Дворец искусств
  ka: ხელოვნების სასახლე
aliases:
  - Museum of Theatre, Music, Cinema and Choreography
  - Oldenburg Palace
sightType: museum
lat: 41.71587
lng: 44.79429
osmId: way/57038408
illustration: palace-1
description:
  en: |-
    This small castle, with its tower and battlements, is the result of a scandal. Duke Constantine of Oldenburg, a relative of the tsar, fell for Agrippina Japaridze, who was inconveniently married to a Dadiani prince. She got a divorce, and he gave her this house, designed by Paul Stern in the 1890s. It now holds Georgia's collections of theatre, film and music. Go in for the painted rooms, the costumes, and the stage designs of the 1920s avant-garde.
  ru: |-
    Этот маленький замок с башней и зубцами вырос из скандала. Принц Константин Ольденбургский, родственник царя, влюбился в Агриппину Джапаридзе, которая, на беду, была замужем за князем Дадиани. Она развелась, а он подарил ей дом, построенный Паулем Штерном в конце девятнадцатого века. Теперь здесь собрания театра, кино и музыки: расписные залы, костюмы и эскизы авангардистов двадцатых годов.
  ka: |-
    კოშკიანი და ქონგურებიანი ეს პატარა ციხე-დარბაზი სკანდალის შედეგია. იმპერატორის ნათესავს, პრინც კონსტანტინე ოლდენბურგელს, აგრაფინა ჯაფარიძე შეუყვარდა, რომელიც დადიანის მეუღლე იყო. ქალი ქმარს გაეყარა, პრინცმა კი პაულ შტერნის დაპროექტებული ეს სახლი აჩუქა. დღეს აქ თეატრის, კინოსა და მუსიკის კოლექციებია: მოხატული დარბაზები, კოსტიუმები და ოციანი წლების ავანგარდისტთა ესკიზები.
