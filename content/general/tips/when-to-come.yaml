category: seasons
title:
  en: When to come
  ru: Когда ехать
  ka: როდის ვიმოგზაუროთ
body:
  en: |-
    May, June, September and October suit the cities and the wine country; the grape harvest, rtveli, runs from September into October. July and August are very hot in Tbilisi and crowded on the coast, but are the best months for high trails. Skiing usually lasts from late December into April. Many museums close on Mondays. Orthodox Christmas falls on 7 January, and Easter often comes later than in the West.
  ru: |-
    Для городов и винных краёв лучше всего май, июнь, сентябрь и октябрь; сбор винограда, ртвели, приходится на начало осени. В июле и августе в Тбилиси жара, на море тесно, зато открыты высокогорные тропы. На лыжах обычно катаются с конца декабря до апреля. По понедельникам многие музеи закрыты. Рождество отмечают 7 января.
  ka: |-
    ქალაქებისა და ღვინის მხარეებისთვის საუკეთესოა მაისი, ივნისი, სექტემბერი და ოქტომბერი; რთველი შემოდგომის დასაწყისშია. ივლისსა და აგვისტოში თბილისში ძალიან ცხელა, ზღვაზე ხალხმრავლობაა, სამაგიეროდ მაღალმთიანი ბილიკებია გახსნილი. სათხილამურო სეზონი, როგორც წესი, დეკემბრის ბოლოდან აპრილამდე გრძელდება. ორშაბათობით ბევრი მუზეუმი დაკეტილია.
