name:
  en: Bebris Tsikhe
  ru: Крепость Бебрисцихе
  ka: ბებრის ციხე
aliases:
  - Bebristsikhe
  - Belta Fortress
sightType: fortress
lat: 41.85551
lng: 44.72297
osmId: relation/3779775
radiusM: 90
illustration: fortress-2
photos:
  - file: bebris-tsikhe-1.jpg
    author: Ymblanter
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Bebristsikhe_Fortress.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Bebristsikhe_Fortress.jpg?width=1600
description:
  en: |-
    Notice how the valley tightens here. With the hills on one side and the Aragvi on the other, anyone coming down from the passes of the Caucasus had to travel right beneath this rock. The castle was Mtskheta's northern lock. Its walls of river stone are medieval, with a triangular citadel at the top, but the soil beneath holds traces of much earlier occupation.

    Old sources call it Belta. The present name means the old man's fortress, and a legend explains why. A cruel young lord, it says, tormented the poor and had his own sister locked away for pitying them. Saved from serpents by her prayers, he repented and left to wander as a monk. He came back white-bearded on the day of her funeral, kissed her and died.

    History is hardly gentler. King Demetre the First is said to have died here in 1156, after a son had forced him off the throne and into a monastery. Georgians remember him as a poet: the hymn Thou Art a Vineyard, still sung at weddings, is attributed to him.
  ru: |-
    Посмотрите, как сужается долина. С одной стороны горы, с другой Арагви, и всякий, кто спускался с кавказских перевалов, проходил прямо под этой скалой. Крепость запирала Мцхету с севера. Её булыжные стены и треугольная цитадель средневековые, но в земле под ними есть гораздо более древние слои.

    В старых источниках она зовётся Белта. Нынешнее имя значит «крепость старика». По легенде, жестокий молодой князь мучил бедняков, а добрую сестру заточил за жалость к ним. Спасённый от змей её молитвой, он раскаялся и ушёл странствовать монахом. Вернулся он седым старцем в день её похорон, поцеловал сестру и умер.

    История не мягче легенды. Считается, что здесь в 1156 году умер царь Деметре Первый, которого сын заставил уйти с престола в монастырь. Грузины помнят его как поэта: ему приписывают гимн «Ты лоза истинная», который до сих пор поют на венчаниях.
  ka: |-
    შეხედეთ, როგორ ვიწროვდება ხეობა. ერთ მხარეს მთაა, მეორე მხარეს არაგვი, ამიტომ კავკასიონის უღელტეხილებიდან ჩამოსულ მგზავრს სწორედ ამ კლდის ძირას უნდა გაევლო. ციხე მცხეთას ჩრდილოეთიდან კეტავდა. რიყის ქვის კედლები და სამკუთხა შიდაციხე შუა საუკუნეებისაა, მათ ქვეშ კი გაცილებით ძველი ფენებია.

    ძველ წყაროებში მას ბელტის ციხე ჰქვია. დღევანდელ სახელს ლეგენდა ხსნის: სასტიკი ახალგაზრდა ბატონი ღარიბებს აწამებდა, თავისი გულკეთილი და კი მათი შებრალებისთვის კოშკში გამოკეტა. დის ლოცვამ ის გველებისგან იხსნა, მან მოინანია და ბერად წავიდა. ჭაღარა მოხუცი დის დაკრძალვის დღეს დაბრუნდა, შუბლზე ეამბორა და სული განუტევა.

    არც ისტორიაა უფრო ლმობიერი. მიიჩნევენ, რომ 1156 წელს აქ გარდაიცვალა მეფე დემეტრე პირველი, რომელიც შვილმა ტახტიდან გადააყენა და ბერად აღკვეცა აიძულა. ქართველებს ის პოეტად ახსოვთ: მას მიეწერება საგალობელი „შენ ხარ ვენახი“, რომელიც ჯვრისწერაზე დღესაც ისმის.
visitorInfo:
  en: The path is short but steep, and the slope has slipped in places. Keep away from the edges.
  ru: Тропа короткая, но крутая, склон местами осыпался. Не подходите к краю.
  ka: ბილიკი მოკლე, მაგრამ ციცაბოა, ფერდობი ალაგ-ალაგ ჩამოშლილია. კიდეს ნუ მიუახლოვდებით.
