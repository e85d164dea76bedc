category: bar
name:
  en: Wine Room
  ru: Wine Room
  ka: Wine Room
description:
  en: |-
    A place for Georgian wine near the drama theatre. Ask whether they have Chkhaveri, the pale pink speciality of Adjara and Guria.
  ru: |-
    Грузинские вина недалеко от драмтеатра. Спросите чхавери, бледно-розовое вино Аджарии и Гурии.
  ka: |-
    ქართული ღვინისთვის აქ შეიარეთ, დრამატულ თეატრთან ახლოს. იკითხეთ ჩხავერი, აჭარისა და გურიის ვარდისფერი ღვინო.
lat: 41.6521
lng: 41.64027
osmId: node/4970836127
