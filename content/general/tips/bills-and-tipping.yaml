category: money
title:
  en: Bills and tipping
  ru: Счёт и чаевые
  ka: ანგარიში და ჩაის ფული
body:
  en: |-
    Many restaurants add a service charge, and some add VAT on top of menu prices; the small print will say. That charge seldom reaches the waiter, so leave a little cash for good service. Guides and day drivers appreciate a tip, while taxi fares are simply rounded up. In Tbilisi and Batumi, decline if a new acquaintance insists on one particular bar: the inflated bill is a known scam.
  ru: |-
    Многие рестораны добавляют плату за обслуживание, а некоторые ещё и НДС; читайте мелкий шрифт в меню. Официанту эти деньги достаются редко, так что за хорошую работу оставьте немного наличных. Гиды и водители тоже будут рады. Если новый знакомый настойчиво зовёт в определённый бар, откажитесь: раздутый счёт — известная уловка.
  ka: |-
    ბევრი რესტორანი ანგარიშს მომსახურების საფასურს უმატებს, ზოგი დღგ-საც; მენიუში წვრილი შრიფტი წაიკითხეთ. ეს თანხა მიმტანამდე იშვიათად აღწევს, ამიტომ კარგი მომსახურებისთვის ცოტა ნაღდი ფული დატოვეთ. გიდსა და მძღოლსაც გაუხარდებათ. თუ ახალი ნაცნობი დაჟინებით ერთ კონკრეტულ ბარში გეპატიჟებათ, უარი უთხარით: გაბერილი ანგარიში ცნობილი თაღლითობაა.
