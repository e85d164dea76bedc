name:
  en: Nutsubidze Skybridge
  ru: Небесный мост Нуцубидзе
  ka: ნუცუბიძის საჰაერო ხიდი
aliases:
  - Saburtalo Skybridge
  - Shatili housing complex
sightType: architecture
lat: 41.72614
lng: 44.71906
osmId: node/6213121286
radiusM: 90
illustration: architecture-2
description:
  en: |-
    Three concrete tower blocks climb the hillside, joined high in the air by a steel footbridge. It is no stunt. The architects of the 1970s had to link the street below with the housing estate on the plateau above, so they made the first tower's lift a form of public transport. Residents ride up, then walk across the sky with their shopping. The complex is nicknamed Shatili, after a mountain village of interconnected towers. Note the horseshoe arches, a nod to old Tbilisi's balconies.
  ru: |-
    Три бетонные башни взбираются по склону, соединённые высоко в воздухе стальным мостом. Это не трюк: архитекторам семидесятых нужно было связать улицу внизу с кварталом на плато, и лифт первой башни стал общественным транспортом. Жильцы поднимаются и идут с покупками по небу. Комплекс прозвали Шатили, в честь горного села из сросшихся башен. Подковы арок на фасадах — привет старым тбилисским балконам.
  ka: |-
    ფერდობს ბეტონის სამი კორპუსი მიუყვება, რომლებსაც მაღლა, ჰაერში, ლითონის ხიდი აერთებს. ეს ახირება არ არის: სამოცდაათიანი წლების არქიტექტორებს ქვედა ქუჩა პლატოსთან უნდა დაეკავშირებინათ და პირველი კორპუსის ლიფტი საზოგადოებრივ ტრანსპორტად აქციეს. მცხოვრებლები ადიან და პარკებით ხელში ცაში მიაბიჯებენ. კომპლექსს შატილი შეარქვეს, ერთმანეთზე გადაბმული კოშკების გამო. ნალისებრი თაღები ძველ თბილისურ აივნებს ეხმიანება.
visitorInfo:
  en: People live here, so be discreet. You may need coins for the lift.
  ru: Это жилые дома, ведите себя тихо. Для лифта могут понадобиться монеты.
  ka: აქ ხალხი ცხოვრობს, ნუ იხმაურებთ. ლიფტისთვის შეიძლება ხურდა დაგჭირდეთ.
