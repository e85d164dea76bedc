category: transport
title:
  en: Going by train
  ru: Поездки на поезде
  ka: მატარებლით მგზავრობა
body:
  en: |-
    The train is the most comfortable way between Tbilisi and Batumi, and spares you the highway. Seats sell out days ahead in summer, so buy early from Georgian Railway, online or at a station. Tickets carry your name: bring the passport you booked with, as it is checked at the carriage door. Other lines have few departures, and timetables change with the season. Take water and something to eat.
  ru: |-
    Поезд — самый удобный способ добраться из Тбилиси в Батуми. Летом места раскупают за несколько дней, поэтому берите билеты заранее на сайте Грузинской железной дороги или на вокзале. Билеты именные, паспорт проверяют при посадке. На других линиях рейсов мало, а расписание зависит от сезона. Возьмите воду и перекус.
  ka: |-
    თბილისიდან ბათუმამდე ყველაზე კომფორტულად მატარებლით ჩახვალთ. ზაფხულში ადგილები რამდენიმე დღით ადრე ივსება, ამიტომ ბილეთი წინასწარ აიღეთ საქართველოს რკინიგზის საიტზე ან სადგურში. ბილეთი სახელობითია და ჩასხდომისას პირადობის დოკუმენტს ამოწმებენ. სხვა მიმართულებებზე რეისი ცოტაა, განრიგი კი სეზონურად იცვლება. წყალი და საგზალი წაიღეთ.
