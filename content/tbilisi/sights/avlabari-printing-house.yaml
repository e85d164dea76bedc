name:
  en: Underground Printing House
  ru: Авлабарская подпольная типография
  ka: ავლაბრის არალეგალური სტამბა
aliases:
  - Stalin's printing press
sightType: museum
lat: 41.69078
lng: 44.83006
osmId: way/1376878173
illustration: museum-2
description:
  en: |-
    An ordinary little house, a well in the yard, and, down the well, a side tunnel leading to a secret cellar. From 1903 until the police found it in 1906, revolutionaries worked a German press down there, printing leaflets in Georgian, Armenian and Russian. Soviet historians gave Stalin a starring part in the operation, probably much larger than he deserved, and rebuilt the place as a shrine. A press still stands below, rusting.
  ru: |-
    Обычный домик, колодец во дворе, а в колодце — боковой лаз в тайный подвал. С 1903 года, пока в 1906-м не нагрянула полиция, революционеры печатали там на немецком станке листовки по-грузински, по-армянски и по-русски. Советские историки отвели главную роль Сталину, вероятно сильно её преувеличив, и воссоздали дом как святыню. Станок и сейчас ржавеет внизу.
  ka: |-
    ჩვეულებრივი პატარა სახლი, ეზოში ჭა, ჭაში კი საიდუმლო სარდაფისკენ მიმავალი გვირაბი. 1903 წლიდან, სანამ 1906 წელს პოლიცია მიაგნებდა, რევოლუციონერები იქ გერმანულ დაზგაზე ქართულ, სომხურ და რუსულ პროკლამაციებს ბეჭდავდნენ. საბჭოთა ისტორიკოსებმა მთავარი როლი სტალინს მიაკუთვნეს, ალბათ დიდი გაზვიადებით, და სახლი მუზეუმად აღადგინეს. დაზგა ახლაც ქვემოთ იჟანგება.
visitorInfo:
  en: Opening is irregular, and the cellar is reached by steep stairs.
  ru: Работает нерегулярно; в подвал ведёт крутая лестница.
  ka: მუზეუმი არარეგულარულად მუშაობს; სარდაფში ციცაბო კიბე ჩადის.
