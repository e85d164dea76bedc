category: etiquette
title:
  en: Weddings and services
  ru: Венчания и службы
  ka: ჯვრისწერა და წირვა
body:
  en: |-
    At weekends, weddings and baptisms follow one another in Svetitskhoveli. You may stay, but stand to the side, never pass between the priest and the family, and pause your audio guide. Come on a weekday morning to study the frescoes in peace, or on Sunday to hear the chanting.
  ru: |-
    По выходным в Светицховели одно за другим идут венчания и крестины. Можно остаться, но встаньте в стороне, не проходите между священником и семьёй и приостановите аудиогид. Фрески лучше смотреть утром в будни, а пение слушать в воскресенье.
  ka: |-
    შაბათ-კვირას სვეტიცხოველში ჯვრისწერა და ნათლობა ერთმანეთს ენაცვლება. შეგიძლიათ დარჩეთ, ოღონდ განზე დადექით, მღვდელსა და ოჯახს შორის ნუ გაივლით და აუდიოგიდი შეაჩერეთ. ფრესკების სანახავად სამუშაო დღის დილა ჯობს, გალობის მოსასმენად კი კვირა.
