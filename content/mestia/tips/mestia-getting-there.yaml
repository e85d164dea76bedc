category: arrival
title:
  en: The road to Mestia
  ru: Дорога в Местию
  ka: გზა მესტიამდე
body:
  en: |-
    Most people take a train or bus to Zugdidi, then a minibus for three to four winding hours up the Enguri gorge. The direct ride from Tbilisi takes all day. Small planes also fly in, but seats sell out and cloud often cancels them. Leave a spare day before any flight home.
  ru: |-
    Обычно едут поездом или автобусом до Зугдиди, а оттуда три-четыре часа маршруткой по серпантину Ингурского ущелья. Прямой рейс из Тбилиси занимает весь день. Летают и небольшие самолёты, но билетов мало, а в облачность рейсы отменяют. Оставьте запасной день перед вылетом домой.
  ka: |-
    უმეტესობა ზუგდიდამდე მატარებლით ან ავტობუსით მიდის, იქიდან კი სამი-ოთხი საათი მიკროავტობუსით ენგურის ხეობას მიუყვება. თბილისიდან პირდაპირ გზას მთელი დღე სჭირდება. პატარა თვითმფრინავიც დაფრინავს, მაგრამ ბილეთები მალე იყიდება და ღრუბლიანობისას რეისი უქმდება. ერთი სათადარიგო დღე დაიტოვეთ.
