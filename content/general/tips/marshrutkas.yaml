category: transport
title:
  en: Riding a marshrutka
  ru: Как ездить на маршрутке
  ka: მარშრუტკით მგზავრობა
body:
  en: |-
    Minibuses, called marshrutkas, reach almost every town. Some keep a timetable and others leave when full; on rural routes the last one may go in mid-afternoon. Signs are often in Georgian only, so say your destination aloud and someone will point. Pay in cash, at the ticket window if there is one, otherwise to the driver. Luggage space is tight. To get off, call out “gaacheret”, which means “please stop”.
  ru: |-
    Маршрутки ходят почти в каждый город. Одни следуют расписанию, другие отправляются по заполнении; в сёла последняя может уйти уже днём. Таблички часто только на грузинском, так что назовите место вслух, и вам покажут. Платите наличными в кассе или водителю. Места для багажа мало. Чтобы выйти, скажите «гаачерет» — «остановите».
  ka: |-
    მიკროავტობუსები თითქმის ყველა ქალაქში დადის. ზოგი განრიგით გადის, ზოგი შევსებისთანავე; სოფლისკენ ბოლო რეისი შეიძლება შუადღისასვე იყოს. გადაიხადეთ ნაღდი ფულით სალაროში ან მძღოლთან. ბარგისთვის ადგილი ცოტაა. ჩამოსასვლელად მძღოლს გაჩერება წინასწარ, ხმამაღლა სთხოვეთ.
