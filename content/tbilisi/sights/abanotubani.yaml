name:
  en: Abanotubani Sulphur Baths
  ru: Серные бани Абанотубани
  ka: აბანოთუბანი
aliases:
  - Sulfur Baths
  - Bath District
  - Серные бани
  - გოგირდის აბანოები
sightType: bath
lat: 41.68795
lng: 44.81105
osmId: relation/2073134
radiusM: 55
illustration: abanotubani
photos:
  - file: abanotubani-1.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Tbilisi,_%C5%81a%C5%BAnie_siarkowe_w_Abanotubani_(12).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Tbilisi,_%C5%81a%C5%BAnie_siarkowe_w_Abanotubani_(12).jpg?width=1600
  - file: abanotubani-2.jpg
    author: Wowan1978
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Roofs_of_the_sulfur_baths_in_Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Roofs_of_the_sulfur_baths_in_Tbilisi.jpg?width=1600
  - file: abanotubani-3.jpg
    author: Jesper Ahlin Marceta
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Jahlinmarceta_tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Jahlinmarceta_tbilisi.jpg?width=1600
  - file: abanotubani-4.jpg
    author: Marcin Konsek
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Tbilisi,_Widoki_z_Twierdzy_Narikala_(19).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/2014_Tbilisi,_Widoki_z_Twierdzy_Narikala_(19).jpg?width=1600
description:
  en: |-
    That faint smell of boiled eggs is the reason Tbilisi exists. Legend says that King Vakhtang was hunting here when his falcon seized a pheasant, and both birds dropped into a hot spring. In one version they were cooked; in a kinder one, the pheasant was healed. Either way, the king ordered a city, and its name comes from tbili, the Georgian word for warm.

    The brick domes around you are roofs. The baths lie below ground, where the spring water can flow in by itself at about forty degrees, and the little lanterns on top let daylight in and steam out. People once spent whole days down there, eating, singing and closing deals. Mothers came to inspect possible brides for their sons.

    The building covered in blue tiles, so often mistaken for a mosque, is another bathhouse. It displays the verdict of Alexander Pushkin, who was scrubbed and pummelled in this quarter in 1829, and wrote that neither in Russia nor in Turkey had he met anything more luxurious. Ask for a mekise, the attendant with the coarse mitten, and you can judge for yourself.
  ru: |-
    Лёгкому запаху варёных яиц Тбилиси обязан своим рождением. По легенде, царь Вахтанг охотился здесь, его сокол схватил фазана, и обе птицы упали в горячий источник. В одной версии они сварились, в другой, подобрее, фазан исцелился. Так или иначе, царь велел строить город, а имя ему дало слово «тбили» — «тёплый».

    Кирпичные купола вокруг — это крыши. Сами бани под землёй, куда вода температурой около сорока градусов идёт самотёком, а фонарики наверху впускают свет и выпускают пар. Когда-то там проводили целые дни: ели, пели, заключали сделки. Матери присматривали сыновьям невест.

    Здание в голубых изразцах, которое принимают за мечеть, — тоже баня. На нём слова Пушкина, побывавшего здесь в 1829 году: «Отроду не встречал я ни в России, ни в Турции ничего роскошнее тифлисских бань». Позовите мекисе, банщика с жёсткой рукавицей, и проверьте сами.
  ka: |-
    გოგირდის ამ მსუბუქ სუნს თბილისი თავის დაბადებას უმადლის. ლეგენდის თანახმად, ვახტანგ მეფე აქ ნადირობდა, როცა მისმა შევარდენმა ხოხობი დაიჭირა და ორივე ცხელ წყაროში ჩავარდა. ერთი ვერსიით ფრინველები ჩაიხარშნენ, მეორით — ხოხობი განიკურნა. ასეა თუ ისე, მეფემ ქალაქის აშენება ბრძანა და სახელიც თბილი წყლების გამო დაარქვა.

    აგურის გუმბათები, რომლებსაც ხედავთ, სახურავებია. აბანოები მიწის ქვეშაა, სადაც დაახლოებით ორმოცგრადუსიანი წყალი თვითდინებით ჩადის; სარკმლებიდან სინათლე შედის და ორთქლი ამოდის. ოდესღაც იქ მთელ დღეს ატარებდნენ: ქეიფობდნენ, მღეროდნენ, საქმეს აგვარებდნენ, დედები კი სარძლოებს ათვალიერებდნენ.

    ცისფერი ფილებით მოპირკეთებული შენობა, რომელიც ხშირად მეჩეთი ჰგონიათ, ჭრელი აბანოა. მასზე პუშკინის სიტყვებია: პოეტი აქ 1829 წელს ბანაობდა და დაწერა, თბილისის აბანოებზე დიდებული არც რუსეთში მინახავს რამე და არც თურქეთშიო. მექისეს დაუძახეთ და თავად განსაჯეთ.
visitorInfo:
  en: Private rooms are hired by the hour; book ahead for evenings. Bring a towel and sandals, or pay for them there.
  ru: Отдельные номера сдаются по часам, на вечер лучше бронировать. Полотенце и тапочки возьмите с собой или оплатите на месте.
  ka: ნომრები საათობრივად ქირავდება; საღამოსთვის წინასწარ დაჯავშნეთ. პირსახოცი და ჩუსტები წამოიღეთ ან ადგილზე შეიძინეთ.
