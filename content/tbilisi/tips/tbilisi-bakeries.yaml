category: food
title:
  en: Breakfast from a basement
  ru: Завтрак из подвала
  ka: საუზმე თონიდან
body:
  en: |-
    Many Tbilisi cafés do not open until ten or later, but bakers start at dawn. Follow the smell to a basement window, where long, pointed shoti loaves are slapped onto the wall of a round clay oven, the tone. A hot loaf costs only coins. Neighbouring hatches sell lobiani, filled with beans, and flaky penovani khachapuri, either of which will carry you through a morning's walk.
  ru: |-
    Многие тбилисские кафе открываются не раньше десяти, зато пекари работают с рассвета. Идите на запах к подвальному окошку, где длинные шоти лепят на стенку круглой печи тонэ. Горячий хлеб стоит мелочь. Рядом обычно продают лобиани с фасолью и слоёный хачапури пеновани: любого хватит на всю утреннюю прогулку.
  ka: |-
    თბილისში ბევრი კაფე ათ საათამდე არ იღება, მეპურეები კი გამთენიიდან მუშაობენ. სურნელს მიჰყევით სარდაფის სარკმლამდე, სადაც თონეში შოთებს აკრავენ. ცხელი პური იაფი ღირს. იქვე, როგორც წესი, ლობიანი და ფენოვანი ხაჭაპურიც იყიდება; ერთიც კი მთელი დილის სასეირნოდ გეყოფათ.
