category: transport
title:
  en: Metro and buses
  ru: Метро и автобусы
  ka: მეტრო და ავტობუსები
body:
  en: |-
    Two metro lines meet at Station Square, and trains run from about six in the morning until midnight. Signs and announcements are also in English. Tap a bank card, or buy a travel card at a station desk, which is usually cheaper; ask there about current fares and free changes. For the old town use Liberty Square or Avlabari. Minibuses to Mtskheta, Kazbegi and the west leave from beside Didube station.
  ru: |-
    Две линии метро пересекаются на Вокзальной площади, поезда ходят примерно с шести утра до полуночи. Платите банковской картой или купите в кассе транспортную: с ней обычно дешевле. Там же уточните тарифы и правила пересадок. К старому городу ближе станции «Площадь Свободы» и «Авлабари». Маршрутки в Мцхету, Казбеги и на запад уходят от «Дидубе».
  ka: |-
    მეტროს ორი ხაზი სადგურის მოედანზე იკვეთება, მატარებლები დაახლოებით დილის ექვსიდან შუაღამემდე დადის. გადაიხადეთ საბანკო ან სატრანსპორტო ბარათით; მოქმედი ტარიფი და უფასო გადაჯდომის პირობები სალაროში იკითხეთ. ძველ ქალაქთან „თავისუფლების მოედანი“ და „ავლაბარია“. მცხეთის, ყაზბეგისა და დასავლეთის მიკროავტობუსები დიდუბიდან გადის.
