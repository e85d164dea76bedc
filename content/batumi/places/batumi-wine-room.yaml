category: bar
name:
  en: Wine Room
  ru: Wine Room
  ka: Wine Room
description:
  en: |-
    An intimate spot for tasting Georgian wine near the drama theatre. Ask whether they have Chkhaveri, the pale pink speciality of Adjara and Guria.
  ru: |-
    Камерное место для дегустации недалеко от драмтеатра. Спросите чхавери, бледно-розовое вино Аджарии и Гурии.
  ka: |-
    მყუდრო ადგილი ღვინის დასაგემოვნებლად, დრამატულ თეატრთან ახლოს. იკითხეთ ჩხავერი, აჭარისა და გურიის ვარდისფერი ღვინო.
lat: 41.6521
lng: 41.64027
osmId: node/4970836127
