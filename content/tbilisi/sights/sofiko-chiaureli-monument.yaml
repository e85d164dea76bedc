name:
  en: Sofiko Chiaureli Monument
  ru: Памятник Софико Чиаурели
  ka: სოფიკო ჭიაურელის ძეგლი
sightType: monument
lat: 41.69058
lng: 44.8074
osmId: node/915608217
radiusM: 30
illustration: monument-3
description:
  en: |-
    The daughter of a film director and of the great actress Veriko Anjaparidze, Sofiko Chiaureli could play a tragic heroine one night and a fishwife the next. Sergei Parajanov called her his muse, and in The Colour of Pomegranates gave her several parts, including both the young poet and the woman he loves. She died in 2008. In this little garden near Sioni, her portrait is accompanied by small figures of her characters. See how many different women one face could become.
  ru: |-
    Дочь кинорежиссёра и великой Верико Анджапаридзе, Софико Чиаурели могла сегодня играть трагическую героиню, а завтра базарную торговку. Параджанов называл её своей музой и дал ей в «Цвете граната» несколько ролей, включая юного поэта и его возлюбленную. Она умерла в 2008 году. В скверике у Сиони её портрет окружают фигурки сыгранных героинь: посмотрите, сколькими женщинами могло стать одно лицо.
  ka: |-
    კინორეჟისორ მიხეილ ჭიაურელისა და ვერიკო ანჯაფარიძის ასულს ერთ საღამოს ტრაგიკული გმირის თამაში შეეძლო, მეორე საღამოს — ენაჭარტალა მეზობლისა. ფარაჯანოვი სოფიკოს თავის მუზას უწოდებდა და „ბროწეულის ფერში“ რამდენიმე როლი მისცა, მათ შორის ჭაბუკი პოეტისაც და მისი სატრფოსიც. მსახიობი 2008 წელს გარდაიცვალა. სიონთან, პატარა ბაღში, მის პორტრეტს განსახიერებული გმირების ფიგურები ახლავს.
