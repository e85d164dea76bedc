category: bar
name:
  en: Prague
  ru: Прага
  ka: პრაღა
description:
  en: |-
    A restaurant named after the Czech capital, a short walk from the history museum. Try it when you would rather have beer than wine.
  ru: |-
    Ресторан, названный в честь чешской столицы, в двух шагах от исторического музея. Загляните, если хочется пива, а не вина.
  ka: |-
    ჩეხეთის დედაქალაქის სახელობის რესტორანი ისტორიულ მუზეუმთან ახლოს. შეიარეთ, თუ ღვინოს ლუდი გირჩევნიათ.
lat: 42.26884
lng: 42.70371
osmId: node/4331058706
