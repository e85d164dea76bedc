name:
  en: Memed Abashidze House Museum
  ru: Дом-музей Мемеда Абашидзе
  ka: მემედ აბაშიძის სახლ-მუზეუმი
sightType: museum
lat: 41.652
lng: 41.6394
osmId: node/1744041858
illustration: museum-2
description:
  en: |-
    When empires collapsed at the end of the First World War, Batumi was claimed by Turkey, occupied by Britain and coveted by Moscow. Memed Abashidze, a Muslim nobleman and writer, argued that Adjarians were Georgians whatever their religion, and led the movement that asked for autonomy within Georgia. He was shot during Stalin's terror in 1937. His papers and family belongings are kept here, in the city whose future he helped to decide.
  ru: |-
    Когда после Первой мировой рушились империи, на Батум претендовала Турция, его занимали англичане, на него зарилась Москва. Мемед Абашидзе, мусульманский дворянин и писатель, доказывал, что аджарцы остаются грузинами при любой вере, и добивался автономии в составе Грузии. В 1937 году его расстреляли. Здесь хранятся его бумаги и семейные вещи.
  ka: |-
    პირველი მსოფლიო ომის ბოლოს ბათუმს ოსმალეთი ითხოვდა, ქალაქში ბრიტანელები იდგნენ, მოსკოვსაც მასზე ეჭირა თვალი. მუსლიმი დიდებული და მწერალი მემედ აბაშიძე ამტკიცებდა, რომ აჭარელი სარწმუნოების მიუხედავად ქართველია, და საქართველოს შემადგენლობაში ავტონომიისთვის იბრძოდა. 1937 წელს ის დახვრიტეს. აქ მისი ხელნაწერები და ოჯახის ნივთები ინახება.
