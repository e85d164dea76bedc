name:
  en: Nakipari Church
  ru: Церковь в Накипари
  ka: ნაკიფარის ჯგრაგი
sightType: church
lat: 43.01048
lng: 42.81888
osmId: node/1152554780
radiusM: 100
illustration: church-4
description:
  en: |-
    Go round to the east wall first, where arches, traces of paint and carved animals make an unusually rich facade for Svaneti. The interior was painted in 1130 by Tevdore, who signed himself the king's artist; it is the last of his three dated works in these valleys. Saint George is everywhere, toppling idols, suffering on the wheel, and riding to meet Saint Theodore on a horse almost too large for the room.
  ru: |-
    Сначала обойдите храм с востока: арки, следы росписи и резные звери образуют необычно богатый для Сванетии фасад. Интерьер расписал в 1130 году Тевдоре, называвший себя царским художником; это последняя из трёх его датированных работ. Святой Георгий здесь повсюду: низвергает идолов, страдает на колесе и скачет навстречу святому Феодору на коне, которому тесно в этих стенах.
  ka: |-
    ჯერ აღმოსავლეთიდან შემოუარეთ: თაღები, მხატვრობის კვალი და ქვაში ნაკვეთი ცხოველები სვანეთისთვის უჩვეულოდ მდიდარ ფასადს ქმნის. ინტერიერი 1130 წელს მეფის მხატვარმა თევდორემ მოხატა; ეს მისი სამი დათარიღებული ნამუშევრიდან უკანასკნელია. წმინდა გიორგი აქ ყველგანაა: კერპებს ამხობს, ურმის თვალზე ეწამება და წმინდა თევდორესკენ მიაჭენებს ცხენს.
