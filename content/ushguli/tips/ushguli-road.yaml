category: arrival
title:
  en: From Mestia to Ushguli
  ru: Из Местии в Ушгули
  ka: მესტიიდან უშგულამდე
body:
  en: |-
    Shared cars and minibuses usually leave central Mestia in the morning and wait a few hours before returning. The road is about 45 kilometres long, and rockfall or snow can close it, so ask locally on the day. The Zagari Pass toward Lentekhi is usually closed by snow outside the warm months. Stay a night to see the villages without the crowds.
  ru: |-
    Машины и маршрутки обычно уходят из центра Местии утром и несколько часов ждут обратных пассажиров. Дорога длиной около 45 километров, её иногда перекрывают камнепады и снег, поэтому узнавайте обстановку в день поездки. Перевал Загаро в сторону Лентехи обычно открыт только в тёплый сезон. Переночуйте, чтобы увидеть сёла без толпы.
  ka: |-
    მანქანები და მიკროავტობუსები მესტიის ცენტრიდან, როგორც წესი, დილით გადის და უკან რამდენიმე საათში ბრუნდება. გზა დაახლოებით 45 კილომეტრია და ქვათაცვენამ ან თოვლმა შეიძლება ჩაკეტოს, ამიტომ იმავე დღეს იკითხეთ. ზაგაროს უღელტეხილი ლენტეხისკენ, ჩვეულებრივ, მხოლოდ თბილ სეზონზეა ღია. ღამე დარჩით და სოფლებს ხალხმრავლობის გარეშე ნახავთ.
