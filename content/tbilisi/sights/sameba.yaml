name:
  en: Holy Trinity Cathedral (Sameba)
  ru: Собор Святой Троицы (Самеба)
  ka: სამების საკათედრო ტაძარი
aliases:
  - Tsminda Sameba
  - Цминда Самеба
sightType: church
lat: 41.69755
lng: 44.81652
osmId: way/585352693
radiusM: 130
illustration: sameba
photos:
  - file: sameba-1.jpg
    author: Alexxx1979
    licence: CC BY-SA 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Tbilisi_Holy_Trinity_Cathedral_(Sameba)_IMG_8956_1920.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Tbilisi_Holy_Trinity_Cathedral_(Sameba)_IMG_8956_1920.jpg?width=1600
description:
  en: |-
    The golden dome that follows you around Tbilisi belongs to Georgia's largest church, consecrated in 2004 as a declaration that faith had outlasted communism. Archil Mindiashvili took the traditional cross-and-dome plan and stacked it, tier upon tier, to well over eighty metres. Further chapels lie deep underground. The site is a painful one for Armenians, since it covers part of their old Khojivank cemetery, wrecked in Soviet times. Come at dusk, when the floodlights turn the stone to honey.
  ru: |-
    Золотой купол, видный отовсюду, венчает самый большой храм Грузии. Его освятили в 2004 году в знак того, что вера пережила коммунизм. Арчил Миндиашвили поднял традиционный крестово-купольный объём ярусами на восемьдесят с лишним метров; ещё несколько приделов скрыто под землёй. Для армян место болезненное: здесь была часть кладбища Ходживанк, разорённого в советские годы. Приходите в сумерках, когда включают подсветку.
  ka: |-
    ოქროს გუმბათი, რომელიც ყველა მხრიდან ჩანს, საქართველოს უდიდეს ტაძარს ადგას. ის 2004 წელს აკურთხეს, იმის ნიშნად, რომ რწმენამ კომუნიზმს გაუძლო. არჩილ მინდიაშვილმა ტრადიციული ჯვარგუმბათოვანი ფორმა იარუსებად ოთხმოც მეტრზე მაღლა აზიდა; რამდენიმე ეკვდერი მიწის ქვეშაა. სომხებისთვის ეს ადგილი მტკივნეულია: აქ საბჭოთა დროს განადგურებული ხოჯივანქის სასაფლაოს ნაწილი იყო. მოდით შებინდებისას, როცა განათება ინთება.
visitorInfo:
  en: No shorts or bare shoulders; women cover their heads.
  ru: В шортах и с открытыми плечами не пускают; женщинам нужен платок.
  ka: შორტითა და მოშიშვლებული მხრებით შესვლა არ შეიძლება; ქალებს თავსაბურავი სჭირდებათ.
