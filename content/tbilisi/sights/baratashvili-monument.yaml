name:
  en: Baratashvili Monument
  ru: Памятник Бараташвили
  ka: ნიკოლოზ ბარათაშვილის ძეგლი
sightType: monument
lat: 41.69733
lng: 44.80988
osmId: node/2728600418
radiusM: 60
illustration: monument-1
description:
  en: |-
    Georgia's great Romantic poet was a penniless young nobleman with a limp and a dull desk job, hopelessly in love with a woman who married a prince. Nikoloz Baratashvili died of malaria in Ganja in 1845, still in his twenties, without seeing a line in print. He left only about forty poems. One, Merani, about a horse galloping beyond the limits of fate, is known by heart across the country. When his remains were brought home in 1893, vast crowds came to meet them.
  ru: |-
    Великий грузинский романтик был бедным хромым чиновником, безнадёжно влюблённым в девушку, которая вышла за владетельного князя. Николоз Бараташвили умер от малярии в Гяндже в 1845 году, не дожив до тридцати и не увидев в печати ни строки. Осталось около сорока стихотворений, среди них «Мерани» и «Цвет небесный, синий цвет», известный в переводе Пастернака. В 1893 году его прах встречал весь город.
  ka: |-
    დიდი ქართველი რომანტიკოსი ღარიბი, კოჭლი მოხელე იყო, უიმედოდ შეყვარებული ქალზე, რომელიც სამეგრელოს მთავარს გაჰყვა. ნიკოლოზ ბარათაშვილი 1845 წელს განჯაში მალარიით გარდაიცვალა; ოცდაათი წლისაც არ იყო და არც ერთი სტრიქონი დაბეჭდილი არ უნახავს. დარჩა ორმოციოდე ლექსი, მათ შორის „მერანი“, რომელიც ყველამ ზეპირად იცის. 1893 წელს მის ნეშტს მთელი ქალაქი დახვდა.
