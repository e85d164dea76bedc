name:
  en: Palace of Catholicos Melchizedek
  ru: Дворец католикоса Мелхиседека
  ka: მელქისედეკ კათალიკოსის სასახლე
sightType: palace
lat: 41.84187
lng: 44.72053
osmId: relation/17883851
radiusM: 30
illustration: fortress-1
description:
  en: |-
    Churches from eleventh-century Georgia are plentiful; homes are very rare. These ruins in the corner of the cathedral precinct belonged to Melchizedek the First, the head of the Church who had Svetitskhoveli rebuilt and travelled to Constantinople for imperial support. His ceremonial gateway survives in the western wall. The battlements on either side are far younger: Erekle the Second raised them in 1787, when even a cathedral needed gun ports.
  ru: |-
    Храмов одиннадцатого века в Грузии много, а жилые дома большая редкость. Эти руины в углу соборного двора принадлежали католикосу Мелхиседеку Первому, который перестроил Светицховели и ездил за поддержкой в Константинополь. В западной стене уцелели его парадные ворота. Зубчатая ограда гораздо моложе: Ираклий Второй возвёл её в 1787 году, когда бойницы требовались даже собору.
  ka: |-
    მეთერთმეტე საუკუნის ტაძარი საქართველოში ბევრია, საცხოვრებელი კი იშვიათობაა. ეზოს კუთხეში შემორჩენილი ნანგრევები კათალიკოს მელქისედეკ პირველს ეკუთვნოდა, რომელმაც სვეტიცხოველი ხელახლა ააგო და დახმარებისთვის კონსტანტინოპოლშიც იმგზავრა. დასავლეთ კედელში მისი კარიბჭეა შემონახული. ქონგურებიანი გალავანი გაცილებით გვიანდელია: ის ერეკლე მეორემ 1787 წელს ააგო, როცა სათოფურები ტაძარსაც სჭირდებოდა.
