name:
  en: Catholic Cathedral of the Assumption
  ru: Католический собор Успения
  ka: ღვთისმშობლის ზეცად აღყვანების კათოლიკური ტაძარი
sightType: church
lat: 41.69279
lng: 44.80357
osmId: way/817688095
illustration: church-5
description:
  en: |-
    Catholic missionaries reached Tbilisi in the thirteenth century, and later friars earned their welcome at court by working as doctors. Their successors built this church at the start of the nineteenth century; its Gothic touches still come as a surprise among the balconies. The Soviet authorities confiscated it and put it to other uses. It was handed back and restored in time for the visit of Pope John Paul the Second in 1999, and Mass is now said in several languages.
  ru: |-
    Католические миссионеры пришли в Тбилиси в тринадцатом веке, а позже монахи заслужили расположение двора как врачи. Их преемники построили этот храм в начале девятнадцатого века, и его готические черты до сих пор неожиданны среди балконов. Советская власть отобрала здание у прихода. Собор вернули и восстановили к визиту Иоанна Павла Второго в 1999 году; мессы служат на нескольких языках.
  ka: |-
    კათოლიკე მისიონერები თბილისში მეცამეტე საუკუნეში ჩამოვიდნენ, მოგვიანებით კი პატრებმა სამეფო კარის კეთილგანწყობა ექიმობით დაიმსახურეს. მათმა მემკვიდრეებმა ეს ტაძარი მეცხრამეტე საუკუნის დასაწყისში ააგეს და მისი გოთური ნიშნები აივნებს შორის დღესაც მოულოდნელია. საბჭოთა ხელისუფლებამ შენობა მრევლს ჩამოართვა. ტაძარი 1999 წელს, იოანე პავლე მეორის ვიზიტისთვის აღადგინეს; წირვა რამდენიმე ენაზე ტარდება.
