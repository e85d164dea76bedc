name:
  en: St Nicholas Church
  ru: Церковь Святого Николая
  ka: წმინდა ნიკოლოზის ეკლესია
aliases:
  - Greek Church
  - Греческая церковь
sightType: church
lat: 41.65023
lng: 41.64134
osmId: way/1197185256
illustration: church-1
description:
  en: |-
    Find the south door, and the stone slab set beside it. It shows Saint Nicholas, protector of sailors, with an inscription in Greek recording when the work began and ended: 1865 and 1871. Those dates are the remarkable thing. Batumi was still an Ottoman town, and this Christian church went up with the permission of a Muslim state.

    Its builders were Greeks of the Black Sea coast, traders and seamen whose ancestors had lived along these shores since antiquity. The story handed down in the city is that the sultan agreed on one condition: no bell was ever to be rung. If so, the silence was short, for the Russian army marched in seven years after the church was finished.

    The red and white stripes look Byzantine, but they date only from a reconstruction in 2009. For something older, walk round the walls and look for marble gravestones lettered in Greek and Russian. Most of Batumi's Greeks left for Greece after the Soviet Union fell. Their church, closed in the 1930s and reopened after the war, is one of the oldest buildings in the city.
  ru: |-
    Найдите южную дверь и каменную плиту рядом с ней. На плите изображён святой Николай, покровитель моряков, а греческая надпись сообщает годы начала и конца стройки: 1865 и 1871. Эти даты и удивительны. Батум был ещё османским, и христианский храм вырос с разрешения мусульманского государства.

    Строили его черноморские греки, торговцы и мореходы. В городе рассказывают, что султан поставил одно условие: никогда не звонить в колокола. Если так, тишина длилась недолго: через семь лет сюда вошла русская армия.

    Красно-белые полосы выглядят византийскими, но появились лишь при реконструкции 2009 года. Старину ищите на стенах: в них вделаны мраморные надгробия с греческими и русскими надписями. После распада Союза большинство батумских греков уехало. Их церковь, закрытая в тридцатые и вновь открытая после войны, остаётся одним из старейших зданий города.
  ka: |-
    მოძებნეთ სამხრეთის კარი და მის გვერდით ჩასმული ქვის ფილა. მასზე მეზღვაურთა მფარველი წმინდა ნიკოლოზია გამოსახული, ბერძნული წარწერა კი მშენებლობის დაწყებისა და დასრულების წლებს გვამცნობს: 1865 და 1871. გასაკვირიც ეს თარიღებია. ბათუმი ჯერ კიდევ ოსმალეთს ეკუთვნოდა და ქრისტიანული ტაძარი მუსლიმური სახელმწიფოს ნებართვით აშენდა.

    ის შავიზღვისპირელმა ბერძენმა ვაჭრებმა და მეზღვაურებმა ააგეს. გადმოცემით, სულთანს ერთი პირობა დაუყენებია: ზარი არასოდეს დაერეკათ. თუ ასე იყო, სიჩუმე დიდხანს არ გაგრძელებულა, რადგან შვიდ წელიწადში ქალაქში რუსეთის ჯარი შემოვიდა.

    წითელ-თეთრი ზოლები ბიზანტიურს ჰგავს, თუმცა მხოლოდ 2009 წლის რეკონსტრუქციისას გაჩნდა. სიძველე კედლებზე ეძებეთ: მათში მარმარილოს საფლავის ქვებია ჩატანებული, ბერძნული და რუსული წარწერებით. საბჭოთა კავშირის დაშლის შემდეგ ბათუმელი ბერძნების უმეტესობა წავიდა. მათი ეკლესია კი, ოცდაათიან წლებში დახურული და ომის შემდეგ გახსნილი, ქალაქის ერთ-ერთი უძველესი შენობაა.
