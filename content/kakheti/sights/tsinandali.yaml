name:
  en: Tsinandali Estate
  ru: Усадьба Цинандали
  ka: წინანდლის მამული
aliases:
  - Chavchavadze House Museum
  - Дом-музей Чавчавадзе
sightType: palace
lat: 41.8962
lng: 45.5672
radiusM: 350
illustration: tsinandali
photos:
  - file: tsinandali-1.jpg
    author: Sopho Guliashvili
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%E1%83%A1%E1%83%90%E1%83%A5%E1%83%90%E1%83%A0%E1%83%97%E1%83%95%E1%83%94%E1%83%9A%E1%83%9D,_%E1%83%99%E1%83%90%E1%83%AE%E1%83%94%E1%83%97%E1%83%98,_%E1%83%A1%E1%83%9D%E1%83%A4%E1%83%94%E1%83%9A%E1%83%98_%E1%83%AC%E1%83%98%E1%83%9C%E1%83%90%E1%83%9C%E1%83%93%E1%83%90%E1%83%9A%E1%83%98,_%E1%83%90%E1%83%9A%E1%83%94%E1%83%A5%E1%83%A1%E1%83%90%E1%83%9C%E1%83%93%E1%83%A0%E1%83%94_%E1%83%AD%E1%83%90%E1%83%95%E1%83%AD%E1%83%90%E1%83%95%E1%83%90%E1%83%AB%E1%83%98%E1%83%A1%E1%83%94%E1%83%A3%E1%83%9A%E1%83%98_%E1%83%9E%E1%83%90%E1%83%A0%E1%83%99%E1%83%98_1.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E1%83%A1%E1%83%90%E1%83%A5%E1%83%90%E1%83%A0%E1%83%97%E1%83%95%E1%83%94%E1%83%9A%E1%83%9D,_%E1%83%99%E1%83%90%E1%83%AE%E1%83%94%E1%83%97%E1%83%98,_%E1%83%A1%E1%83%9D%E1%83%A4%E1%83%94%E1%83%9A%E1%83%98_%E1%83%AC%E1%83%98%E1%83%9C%E1%83%90%E1%83%9C%E1%83%93%E1%83%90%E1%83%9A%E1%83%98,_%E1%83%90%E1%83%9A%E1%83%94%E1%83%A5%E1%83%A1%E1%83%90%E1%83%9C%E1%83%93%E1%83%A0%E1%83%94_%E1%83%AD%E1%83%90%E1%83%95%E1%83%AD%E1%83%90%E1%83%95%E1%83%90%E1%83%AB%E1%83%98%E1%83%A1%E1%83%94%E1%83%A3%E1%83%9A%E1%83%98_%E1%83%9E%E1%83%90%E1%83%A0%E1%83%99%E1%83%98_1.jpg?width=1600
  - file: tsinandali-2.jpg
    author: Adam Jones
    licence: CC BY-SA 2.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mansion_House_-_Chavchavadze_Family_Estate_-_Tsinandali_-_Near_Telavi_-_Georgia_(17802199634).jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mansion_House_-_Chavchavadze_Family_Estate_-_Tsinandali_-_Near_Telavi_-_Georgia_(17802199634).jpg?width=1600
description:
  en: |-
    Prince Alexander Chavchavadze was a godson of Catherine the Great, a rebel against Russia, a Russian general and a Romantic poet. At Tsinandali he added one more role. He built a modern winery and began bottling Georgian wine in the European way; the cellar's collection goes back to the 1840s. The dry white that bears the estate's name is still among the country's best known.

    Look at the house, with its lacy veranda that is half Europe and half Persia, and at the park of rare trees laid out in the English manner. The prince's daughter Nino married the playwright Griboyedov at fifteen. Within months he was killed by a mob in Tehran, and she never married again.

    In July 1854, horsemen of Imam Shamil crossed the Alazani, burned the house and carried off the family's women and children. They were exchanged the following spring for Shamil's own son and a ransom. The debt ruined the family, and the estate passed to the Tsar.
  ru: |-
    Князь Александр Чавчавадзе был крестником Екатерины Второй, мятежником, русским генералом и поэтом-романтиком. В Цинандали он стал ещё и виноделом: построил современный завод и начал разливать грузинское вино по-европейски. Коллекция погреба восходит к сороковым годам девятнадцатого века, а сухое белое «Цинандали» известно и сегодня.

    Посмотрите на дом с кружевной верандой, наполовину европейский, наполовину персидский, и на английский парк с редкими деревьями. Дочь князя Нино в пятнадцать лет вышла за Грибоедова. Через несколько месяцев его убила толпа в Тегеране, и замуж она больше не вышла.

    В июле 1854 года всадники Шамиля перешли Алазани, сожгли дом и увезли женщин и детей. Весной их обменяли на сына имама и выкуп. Долг разорил семью, и имение отошло царской казне.
  ka: |-
    თავადი ალექსანდრე ჭავჭავაძე ეკატერინე მეორის ნათლული, რუსეთის წინააღმდეგ მეამბოხე, რუსეთის გენერალი და რომანტიკოსი პოეტი იყო. წინანდალში ის მეღვინეც გახდა: თანამედროვე მარანი ააგო და ქართული ღვინის ევროპულად ჩამოსხმა დაიწყო. კოლექცია მეცხრამეტე საუკუნის ორმოციანი წლებიდან იწყება, თეთრი მშრალი „წინანდალი“ კი დღესაც სახელგანთქმულია.

    შეხედეთ სახლს მაქმანისებრი აივნით, ნახევრად ევროპულსა და ნახევრად სპარსულს, და იშვიათი ხეებით გაშენებულ ინგლისურ ბაღს. თავადის ასული ნინო თხუთმეტი წლისა გაჰყვა გრიბოედოვს. რამდენიმე თვეში ქმარი თეირანში ბრბომ მოკლა და ნინო აღარ გათხოვილა.

    1854 წლის ივლისში შამილის მხედრებმა ალაზანი გადმოლახეს, სახლი დაწვეს და ქალები და ბავშვები გაიტაცეს. გაზაფხულზე ისინი იმამის ვაჟსა და გამოსასყიდში გაცვალეს. ვალმა ოჯახი გააკოტრა და მამული საიმპერატორო ხაზინას გადაეცა.
