name:
  en: Batumi Synagogue
  ru: Батумская синагога
  ka: ბათუმის სინაგოგა
sightType: synagogue
lat: 41.64736
lng: 41.63444
osmId: way/323269574
illustration: synagogue-1
description:
  en: |-
    Look along the top of this white facade for the signs of its purpose, then at the arched windows, which would be at home much farther west. The architect, Semyon Vulkovich, is said to have taken the synagogues of Amsterdam and The Hague as his models.

    The congregation came from far away too. Jews had lived in Georgia since antiquity, but the people who prayed here were Ashkenazim, Yiddish speakers from the western provinces of the Russian Empire. They arrived after 1878, when Batumi passed from the sultan to the tsar and suddenly needed clerks, doctors, tailors and shipping agents. To build in stone they had to obtain the consent of Nicholas the Second himself. It came in 1899, and five years later the doors opened.

    The community had barely a generation to enjoy it. Soviet officials closed the synagogue in the 1920s and handed it to sports clubs, so for decades the hall echoed with training sessions. Prayer returned in 1998. Few Jewish families remain in the city, and in summer it is often visitors from Israel who fill the benches.
  ru: |-
    Посмотрите на белый фасад с арочными окнами: такой уместно выглядел бы гораздо западнее. Говорят, архитектор Семён Вулкович взял за образец синагоги Амстердама и Гааги.

    Издалека были и прихожане. Евреи живут в Грузии с древности, но здесь молились ашкеназы, выходцы из западных губерний Российской империи. Они приехали после 1878 года, когда Батум перешёл от султана к царю и городу разом понадобились конторщики, врачи, портные и пароходные агенты. На каменное здание требовалось согласие самого Николая Второго. Его получили в 1899 году, а через пять лет синагога открылась.

    Радоваться довелось одному поколению. В двадцатые годы здание отобрали и передали спортивным обществам, и десятилетиями в зале шли тренировки. Молитва вернулась в 1998 году. Еврейских семей в городе осталось немного, и летом скамьи часто занимают гости из Израиля.
  ka: |-
    შეხედეთ თეთრ ფასადს და თაღოვან სარკმლებს: ასეთი შენობა ბევრად უფრო დასავლეთითაც არავის გააკვირვებდა. ამბობენ, არქიტექტორმა სემიონ ვულკოვიჩმა ნიმუშად ამსტერდამისა და ჰააგის სინაგოგები აიღო.

    მრევლიც შორიდან იყო მოსული. ებრაელები საქართველოში უძველესი დროიდან ცხოვრობენ, აქ კი რუსეთის იმპერიის დასავლეთ გუბერნიებიდან ჩამოსული აშკენაზები ლოცულობდნენ. ისინი 1878 წლის შემდეგ დასახლდნენ, როცა ქალაქს ერთბაშად დასჭირდა მოხელეები, ექიმები, მკერავები და საზღვაო აგენტები. ქვის შენობის ასაგებად თავად ნიკოლოზ მეორის თანხმობა იყო საჭირო. ნებართვა 1899 წელს მიიღეს, ხუთ წელიწადში კი სინაგოგა გაიხსნა.

    სიხარული მხოლოდ ერთ თაობას ერგო. ოციან წლებში შენობა სპორტულ საზოგადოებებს გადასცეს და დარბაზში ათწლეულების განმავლობაში ვარჯიშობდნენ. ლოცვა 1998 წელს განახლდა. ქალაქში ცოტა ებრაული ოჯახიღა დარჩა და ზაფხულში სკამებს ხშირად ისრაელიდან ჩამოსული სტუმრები ავსებენ.
visitorInfo:
  en: Men cover their heads inside. Do not take photographs on the Sabbath.
  ru: Мужчины входят с покрытой головой. В субботу не фотографируйте.
  ka: მამაკაცები თავდაბურულები შედიან. შაბათს ფოტოს ნუ გადაიღებთ.
