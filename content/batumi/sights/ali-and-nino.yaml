name:
  en: Ali and Nino
  ru: Али и Нино
  ka: ალი და ნინო
aliases:
  - Man and Woman
  - Statue of Love
  - Статуя любви
sightType: artwork
lat: 41.65558
lng: 41.64307
radiusM: 70
illustration: ali-and-nino
photos:
  - file: ali-and-nino-1.jpg
    author: Vicuna R
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Nino_and_Ali_Statues_in_Batumi,_2016.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Nino_and_Ali_Statues_in_Batumi,_2016.jpg?width=1600
  - file: ali-and-nino-2.jpg
    author: Robot8A
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Batumi_Dec_2019_08_33_46_618000.jpeg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Batumi_Dec_2019_08_33_46_618000.jpeg?width=1600
description:
  en: |-
    Give these two a few minutes. Each figure is a stack of steel slices with air between them, and the slices of one are set at the height of the gaps in the other. When the mechanism is running, they glide together, seem to kiss, merge into a single body, and then come out on the far side, back to back. They never actually touch.

    The Georgian artist Tamara Kvesitadze called the work simply Man and Woman. Batumi, where it was installed in 2010, gave it the names from a novel. Ali and Nino, published in Vienna in 1937, tells of a Muslim boy from Baku and a Georgian Christian princess, who marry across every barrier and are parted when the Red Army invades. The book has a mystery of its own: its author signed himself Kurban Said, and people still argue about who that was.

    Move until the sea is behind the figures, and they turn half transparent, with the horizon running through them. On a shore where Christianity and Islam have met for centuries, the city's favourite monument shows a meeting that has to be made again and again.
  ru: |-
    Подарите этим двоим несколько минут. Каждая фигура собрана из стальных пластин, и пластины одной приходятся точно на просветы другой. Когда механизм работает, они сближаются, будто целуются, сливаются в одно тело и расходятся спиной к спине. При этом они ни разу не соприкасаются.

    Художница Тамара Квеситадзе назвала работу просто «Мужчина и женщина». Имена из романа ей дал Батуми, где её установили в 2010 году. «Али и Нино» вышел в Вене в 1937-м: мусульманин из Баку и грузинская княжна женятся вопреки всему, а разлучает их вторжение Красной армии. У книги своя тайна: автор подписался Курбан Саид, и о том, кто это был, спорят до сих пор.

    Встаньте так, чтобы за фигурами оказалось море, и сквозь них проступит горизонт. На берегу, где веками встречались христианство и ислам, любимым памятником стала встреча, которую приходится повторять снова и снова.
  ka: |-
    ამ წყვილს რამდენიმე წუთი დაუთმეთ. თითოეული ფიგურა ფოლადის ფირფიტებისგანაა აწყობილი და ერთის ფირფიტები ზუსტად მეორის ღრიჭოებს ემთხვევა. როცა მექანიზმი მუშაობს, ისინი ერთმანეთს უახლოვდებიან, თითქოს კოცნიან, ერთ სხეულად იქცევიან და ზურგშექცევით შორდებიან. ამ დროს ერთმანეთს ერთხელაც არ ეხებიან.

    თამარ კვესიტაძემ ნამუშევარს უბრალოდ „ქალი და მამაკაცი“ დაარქვა. რომანის გმირების სახელები მას ბათუმმა შეარქვა, სადაც 2010 წელს დაიდგა. „ალი და ნინო“ 1937 წელს ვენაში გამოიცა: ბაქოელი მუსლიმი და ქართველი თავადის ქალი ყველაფრის მიუხედავად ქორწინდებიან, მათ კი წითელი არმიის შემოჭრა აშორებს. წიგნს თავისი საიდუმლოც აქვს: ავტორი ყურბან საიდის სახელს ამოეფარა და მის ვინაობაზე დღემდე დავობენ.

    ისე დადექით, რომ ფიგურების უკან ზღვა მოექცეს, და მათში ჰორიზონტი გამოჩნდება. ნაპირზე, სადაც ქრისტიანობა და ისლამი საუკუნეებია ხვდება ერთმანეთს, საყვარელ ძეგლად იქცა შეხვედრა, რომელიც ისევ და ისევ უნდა განმეორდეს.
