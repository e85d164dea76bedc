category: connectivity
title:
  en: SIM cards and signal
  ru: SIM-карты и связь
  ka: სიმ-ბარათი და კავშირი
body:
  en: |-
    The main networks are Magti, Silknet and Cellfie. Take your passport to one of their shops for a prepaid SIM or eSIM; town branches usually have better offers than airport desks. Magti has a good reputation in the mountains, but every network fades in gorges and on trails. Georgia is outside the EU roaming zone, so check your home tariff, and download tours and maps while you have Wi-Fi.
  ru: |-
    Основных операторов три: Magti, Silknet и Cellfie. SIM-карту или eSIM оформят по паспорту; в городских офисах тарифы обычно выгоднее, чем в аэропорту. В горах хвалят Magti, но в ущельях и на тропах пропадает любая сеть. Проверьте цену роуминга у своего оператора и скачайте экскурсии и карты, пока есть Wi-Fi.
  ka: |-
    ქვეყანაში სამი ძირითადი ოპერატორია: მაგთი, სილქნეტი და სელფი. სიმ-ბარათს პასპორტით ან პირადობის მოწმობით შეიძენთ; ქალაქის ოფისებში პირობები, როგორც წესი, აეროპორტზე უკეთესია. მთაში მაგთის აქებენ, თუმცა ხეობებსა და ბილიკებზე ყველა ქსელი იკარგება. ტურები და რუკები წინასწარ, კარგი ინტერნეტით ჩამოტვირთეთ.
