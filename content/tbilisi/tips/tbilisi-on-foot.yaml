category: safety
title:
  en: Tbilisi on foot
  ru: Тбилиси пешком
  ka: თბილისი ფეხით
body:
  en: |-
    Wear shoes with grip: the old quarters are steep, and their cobbles turn slick in rain. Cross the big avenues and the embankments only by underpass or at lights. Courtyards and painted stairwells are people's homes, so look in quietly, and stay out of houses held up by steel props. In summer, walk before eleven or after five, and refill your bottle at the small street drinking fountains.
  ru: |-
    Нужна нескользящая обувь: улицы в старых кварталах крутые, а мокрая брусчатка коварна. Проспекты и набережные переходите только под землёй или по светофору. Дворы и расписные парадные — чей-то дом, заглядывайте тихо, а в здания с подпорками не входите. Летом гуляйте до одиннадцати или после пяти и набирайте воду в питьевых фонтанчиках.
  ka: |-
    მოსახერხებელი ფეხსაცმელი ჩაიცვით: ძველი უბნები ციცაბოა, ქვაფენილი კი წვიმაში სრიალებს. გამზირები და სანაპიროები მხოლოდ მიწისქვეშა გადასასვლელით ან შუქნიშანზე გადაკვეთეთ. ეზოები და მოხატული სადარბაზოები ვიღაცის სახლია, ჩუმად შეიხედეთ, საყრდენებით გამაგრებულ შენობებში კი ნუ შეხვალთ. ზაფხულში დილით ან ხუთის შემდეგ ისეირნეთ და ბოთლი სასმელი წყლის შადრევნებთან აავსეთ.
