category: safety
title:
  en: 'Emergencies: call 112'
  ru: 'Экстренная помощь: 112'
  ka: 'გადაუდებელი დახმარება: 112'
body:
  en: |-
    One free number, 112, reaches police, ambulance, fire and mountain rescue, and operators can help in English and Russian. Violent crime against visitors is rare. Traffic is the greater danger, so use underpasses and do not assume cars will stop at crossings. Ear-tagged street dogs are mostly placid, but any bite or scratch needs a doctor the same day because of rabies. Keep clear of demonstrations, where bystanders can be fined or detained.
  ru: |-
    Единый бесплатный номер 112 вызывает полицию, скорую, пожарных и спасателей; операторы помогут на русском и английском. Нападения на туристов редки. Опаснее машины: пользуйтесь подземными переходами и не ждите, что вас пропустят. Уличные собаки с бирками обычно мирные, но после укуса или царапины в тот же день идите к врачу из-за риска бешенства. Держитесь в стороне от демонстраций, где могут оштрафовать или задержать даже прохожего.
  ka: |-
    ერთიანი უფასო ნომრით, 112-ით, პოლიციას, სასწრაფოს, მეხანძრეებსა და მაშველებს გამოიძახებთ. ტურისტებზე თავდასხმა იშვიათია. უფრო საშიში მოძრაობაა: ისარგებლეთ მიწისქვეშა გადასასვლელებით და ნუ გექნებათ იმედი, რომ მანქანა გაგატარებთ. ნიშნიანი ქუჩის ძაღლები ძირითადად მშვიდია, მაგრამ ნაკბენის ან ნაკაწრის შემთხვევაში ცოფის საფრთხის გამო იმავე დღეს მიმართეთ ექიმს. დემონსტრაციებზე შეიძლება გამვლელიც დააჯარიმონ ან დააკავონ.
