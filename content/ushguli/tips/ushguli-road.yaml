category: arrival
title:
  en: From Mestia to Ushguli
  ru: Из Местии в Ушгули
  ka: მესტიიდან უშგულამდე
body:
  en: |-
    Shared cars and minibuses leave central Mestia in the morning and wait a few hours before returning. The road is about 45 kilometres long, and rockfall or snow can close it, so ask locally on the day. The Zagari Pass toward Lentekhi is a summer route only. Stay a night to see the villages without the crowds.
  ru: |-
    Машины и маршрутки уходят из центра Местии утром и несколько часов ждут обратных пассажиров. Дорога длиной около 45 километров, её закрывают камнепады и снег, поэтому узнавайте обстановку в день поездки. Перевал Загаро в сторону Лентехи открыт только в тёплый сезон. Переночуйте, чтобы увидеть сёла без толпы.
  ka: |-
    მანქანები და მიკროავტობუსები მესტიის ცენტრიდან დილით გადის და უკან რამდენიმე საათში ბრუნდება. გზა დაახლოებით 45 კილომეტრია და ქვათაცვენამ ან თოვლმა შეიძლება ჩაკეტოს, ამიტომ იმავე დღეს იკითხეთ. ზაგაროს უღელტეხილი ლენტეხისკენ მხოლოდ თბილ სეზონზეა ღია. ღამე დარჩით და სოფლებს ხალხმრავლობის გარეშე ნახავთ.
