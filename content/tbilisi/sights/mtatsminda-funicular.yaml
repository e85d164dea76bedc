name:
  en: Mtatsminda Funicular
  ru: Тбилисский фуникулёр
  ka: თბილისის ფუნიკულიორი
sightType: cableway
lat: 41.69531
lng: 44.79187
osmId: node/4784639403
illustration: mtatsminda-funicular
description:
  en: |-
    A Belgian company opened this railway in 1905, hoping to sell building plots in a new town on the mountain top. The town never came, but the ride was a triumph, once people had been persuaded to try it. The story goes that the first passengers, sure that the cable would snap, had to be paid. The track climbs about half a kilometre, pausing midway for the Pantheon. Stand at the downhill end of the car and watch the city unfold.
  ru: |-
    Бельгийская компания открыла эту дорогу в 1905 году, рассчитывая построить на горе новый район. Район не вырос, зато фуникулёр полюбили — когда решились попробовать. Рассказывают, что первым пассажирам приплачивали: все были уверены, что трос лопнет. Длина пути около полукилометра, посередине остановка у Пантеона. Встаньте в нижнем конце вагона и смотрите, как разворачивается город.
  ka: |-
    ბელგიურმა კომპანიამ ეს გზა 1905 წელს გახსნა, რადგან მთაზე ახალი უბნის გაშენებას აპირებდა. უბანი არ აშენდა, ფუნიკულიორი კი ყველას შეუყვარდა — როცა ჩაჯდომა გაბედეს. ამბობენ, პირველ მგზავრებს ფულს აქეთ უხდიდნენ, რადგან ბაგირის გაწყვეტისა ეშინოდათო. ლიანდაგი დაახლოებით ნახევარი კილომეტრია, შუაში პანთეონის გაჩერებით. ვაგონის ქვედა ბოლოში დადექით და უყურეთ, როგორ იშლება ქალაქი.
