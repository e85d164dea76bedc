category: money
title:
  en: Bring cash and warm clothes
  ru: Наличные и тёплые вещи
  ka: ნაღდი ფული და თბილი სამოსი
body:
  en: |-
    Draw lari in Mestia, in small notes: do not rely on a cash machine or a card reader here. Fill the tank and buy any medicine there too. Power and mobile signal can fail, so charge your phone and download the tour beforehand. Evenings are cold even in August.
  ru: |-
    Снимите лари в Местии, лучше мелкими купюрами: на банкомат и оплату картой здесь не рассчитывайте. Там же заправьтесь и купите лекарства. Свет и связь пропадают, поэтому зарядите телефон и скачайте экскурсию заранее. Вечера холодные даже в августе.
  ka: |-
    ფული მესტიაში გამოიტანეთ, წვრილი კუპიურებით: აქ ბანკომატისა და ბარათის იმედი ნუ გექნებათ. საწვავი და წამლებიც იქვე იყიდეთ. შუქი და კავშირი ზოგჯერ ითიშება, ამიტომ ტელეფონი დატენეთ და ტური წინასწარ ჩამოტვირთეთ. საღამოები აგვისტოშიც ცივია.
