category: etiquette
title:
  en: The supra and its toasts
  ru: Застолье и тосты
  ka: სუფრა და სადღეგრძელოები
body:
  en: |-
    A Georgian feast, the supra, is led by a toastmaster, the tamada. Listen while he speaks, answer “gaumarjos”, and drink then, not between toasts. Ask his permission before proposing your own. The toast to the dead is solemn, so put down your fork. A drinking horn cannot be set down until empty, but with a glass a sip is enough. If you do not drink, say so at the start and stick to it.
  ru: |-
    Грузинское застолье, супру, ведёт тамада. Выслушайте тост, ответьте «гаумарджос» и только тогда пейте. Прежде чем сказать свой, попросите слова. Тост за ушедших серьёзен: отложите вилку. Рог нельзя положить, пока он не пуст, а из бокала достаточно пригубить. Если не пьёте, скажите об этом сразу и стойте на своём.
  ka: |-
    სუფრას თამადა უძღვება. სადღეგრძელო ბოლომდე მოისმინეთ, უპასუხეთ „გაუმარჯოს“ და მხოლოდ ამის შემდეგ დალიეთ. საკუთარი სადღეგრძელოსთვის სიტყვა თამადას სთხოვეთ. გარდაცვლილთა შესანდობრის დროს ჭამა შეწყვიტეთ. ყანწს დაუცლელად ვერ დადებთ, ჭიქიდან კი მოსმაც საკმარისია. თუ არ სვამთ, თავიდანვე თქვით და სიტყვას ნუ გადახვალთ.
