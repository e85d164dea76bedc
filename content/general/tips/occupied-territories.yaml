category: safety
title:
  en: Abkhazia and South Ossetia
  ru: Абхазия и Южная Осетия
  ka: აფხაზეთი და ცხინვალის რეგიონი
body:
  en: |-
    These two regions are occupied by Russia and outside the Georgian government's control. Entering them from the Russian side is an offence under Georgian law, and evidence of such a visit can cause serious trouble at the border. The dividing lines are not always marked, and people who stray near them have been detained. If you hike nearby, stay on known routes. Many Georgians lost homes there, so raise the subject gently.
  ru: |-
    Эти два региона оккупированы Россией и не контролируются правительством Грузии. Въезд туда с российской стороны нарушает грузинский закон, и следы такой поездки грозят серьёзными проблемами на границе. Разделительные линии обозначены не везде, случайно подошедших задерживают. В походах держитесь известных маршрутов. Многие в Грузии потеряли там дом, поэтому говорите об этом бережно.
  ka: |-
    ეს ორი რეგიონი რუსეთის მიერაა ოკუპირებული და საქართველოს მთავრობა მათ ვერ აკონტროლებს. უცხოელისთვის იქ რუსეთის მხრიდან შესვლა კანონით ისჯება. საოკუპაციო ხაზი ყველგან მონიშნული არ არის და მასთან შემთხვევით მისულ ადამიანებს აკავებენ. ახლომახლო ლაშქრობისას მხოლოდ ნაცნობ მარშრუტებს მიჰყევით. ბევრმა იქ სახლი დაკარგა, ამიტომ ამ თემას ფრთხილად შეეხეთ.
