category: event
name:
  en: Motsametoba
  ru: Моцаметоба
  ka: მოწამეთობა
description:
  en: |-
    Pilgrims crowd the clifftop monastery of Motsameta for the feast of the martyred brothers David and Constantine. Come early, and expect to walk the last stretch of road.
  ru: |-
    В день братьев-мучеников Давида и Константина в монастырь Моцамета стекаются паломники. Приезжайте рано: последний участок, вероятно, придётся пройти пешком.
  ka: |-
    წმინდა დავითისა და კონსტანტინეს ხსენების დღეს მოწამეთაში უამრავი მლოცველი მოდის. ადრე მიდით: გზის ბოლო მონაკვეთის გავლა, სავარაუდოდ, ფეხით მოგიწევთ.
lat: 42.28246
lng: 42.75886
osmId: way/217947094
eventStart: 2027-10-15
eventEnd: 2027-10-15
