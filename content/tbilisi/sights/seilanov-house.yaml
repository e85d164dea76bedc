name:
  en: Seilanov House
  ru: Дом Сейлановых
  ka: სეილანოვების სახლი
sightType: architecture
lat: 41.69058
lng: 44.80156
osmId: way/555200462
radiusM: 30
illustration: architecture-1
description:
  en: |-
    The street front gives little away, but the entrance hall of this house is among the most photographed in Sololaki. The Seilanov brothers, who made their money in tobacco, had their name and the year 1911 set into the floor, and covered the walls and ceiling with gilded ornament and painted allegories of the continents. It was a way of telling every caller that their business spanned the world. People still live upstairs, so look in only if the door is open.
  ru: |-
    Фасад почти ничего не выдаёт, но парадная этого дома — одна из самых фотографируемых в Сололаки. Табачные промышленники братья Сейлановы выложили на полу свою фамилию и 1911 год, а стены и потолок покрыли позолотой и аллегориями частей света. Каждый гость должен был понять, что их дело охватывает весь мир. Наверху живут люди, поэтому заглядывайте, только если дверь открыта.
  ka: |-
    ფასადი თითქმის არაფერს ამხელს, ამ სახლის სადარბაზო კი სოლოლაკში ერთ-ერთი ყველაზე ცნობილია. თამბაქოს მრეწველებმა, ძმებმა სეილანოვებმა, იატაკზე თავიანთი გვარი და 1911 წელი გამოსახეს, კედლები და ჭერი კი მოოქრული ორნამენტითა და კონტინენტების ალეგორიებით დაფარეს. ყველა სტუმარს უნდა გაეგო, რომ მათი საქმე მთელ მსოფლიოს სწვდებოდა. ზემოთ ხალხი ცხოვრობს, ამიტომ მხოლოდ ღია კარში შეიხედეთ.
