name:
  en: Freedom Square
  ru: Площадь Свободы
  ka: თავისუფლების მოედანი
aliases:
  - Liberty Square
  - Tavisuplebis Moedani
  - Saint George Monument
sightType: square
lat: 41.6934
lng: 44.8015
osmId: way/1018836829
radiusM: 90
illustration: freedom-square
photos:
  - file: freedom-square-1.jpg
    author: anjči
    licence: CC BY 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Freedom_Square,_Tbilisi.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Freedom_Square,_Tbilisi.jpg?width=1600
description:
  en: |-
    You can learn two centuries of Georgian history from the names of this square. Under the tsars it was Erivan Square, after a Russian general's victory over Persia. The first republic called it Freedom. Then it belonged to Beria, then to Lenin, whose statue was pulled down as Soviet rule ended, and now it is Freedom again. The gilded Saint George on the column, spearing his dragon, is by Zurab Tsereteli and arrived in 2006.

    Imagine a summer morning in 1907. A carriage is crossing the square under Cossack escort, carrying cash to the State Bank. Bombs fly from several sides at once. In the smoke a man dressed as a cavalry officer snatches the money and drives away. He is a Bolshevik known as Kamo, and among the planners is a former seminary student who will later call himself Stalin. Much of the haul proved useless: it was in large notes, and the police had the numbers.

    The square also marks a border. On the river side lie the crooked lanes of the old town. On the other begin the straight streets of a nineteenth-century European city.
  ru: |-
    По названиям этой площади можно выучить два века грузинской истории. При царях она была Эриванской, в честь победы генерала Паскевича. Первая республика назвала её площадью Свободы. Потом она носила имя Берии, затем Ленина, чей памятник снесли на исходе советской власти, а теперь это снова площадь Свободы. Золочёный святой Георгий работы Зураба Церетели стоит на колонне с 2006 года.

    Представьте летнее утро 1907 года. Под охраной казаков экипаж везёт деньги в Государственный банк. С нескольких сторон летят бомбы. В дыму человек в офицерском мундире хватает мешки и уносится прочь. Это большевик Камо, а среди организаторов — бывший семинарист, будущий Сталин. Большая часть добычи пропала зря: купюры были крупные, и полиция знала номера.

    А ещё здесь проходит граница. К реке сбегают кривые улочки старого города, с другой стороны начинаются прямые европейские кварталы.
  ka: |-
    ამ მოედნის სახელებით საქართველოს ორი საუკუნის ისტორიას ისწავლით. მეფის რუსეთის დროს მას ერევნის მოედანი ერქვა, გენერალ პასკევიჩის გამარჯვების პატივსაცემად. პირველმა რესპუბლიკამ თავისუფლების სახელი უწოდა. მერე ბერიასი გახდა, შემდეგ ლენინისა, რომლის ძეგლიც საბჭოთა ხანის მიწურულს ჩამოაგდეს, ახლა კი ისევ თავისუფლებისაა. ზურაბ წერეთლის მოოქრული წმინდა გიორგი სვეტზე 2006 წლიდან დგას.

    წარმოიდგინეთ 1907 წლის ზაფხულის დილა. კაზაკების თანხლებით ეტლს სახელმწიფო ბანკში ფული მიაქვს. რამდენიმე მხრიდან ბომბებს ისვრიან. კვამლში ოფიცრის ფორმიანი კაცი ტომრებს იტაცებს და გარბის. ეს ბოლშევიკი კამოა, ორგანიზატორებს შორის კი ყოფილი სემინარიელია, მომავალი სტალინი. ნადავლის დიდი ნაწილი ვერც გამოიყენეს: კუპიურები მსხვილი იყო და პოლიციამ ნომრები იცოდა.

    მოედანი საზღვარიცაა: მტკვრისკენ ძველი ქალაქის დაკლაკნილი შუკები ეშვება, მეორე მხარეს კი სწორი, ევროპული ქუჩები იწყება.
visitorInfo:
  en: The column stands on a traffic island. Listen from the pavement, and cross by the underpasses.
  ru: Колонна стоит посреди проезжей части. Слушайте с тротуара и пользуйтесь подземными переходами.
  ka: სვეტი სავალი ნაწილის შუაში დგას. მოუსმინეთ ტროტუარიდან და ისარგებლეთ მიწისქვეშა გადასასვლელებით.
