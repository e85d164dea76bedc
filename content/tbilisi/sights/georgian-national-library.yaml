name:
  en: National Library and Book Museum
  ru: Национальная библиотека и Музей книги
  ka: ეროვნული ბიბლიოთეკა და წიგნის მუზეუმი
sightType: museum
lat: 41.69658
lng: 44.80098
osmId: relation/1182326
illustration: museum-1
description:
  en: |-
    With its carved arches and open loggia, this looks like a medieval Georgian palace, but it was built in the 1910s as a bank. Anatoly Kalgin and the artist Henryk Hryniewski borrowed their ornament from old churches, and painted the halls inside from floor to vault. Books have since replaced the money. The Book Museum shows treasures of Georgian printing, among them the first printed edition of Rustaveli's epic, which King Vakhtang the Sixth edited himself in 1712.
  ru: |-
    Резные арки и лоджия напоминают средневековый грузинский дворец, но здание строили в десятые годы двадцатого века для банка. Анатолий Кальгин и художник Генрих Гриневский взяли орнаменты из древних храмов и расписали залы до самых сводов. Деньги сменились книгами. В Музее книги хранится первое печатное издание поэмы Руставели, которое в 1712 году подготовил сам царь Вахтанг Шестой.
  ka: |-
    მოჩუქურთმებული თაღები და ლოჯია შუა საუკუნეების სასახლეს მოგაგონებთ, თუმცა შენობა მეოცე საუკუნის ათიან წლებში სათავადაზნაურო ბანკისთვის აიგო. ანატოლი კალგინმა და მხატვარმა ჰენრიკ ჰრინევსკიმ ორნამენტები ძველი ტაძრებიდან აიღეს და დარბაზები კამარებამდე მოხატეს. ფული წიგნებმა შეცვალა. წიგნის მუზეუმში „ვეფხისტყაოსნის“ პირველი ბეჭდური გამოცემაა, რომელიც 1712 წელს თავად ვახტანგ მეექვსემ მოამზადა.
