name:
  en: Galaktion Tabidze Monument
  ru: Памятник Галактиону Табидзе
  ka: გალაკტიონ ტაბიძის ძეგლი
sightType: monument
lat: 42.27093
lng: 42.69832
osmId: node/5896641985
illustration: monument-1
description:
  en: |-
    Ask a Georgian to recite something, and there is a good chance it will be Galaktion. Born in an Imeretian village and schooled at the Kutaisi seminary, he drew a music from the language that translators despair of. Fellow writers hailed him king of poets. He survived the purges, but his wife Olga did not, and he sank into drink and solitude. In 1959 he threw himself from a hospital window in Tbilisi. Vast crowds followed his coffin.
  ru: |-
    Попросите грузина прочесть стихи, и скорее всего услышите Галактиона. Уроженец имеретинского села и ученик кутаисской семинарии, он извлёк из языка музыку, перед которой отступают переводчики. Его называли королём поэтов. Сам он пережил террор, но его жена Ольга погибла. В 1959 году он выбросился из окна тбилисской больницы; за гробом шли огромные толпы.
  ka: |-
    ქართველს ლექსის თქმა რომ სთხოვოთ, დიდი ალბათობით გალაკტიონს წაგიკითხავთ. იმერულ სოფელში დაბადებულმა და ქუთაისის სასულიერო სასწავლებელში აღზრდილმა პოეტმა ენაში ისეთი მუსიკა აღმოაჩინა, მთარგმნელები რომ ვერ იმეორებენ. მას პოეტების მეფეს უწოდებდნენ. რეპრესიებს თავად გადაურჩა, მეუღლე ოლღა კი ვერა. 1959 წელს თბილისში საავადმყოფოს ფანჯრიდან გადახტა; მის კუბოს ზღვა ხალხი მიჰყვებოდა.
