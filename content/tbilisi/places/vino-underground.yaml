category: bar
name:
  en: Vino Underground
  ru: Vino Underground
  ka: ღვინო ანდერგრაუნდი
description:
  en: |-
    The brick cellar where Georgia's natural winemakers first got together to pour their own bottles. Ask for a flight of amber wines from different regions.
  ru: |-
    Кирпичный подвал, который открыли сами создатели грузинских натуральных вин. Попросите сет янтарных вин из разных областей.
  ka: |-
    აგურის სარდაფი, რომელიც ბუნებრივი ღვინის ქართველმა მწარმოებლებმა თავად გახსნეს. სხვადასხვა კუთხის ქარვისფერი ღვინოების დეგუსტაცია ითხოვეთ.
lat: 41.69086
lng: 44.80114
osmId: node/2987575806
hoursText: 11:00–23:00
