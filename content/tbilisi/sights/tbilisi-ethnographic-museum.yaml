name:
  en: Open Air Museum of Ethnography
  ru: Этнографический музей
  ka: ეთნოგრაფიული მუზეუმი
aliases:
  - Giorgi Chitaia Museum
sightType: museum
lat: 41.70182
lng: 44.74369
osmId: relation/14141290
radiusM: 300
illustration: museum-2
description:
  en: |-
    You can cross Georgia in an afternoon on this hillside. The ethnographer Giorgi Chitaia founded the museum in 1966, and some seventy buildings were taken apart in their villages and reassembled here. Compare the airy wooden houses of the rainy west with the eastern darbazi, half sunk in the earth, whose roof of stacked beams rises to a single smoke hole. Attendants will show you the cradles, looms and wine jars. High on the slope, fittingly, stands a tower from Svaneti.
  ru: |-
    На этом склоне можно обойти всю Грузию за полдня. Этнограф Георгий Читая основал музей в 1966 году; около семидесяти построек разобрали в сёлах и собрали здесь заново. Сравните лёгкие деревянные дома дождливого запада с восточным дарбази, вросшим в землю, где ступенчатый свод из брёвен сходится к дымовому отверстию. Смотрители покажут колыбели и ткацкие станки. Наверху, как и положено, стоит сванская башня.
  ka: |-
    ამ ფერდობზე მთელ საქართველოს ნახევარ დღეში შემოივლით. მუზეუმი 1966 წელს გიორგი ჩიტაიამ დააარსა; სამოცდაათამდე ნაგებობა სოფლებში დაშალეს და აქ ხელახლა ააწყვეს. შეადარეთ წვიმიანი დასავლეთის მსუბუქი ოდა მიწაში ჩამჯდარ ქართლურ დარბაზს, რომლის გვირგვინიც ერდოთი მთავრდება. თანამშრომლები აკვნებს, საქსოვ დაზგებსა და ქვევრებს გაჩვენებენ. მაღლა, როგორც შეჰფერის, სვანური კოშკი დგას.
