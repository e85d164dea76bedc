name:
  en: Blue Monastery
  ru: Лурджи-монастери
  ka: ლურჯი მონასტერი
aliases:
  - Lurji Monasteri
  - Синий монастырь
sightType: church
lat: 41.70791
lng: 44.78899
osmId: way/188447537
illustration: church-1
description:
  en: |-
    Do not hunt for blue walls: the name remembers a roof of glazed tiles. The church was built in the late twelfth century, in the time of Queen Tamar, when this was open country outside the city. Wars and rebuildings have changed its upper parts, but carved medieval stonework survives lower down. In Soviet years it served as a museum of medicine. Next door, a white Russian church with onion domes makes an instant lesson in how different two Orthodox traditions can look.
  ru: |-
    Не ищите синих стен: название напоминает о крыше из глазурованной черепицы. Храм построили в конце двенадцатого века, при царице Тамар, когда эти места лежали за городом. Войны и перестройки изменили верх, но внизу сохранилась средневековая резьба. В советские годы тут был музей медицины. Рядом стоит русская церковь с луковками — наглядный урок того, как по-разному выглядят две православные традиции.
  ka: |-
    ლურჯ კედლებს ნუ დაუწყებთ ძებნას: სახელი მოჭიქული კრამიტის სახურავს გვახსენებს. ტაძარი მეთორმეტე საუკუნის ბოლოს, თამარის დროს აიგო, როცა აქაურობა ქალაქგარეთ იყო. ომებმა და გადაკეთებებმა ზედა ნაწილი შეცვალა, ქვემოთ კი ძველი ჩუქურთმა შემორჩა. საბჭოთა წლებში აქ მედიცინის მუზეუმი იყო. გვერდით რუსული ეკლესია დგას და კარგად ჩანს, რამდენად განსხვავდება ორი მართლმადიდებლური ტრადიცია.
