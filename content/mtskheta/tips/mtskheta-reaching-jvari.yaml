category: transport
title:
  en: Getting up to Jvari
  ru: Как подняться к Джвари
  ka: როგორ ავიდეთ ჯვარზე
body:
  en: |-
    Jvari looks close, but a river and a motorway lie in between, and the road makes a long loop. Take a taxi from the centre and agree on a return fare that includes waiting time. The same driver can take you to Shio-Mgvime. Never try to cross the motorway on foot.
  ru: |-
    Джвари кажется близким, но между вами река и автомагистраль, а дорога делает большую петлю. Возьмите такси в центре и договоритесь о цене туда и обратно с ожиданием. Тот же водитель отвезёт в Шио-Мгвиме. Не перебегайте магистраль.
  ka: |-
    ჯვარი ახლოს ჩანს, მაგრამ შუაში მდინარე და ავტომაგისტრალია, გზა კი დიდ წრეს არტყამს. ტაქსი ცენტრში დაიქირავეთ და ორივე გზის ფასზე ლოდინის ჩათვლით შეთანხმდით. იგივე მძღოლი შიომღვიმეშიც წაგიყვანთ. მაგისტრალზე ფეხით ნუ გადახვალთ.
