name:
  en: Astronomical Clock
  ru: Астрономические часы
  ka: ასტრონომიული საათი
sightType: architecture
lat: 41.65117
lng: 41.63751
osmId: node/4248001794
illustration: tower-2
description:
  en: |-
    Telling the time is the least of this clock's duties. Its rings and pointers also follow the sun through the zodiac, show the phase of the moon and mark the line of the horizon. The idea comes from medieval Prague, though this mechanism was installed only around 2010, in the corner tower of a former bank. Try finding the sun on the dial, then check its position against the real one overhead.
  ru: |-
    Показывать время — самая простая из обязанностей этих часов. Их кольца и стрелки ведут солнце по зодиаку, отмечают фазу луны и линию горизонта. Идея пришла из средневековой Праги, хотя механизм установили лишь около 2010 года, в угловой башне бывшего банка. Найдите солнце на циферблате и сверьте с настоящим.
  ka: |-
    დროის ჩვენება ამ საათის ყველაზე მარტივი მოვალეობაა. მისი რგოლები და ისრები მზეს ზოდიაქოში მიჰყვება, მთვარის ფაზასა და ჰორიზონტის ხაზს აღნიშნავს. იდეა შუა საუკუნეების პრაღიდან მოდის, თუმცა მექანიზმი ყოფილი ბანკის კუთხის კოშკში მხოლოდ 2010 წლისთვის დამონტაჟდა. იპოვეთ მზე ციფერბლატზე და ნამდვილს შეადარეთ.
