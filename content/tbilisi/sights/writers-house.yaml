name:
  en: Writers' House
  ru: Дом писателей
  ka: მწერალთა სახლი
aliases:
  - Sarajishvili Mansion
  - Writers' House of Georgia
sightType: museum
lat: 41.6902
lng: 44.79968
osmId: way/163798516
radiusM: 30
illustration: writers-house
photos:
  - file: writers-house-1.jpg
    author: Tamar kurtanidze
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:%E1%83%9B%E1%83%AC%E1%83%94%E1%83%A0%E1%83%90%E1%83%9A%E1%83%97%E1%83%90_%E1%83%A1%E1%83%90%E1%83%AE%E1%83%9A%E1%83%98.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/%E1%83%9B%E1%83%AC%E1%83%94%E1%83%A0%E1%83%90%E1%83%9A%E1%83%97%E1%83%90_%E1%83%A1%E1%83%90%E1%83%AE%E1%83%9A%E1%83%98.jpg?width=1600
description:
  en: |-
    Brandy built this house. David Sarajishvili took a doctorate in Germany, studied distilling in France, and founded the firm whose bottles still carry his name. He gave much of the profit away, paying for the education of a generation of Georgian artists and scholars. His mansion, designed by the German architect Carl Zaar, was finished in 1905, in time for his silver wedding. Behind the pale facade are panelled rooms, a terrace of Villeroy and Boch tiles, and a shady garden.

    After 1921 it was handed to the writers, and it became the scene of their worst days. In 1937 they were summoned here, meeting after meeting, to denounce one another. The poet Paolo Iashvili, once the most dazzling of the young symbolists, was under pressure to condemn his friends. On the twenty-second of July he brought a hunting gun to the building and shot himself upstairs, while a session went on. His colleagues passed a resolution condemning him. His closest friend, Titsian Tabidze, was executed before the year was out.

    Georgian literature has kept the house, and that memory with it. Few addresses hold so much generosity and so much fear.
  ru: |-
    Этот дом построен на коньяке. Давид Сараджишвили получил докторскую степень в Германии, изучил винокурение во Франции и основал фирму, которая до сих пор носит его имя. Прибыль он щедро раздавал и оплатил учёбу целому поколению грузинских художников и учёных. Особняк по проекту немца Карла Цаара закончили в 1905 году, к серебряной свадьбе хозяина. За светлым фасадом — деревянные панели, терраса с плиткой «Виллерой и Бох» и тенистый сад.

    После 1921 года дом отдали писателям, и здесь прошли их худшие дни. В 1937-м их собирали снова и снова, чтобы они обличали друг друга. От поэта Паоло Яшвили, самого блестящего из символистов, требовали осудить друзей. 22 июля он принёс охотничье ружьё и застрелился наверху, пока шло заседание. Коллеги приняли резолюцию, осуждавшую его самого. Его ближайшего друга Тициана Табидзе расстреляли в том же году.

    Дом по-прежнему принадлежит писателям и хранит эту память. Мало где сошлось столько щедрости и столько страха.
  ka: |-
    ეს სახლი კონიაკმა ააშენა. დავით სარაჯიშვილმა დოქტორის ხარისხი გერმანიაში მიიღო, გამოხდა საფრანგეთში შეისწავლა და დააარსა წარმოება, რომელიც დღემდე მის სახელს ატარებს. მოგებას უხვად გასცემდა და ქართველ ხელოვანთა და მეცნიერთა მთელ თაობას სწავლა დაუფინანსა. გერმანელი კარლ ცაარის დაპროექტებული სახლი 1905 წელს, მასპინძლის ვერცხლის ქორწილისთვის დასრულდა. ნათელი ფასადის მიღმა ხით მოპირკეთებული ოთახები, „ვილეროი და ბოხის“ ფილებიანი ტერასა და ჩრდილიანი ბაღია.

    1921 წლის შემდეგ სახლი მწერლებს გადაეცა და მათი უმძიმესი დღეების მოწმე გახდა. 1937 წელს აქ კრებას კრება მოსდევდა: მწერლებს ერთმანეთის მხილებას აიძულებდნენ. ცისფერყანწელ პაოლო იაშვილს მეგობრების დაგმობას სთხოვდნენ. 22 ივლისს მან სანადირო თოფი მოიტანა და სხდომის დროს ზედა სართულზე თავი მოიკლა. კოლეგებმა მისი დამგმობი რეზოლუცია მიიღეს. უახლოესი მეგობარი, ტიციან ტაბიძე, იმავე წელს დახვრიტეს.

    სახლი დღესაც მწერლებისაა და ამ ხსოვნას ინახავს. იშვიათად შეხვდებით ერთ ჭერქვეშ ამდენ სიკეთესა და ამდენ შიშს.
