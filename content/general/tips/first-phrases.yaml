category: phrases
title:
  en: Your first words
  ru: Первые слова
  ka: პირველი სიტყვები
body:
  en: |-
    Hello: gamarjoba (gah-mar-joh-bah).

    Thank you: madloba (mahd-loh-bah).

    Yes: ki (kee), or politely diakh (dee-akh). No: ara (ah-rah).

    Sorry: bodishi (boh-dee-shee).

    Goodbye: nakhvamdis (nakh-vahm-dees).

    Give every syllable about the same weight, and say kh like the end of Scottish “loch”. One surprise: mama means father, and mother is deda.
  ru: |-
    Здравствуйте — гамарджоба.

    Спасибо — мадлоба.

    Да — ки, вежливо — диах. Нет — ара.

    Извините — бодиши.

    До свидания — нахвамдис.

    Ударение слабое, все гласные произносятся отчётливо: «о» не превращается в «а». И не удивляйтесь: «мама» по-грузински значит «отец», а мать — «дэда».
  ka: |-
    უცხოელ თანამგზავრს ჯერ ეს სიტყვები ასწავლეთ.

    მისალმება: გა-მარ-ჯო-ბა.

    მადლიერება: მად-ლო-ბა.

    თანხმობა: კი ან დი-ახ. უარი: ა-რა.

    მობოდიშება: ბო-დი-ში.

    დამშვიდობება: ნახ-ვამ-დის.

    აუხსენით, რომ ყველა მარცვალი თითქმის თანაბრად გამოითქმის და რომ „მამა“ ქართულად დედას არ ნიშნავს.
