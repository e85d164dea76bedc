category: safety
title:
  en: Swimming in the Black Sea
  ru: Купание в Чёрном море
  ka: ბანაობა შავ ზღვაში
body:
  en: |-
    The beaches are pebbles, so water shoes help. The bottom drops away within a few steps, and in a swell the backwash makes it hard to climb out. Swim near a lifeguard and never under a red flag. Stay out for a day or two after heavy rain, when rivers and drains cloud the sea. The water is usually clearer to the south, at Kvariati and Sarpi.
  ru: |-
    Пляжи галечные, пригодятся тапочки для купания. Глубина начинается через несколько шагов, а при волне трудно выбраться на берег. Плавайте рядом со спасателями и никогда при красном флаге. После ливня подождите день-два: реки и стоки мутят море. Южнее, в Квариати и Сарпи, вода обычно чище.
  ka: |-
    პლაჟები კენჭიანია და საცურაო ფეხსაცმელი გამოგადგებათ. სიღრმე რამდენიმე ნაბიჯში იწყება, ღელვისას კი ნაპირზე ამოსვლა ჭირს. იცურეთ მაშველებთან ახლოს და არასოდეს შეხვიდეთ წყალში წითელი დროშის დროს. თავსხმის შემდეგ ერთი-ორი დღე მოიცადეთ. სამხრეთით, კვარიათსა და სარფში, წყალი ჩვეულებრივ უფრო სუფთაა.
