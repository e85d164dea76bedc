category: etiquette
title:
  en: Taking a sulphur bath
  ru: Как сходить в серные бани
  ka: გოგირდის აბანოში
body:
  en: |-
    Private rooms are rented by the hour, priced per room, and worth booking for evenings. Public halls are cheaper, separated by sex, and used naked. The scrub, called kisi, costs extra and is usually paid in cash. Bring flip-flops and water, and take off silver, which the sulphur blackens. Soak in short spells, skip the wine beforehand, and ask a doctor first if you are pregnant or have heart trouble.
  ru: |-
    Отдельные номера сдают по часам, на вечер лучше бронировать. Общие залы дешевле и разделены на мужской и женский. Пилинг рукавицей, киси, оплачивают отдельно, обычно наличными. Возьмите шлёпанцы и воду, снимите серебро: оно почернеет. Не сидите в горячей воде долго и не пейте перед баней; при беременности и болезнях сердца посоветуйтесь с врачом.
  ka: |-
    ცალკე ნომრები საათობრივად ქირავდება და საღამოსთვის დაჯავშნა ჯობია. საერთო აბანო უფრო იაფია, ქალებისა და მამაკაცებისთვის ცალ-ცალკე. მექისეს ცალკე უხდიან, ჩვეულებრივ ნაღდით. წაიღეთ ჩუსტები და წყალი, ვერცხლი კი მოიხსენით, თორემ გაშავდება. ცხელ წყალში დიდხანს ნუ გაჩერდებით და ნასვამი ნუ შეხვალთ; ორსულობისას ან გულის დაავადებისას ჯერ ექიმს ჰკითხეთ.
