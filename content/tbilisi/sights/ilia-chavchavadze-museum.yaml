name:
  en: Ilia Chavchavadze Museum
  ru: Музей Ильи Чавчавадзе
  ka: ილია ჭავჭავაძის მუზეუმი
sightType: museum
lat: 41.70401
lng: 44.80609
osmId: node/921298269
illustration: museum-2
description:
  en: |-
    Say the name Ilia anywhere in Georgia, and no surname is needed. Poet, novelist, banker and campaigner for schools, Prince Chavchavadze did more than anyone to turn a Russian province back into a nation, under the motto fatherland, language, faith. He lived in this house in the 1890s, and edited his newspaper, Iveria, on the premises; on Thursdays the whole literary city came to supper. In 1907 he was shot dead on a country road, in a murder that is still argued over. The Church has made him a saint.
  ru: |-
    В Грузии его зовут просто Илья. Поэт, прозаик, банкир и просветитель, князь Чавчавадзе больше всех сделал для того, чтобы российская губерния снова ощутила себя нацией; его девиз — «Отечество, язык, вера». В этом доме он жил в конце девятнадцатого века и издавал газету «Иверия», а по четвергам принимал литераторов. В 1907 году его застрелили на дороге, и об этом убийстве спорят до сих пор.
  ka: |-
    მას უბრალოდ ილიას ეძახიან. პოეტმა, პროზაიკოსმა, ბანკირმა და განმანათლებელმა ყველაზე მეტი გააკეთა იმისთვის, რომ რუსეთის გუბერნიას თავი ისევ ერად ეგრძნო; მისი დევიზი იყო „მამული, ენა, სარწმუნოება“. ამ სახლში ის მეცხრამეტე საუკუნის ბოლოს ცხოვრობდა, „ივერიას“ გამოსცემდა და ხუთშაბათობით მწერლებს მასპინძლობდა. 1907 წელს წიწამურთან მოკლეს და ამ მკვლელობაზე დღემდე დავობენ.
