category: etiquette
title:
  en: A village, not a museum
  ru: Село, а не музей
  ka: სოფელია და არა მუზეუმი
body:
  en: |-
    Towers and yards belong to families, even when they look abandoned. Ask before entering or photographing people, close gates behind you, and keep out of uncut meadows, which are next winter's hay. Some shrines are closed to outsiders. If someone unlocks a church for you, leave a small donation and do not use flash.
  ru: |-
    Башни и дворы принадлежат семьям, даже если выглядят брошенными. Спрашивайте, прежде чем войти или снимать людей, закрывайте калитки и не топчите некошеные луга: это сено на зиму. В некоторые святилища чужих не пускают. Если вам открыли церковь, оставьте пожертвование и не включайте вспышку.
  ka: |-
    კოშკები და ეზოები ოჯახებს ეკუთვნის, თუნდაც მიტოვებული ჩანდეს. შესვლამდე ან ადამიანის გადაღებამდე ნებართვა ითხოვეთ, ჭიშკარი მიხურეთ და გაუთიბავ მდელოს ნუ გადათელავთ: ეს ზამთრის თივაა. ზოგ სალოცავში უცხოს არ უშვებენ. თუ ეკლესიას გაგიღებენ, შესაწირი დატოვეთ და ნათებით ნუ გადაიღებთ.
