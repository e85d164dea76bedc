name:
  en: Samtavro Necropolis
  ru: Самтаврский могильник
  ka: სამთავროს სამაროვანი
sightType: archaeology
lat: 41.8514
lng: 44.71913
osmId: way/267936923
radiusM: 150
illustration: archaeology-1
description:
  en: |-
    It looks like an ordinary stretch of grass, but this is one of the largest ancient cemeteries in the Caucasus. People buried their dead here from the Bronze Age into the early Middle Ages, for some three thousand years, one generation above another. Digging began in the 1870s, and archaeologists have since opened thousands of graves.

    Under the protective roofing you can see how customs changed. There were simple pits, burials in clay jars, boxes made of roof tiles and chests of heavy stone slabs. The dead took with them bronze weapons, signet rings and little glass bottles of scent from the Roman world. Some of the skulls are strikingly long, shaped by binding in infancy, a fashion shared with the peoples of the northern steppe.

    Gravestones found here speak in Greek and in Hebrew letters. They show what the legends only hint at: old Mtskheta was a trading city of several languages, with a Jewish community of its own.
  ru: |-
    С виду это обычное поле, но перед вами один из крупнейших древних некрополей Кавказа. Здесь хоронили около трёх тысяч лет, с бронзового века до раннего Средневековья, поколение над поколением. Раскопки начались в семидесятых годах девятнадцатого века, и с тех пор вскрыты тысячи погребений.

    Под навесом видно, как менялись обычаи. Хоронили в простых ямах, в глиняных кувшинах, в ящиках из черепицы и из тяжёлых плит. С умершими клали бронзовое оружие, перстни с печатями, римские флакончики для благовоний. Некоторые черепа сильно вытянуты: голову стягивали в младенчестве, как было принято и у степных народов.

    На найденных здесь надгробиях есть греческие и еврейские письмена. Они подтверждают то, на что намекают легенды: древняя Мцхета была торговым многоязычным городом со своей еврейской общиной.
  ka: |-
    ერთი შეხედვით ჩვეულებრივი მინდორია, სინამდვილეში კი კავკასიის ერთ-ერთი უდიდესი ძველი სამაროვანი. აქ მიცვალებულებს დაახლოებით სამი ათასი წლის განმავლობაში კრძალავდნენ, ბრინჯაოს ხანიდან ადრეულ შუა საუკუნეებამდე, თაობას თაობის თავზე. გათხრები მეცხრამეტე საუკუნის სამოცდაათიან წლებში დაიწყო და მას შემდეგ ათასობით სამარხი გაიხსნა.

    გადახურვის ქვეშ ჩანს, როგორ იცვლებოდა წესი. აქ იყო ორმოსამარხები, ქვევრსამარხები, კრამიტსამარხები და მძიმე ფილებით ნაგები ქვაყუთები. მიცვალებულს ბრინჯაოს იარაღს, საბეჭდავ ბეჭდებსა და რომაულ მინის სანელსაცხებლეებს ატანდნენ. ზოგი თავის ქალა ძალზე წაგრძელებულია: ჩვილს თავს უხვევდნენ, როგორც სტეპის ხალხებში იცოდნენ.

    აქ ნაპოვნ საფლავის ქვებზე ბერძნული და ებრაული წარწერებია. ისინი ადასტურებს იმას, რაზეც ლეგენდები მხოლოდ მიანიშნებს: ძველი მცხეთა მრავალენოვანი სავაჭრო ქალაქი იყო და საკუთარი ებრაული თემიც ჰყავდა.
