name:
  en: Red Bridge
  ru: Красный мост
  ka: წითელი ხიდი
sightType: bridge
lat: 42.27139
lng: 42.69911
osmId: way/100741279
illustration: bridge-2
description:
  en: |-
    The name has nothing to do with communism; it is just the paint. This iron bridge was put across the Rioni in the 1860s, when metal spans were still a novelty in the Caucasus and Kutaisi was being remade as the capital of a Russian province. Locals like to connect it with Gustave Eiffel, a tale best enjoyed without asking for documents. From the middle you get a fine view of old houses clinging to the banks.
  ru: |-
    Коммунизм тут ни при чём, дело в краске. Железный мост перебросили через Риони в 1860-е годы, когда металлические пролёты были на Кавказе в новинку, а Кутаиси перестраивали в губернский город. Местные жители любят связывать его с Эйфелем, но документов лучше не спрашивать. С середины хорошо видны старые дома, прилепившиеся к берегам.
  ka: |-
    სახელს კომუნიზმთან არაფერი აკავშირებს, საქმე საღებავშია. რკინის ხიდი რიონზე 1860-იან წლებში გადეს, როცა ლითონის მალები კავკასიაში ჯერ კიდევ სიახლე იყო, ქუთაისი კი გუბერნიის ცენტრად ყალიბდებოდა. ადგილობრივებს უყვართ მისი ეიფელთან დაკავშირება, თუმცა საბუთს ნუ მოსთხოვთ. ხიდის შუიდან ნაპირებზე შეფენილი ძველი სახლები კარგად ჩანს.
