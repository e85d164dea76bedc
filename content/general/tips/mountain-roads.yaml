category: safety
title:
  en: Mountain roads and trails
  ru: Горные дороги и тропы
  ka: მთის გზები და ბილიკები
body:
  en: |-
    Journeys take longer than the map suggests. Plan to arrive in daylight, expect cattle and overtaking on bends, and ask about landslides after heavy rain. Snow can close even main passes for days, while the track to Tusheti opens only from about June to early October and needs an experienced driver. Check that your rental contract allows unpaved roads. On foot, give flocks a wide berth: the sheepdogs are serious about their work.
  ru: |-
    Дорога занимает больше времени, чем кажется по карте. Приезжайте засветло, ждите коров и обгонов на поворотах, после ливней узнавайте об оползнях. Снег может на несколько дней закрыть даже главные перевалы, а в Тушетию проезд есть примерно с июня до начала октября и только с опытным водителем. Проверьте, разрешает ли прокат грунтовки. Отары обходите далеко: овчарки не шутят.
  ka: |-
    გზას იმაზე მეტი დრო სჭირდება, ვიდრე რუკაზე ჩანს. ეცადეთ, დღისით ჩახვიდეთ, გზაზე საქონელს ელოდეთ, ძლიერი წვიმის შემდეგ კი მეწყრის შესახებ იკითხეთ. თოვლმა მთავარი უღელტეხილებიც შეიძლება რამდენიმე დღით ჩაკეტოს; თუშეთის გზა დაახლოებით ივნისიდან ოქტომბრის დასაწყისამდეა ღია და გამოცდილ მძღოლს მოითხოვს. გადაამოწმეთ, შეიძლება თუ არა ნაქირავები მანქანით გრუნტზე სიარული. ფარას შორიდან მოუარეთ: ნაგაზები არ ხუმრობენ.
