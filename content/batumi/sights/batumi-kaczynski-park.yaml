name:
  en: Lech and Maria Kaczyński Park
  ru: Парк Леха и Марии Качиньских
  ka: ლეხ და მარია კაჩინსკების პარკი
sightType: park
lat: 41.6269
lng: 41.59792
osmId: way/1104528856
radiusM: 150
illustration: nature-4
description:
  en: |-
    Why does a Georgian seaside park carry the names of a Polish couple? In August 2008, with Russian troops a short drive from Tbilisi, President Lech Kaczyński flew in with the leaders of Ukraine and the Baltic states and spoke to the crowd outside parliament. Georgians have not forgotten it. He and his wife Maria died in the Smolensk air crash two years later. Their park marks the quieter, southern stretch of the promenade.
  ru: |-
    Почему приморский парк назван в честь польской четы? В августе 2008 года, когда российские войска стояли недалеко от Тбилиси, президент Лех Качиньский прилетел с лидерами Украины и стран Балтии и выступил перед людьми у парламента. В Грузии этого не забыли. Через два года он и его жена Мария погибли в авиакатастрофе под Смоленском.
  ka: |-
    რატომ ჰქვია ზღვისპირა პარკს პოლონელი ცოლ-ქმრის სახელი? 2008 წლის აგვისტოში, როცა რუსეთის ჯარი თბილისთან ახლოს იდგა, პრეზიდენტი ლეხ კაჩინსკი უკრაინისა და ბალტიის ქვეყნების ლიდერებთან ერთად ჩამოვიდა და პარლამენტთან შეკრებილ ხალხს მიმართა. საქართველოს ეს არ დავიწყებია. ორი წლის შემდეგ ის და მისი მეუღლე მარია სმოლენსკთან ავიაკატასტროფაში დაიღუპნენ.
