name:
  en: Dodashvili Square
  ru: Площадь Додашвили
  ka: დოდაშვილის მოედანი
sightType: square
lat: 41.6192
lng: 45.9222
isCoordinateVerified: false
radiusM: 70
illustration: square-1
description:
  en: |-
    The statue honours Solomon Dodashvili, a village priest's son from this district who published a textbook of logic at twenty-two. He taught the poet Baratashvili, joined the plot of 1832 to restore Georgian independence, and died in Russian exile at thirty-one. Nearby, a long memorial wall lists the people of the district who never returned from the Second World War. Notice how often the same surname repeats, line after line.
  ru: |-
    Памятник посвящён Соломону Додашвили, сыну здешнего сельского священника, издавшему учебник логики в двадцать два года. Он учил поэта Бараташвили, участвовал в заговоре 1832 года за независимость Грузии и умер в ссылке в тридцать один год. Рядом длинная стена с именами жителей района, не вернувшихся со Второй мировой. Заметьте, как часто одна фамилия повторяется строка за строкой.
  ka: |-
    ძეგლი სოლომონ დოდაშვილისაა, ქიზიყელი მღვდლის შვილისა, რომელმაც ოცდაორი წლისამ ლოგიკის სახელმძღვანელო გამოსცა. ის ბარათაშვილის მასწავლებელი იყო, 1832 წლის შეთქმულებაში მონაწილეობდა და ოცდათერთმეტი წლისა გადასახლებაში გარდაიცვალა. იქვე, გრძელ კედელზე, მეორე მსოფლიო ომიდან დაუბრუნებელთა სახელებია. დააკვირდით, რა ხშირად მეორდება ერთი და იგივე გვარი.
