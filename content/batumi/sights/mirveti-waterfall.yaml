name:
  en: Mirveti Waterfall
  ru: Водопад Мирвети
  ka: მირვეთის ჩანჩქერი
sightType: nature
lat: 41.5305
lng: 41.7103
osmId: node/5154082707
radiusM: 100
illustration: nature-5
description:
  en: |-
    The walk is half the reason to come. From the village on the bank of the Chorokhi, a path leads past a small arched bridge into a ravine where every trunk wears a sleeve of moss. This is Colchic forest, a damp, evergreen world that sheltered here while the ice ages stripped much of Europe. At the end, the stream drops over a dark rock face and fills the hollow with cold spray.
  ru: |-
    Прогулка к водопаду не хуже его самого. От села на берегу Чорохи тропа ведёт мимо арочного мостика в ущелье, где каждый ствол одет мхом. Это колхидский лес, влажный вечнозелёный мир, переживший здесь ледниковые эпохи. В конце пути ручей срывается с тёмной скалы и наполняет ложбину холодной водяной пылью.
  ka: |-
    აქ მოსვლა მარტო გზისთვისაც ღირს. ჭოროხისპირა სოფლიდან ბილიკი პატარა თაღოვან ხიდს ჩაუვლის და ხევში შედის, სადაც ყოველი ხე ხავსითაა შემოსილი. ეს კოლხური ტყეა, ნოტიო და მარადმწვანე სამყარო, რომელიც გამყინვარებას აქ გადაურჩა. ბოლოს ნაკადული მუქი კლდიდან ეშვება და იქაურობას ცივი შხეფებით ავსებს.
visitorInfo:
  en: The stones are slippery in any weather; wear shoes with grip.
  ru: Камни скользкие в любую погоду; нужна нескользящая обувь.
  ka: ქვები ნებისმიერ ამინდში მოლიპულია; შესაფერისი ფეხსაცმელი ჩაიცვით.
