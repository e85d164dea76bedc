name:
  en: Georgian Museum of Fine Arts
  ru: Музей изобразительного искусства
  ka: ქართული სახვითი ხელოვნების მუზეუმი
sightType: museum
lat: 41.69721
lng: 44.79955
osmId: node/6162064485
illustration: gallery-2
description:
  en: |-
    Despite the official-sounding name, this is a private museum, opened in 2018 to show the collection of Gia Jokhtaberidze and Manana Shevardnadze, daughter of the former president. It takes up the story where the National Gallery leaves off, with floor after floor of Georgian painting from the Second World War onwards. Many artists get a whole room, so you can watch them edge away from Socialist Realism year by year. The upper windows look straight across at Parliament.
  ru: |-
    Несмотря на официальное название, музей частный: он открылся в 2018 году для коллекции Гии Джохтаберидзе и Мананы Шеварднадзе, дочери бывшего президента. Он продолжает рассказ Национальной галереи: несколько этажей грузинской живописи от послевоенных лет до наших дней. Многим художникам отдан целый зал, и видно, как год за годом они уходили от соцреализма. Прямо напротив стоит парламент.
  ka: |-
    ოფიციალური სახელის მიუხედავად, მუზეუმი კერძოა: ის 2018 წელს გია ჯოხთაბერიძისა და მანანა შევარდნაძის, ყოფილი პრეზიდენტის ასულის, კოლექციისთვის გაიხსნა. აქ ეროვნული გალერეის თხრობა გრძელდება: რამდენიმე სართულზე ქართული მხატვრობაა ომისშემდგომი წლებიდან დღემდე. ბევრ ავტორს მთელი დარბაზი ეთმობა და ჩანს, როგორ შორდებოდნენ ისინი წლიდან წლამდე სოციალისტურ რეალიზმს.
