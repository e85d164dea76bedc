name:
  en: Mziuri Park
  ru: Парк Мзиури
  ka: მზიურის პარკი
sightType: park
lat: 41.71168
lng: 44.77162
osmId: way/34747066
radiusM: 170
illustration: park-1
description:
  en: |-
    Mziuri means sunny, and the park was the dream of Nodar Dumbadze, whose warm, funny novels every Georgian reads at school. He campaigned for a town for children in the valley of the Vere, and it opened in the early 1980s. When he died, he was buried here, before being moved to the Pantheon. Look for the sculptures of his characters. A flash flood tore through the valley in 2015; thousands of young volunteers came with shovels, and the park has been lively ever since.
  ru: |-
    «Мзиури» значит «солнечный». Парк был мечтой Нодара Думбадзе, чьи тёплые и смешные романы в Грузии читают со школы. Он добился создания детского городка в долине Вере в начале восьмидесятых и был похоронен здесь, пока прах не перенесли в Пантеон. Поищите скульптуры его героев. В 2015 году долину разорило наводнение, и расчищать её пришли с лопатами тысячи молодых добровольцев.
  ka: |-
    მზიური ნოდარ დუმბაძის ოცნება იყო. მწერალმა ვერეს ხეობაში საბავშვო ქალაქის გაშენებას მიაღწია და პარკი ოთხმოციანი წლების დასაწყისში გაიხსნა. თავადაც აქ განისვენებდა, სანამ მთაწმინდაზე გადაასვენებდნენ. მოძებნეთ მისი გმირების ქანდაკებები. 2015 წელს ხეობა წყალდიდობამ გაანადგურა და მის გასაწმენდად ნიჩბებით ათასობით ახალგაზრდა მოხალისე მოვიდა.
