category: transport
title:
  en: On foot to Bodbe
  ru: Пешком в Бодбе
  ka: ფეხით ბოდბემდე
body:
  en: |-
    The convent is a little over two kilometres from the centre, with fine views back to the town. The road has bends and long stretches without a pavement, so face the traffic and return before dark. Wear shoes with grip: Sighnaghi's cobbled slopes are slippery after rain.
  ru: |-
    До монастыря чуть больше двух километров, по пути открываются виды на город. Дорога извилистая, тротуар есть не везде: идите навстречу машинам и возвращайтесь засветло. Нужна нескользкая обувь, после дождя брусчатка коварна.
  ka: |-
    მონასტრამდე ცენტრიდან ორ კილომეტრზე ცოტა მეტია, გზიდან ქალაქის ლამაზი ხედები იშლება. გზა მიხვეულ-მოხვეულია და ტროტუარი ყველგან არ არის: იარეთ მანქანების შემხვედრად და დაბნელებამდე დაბრუნდით. წვიმის შემდეგ ქვაფენილზე ფეხი ცურავს.
