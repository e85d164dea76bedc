name:
  en: Catholic Church of the Holy Spirit
  ru: Католическая церковь Святого Духа
  ka: სულიწმიდის კათოლიკური ეკლესია
sightType: church
lat: 41.64571
lng: 41.64986
osmId: way/96042365
illustration: architecture-3
description:
  en: |-
    Batumi's Catholics once had the grandest church in town, the neo-Gothic one that is now the Orthodox cathedral. Unable to recover it after the Soviet years, they started again here by the port, and the new building was consecrated in 2000. Its architects made no attempt to imitate what had been lost. The clean, modern shapes suit a harbour, and the small congregation is still a mixture of local families and people from overseas.
  ru: |-
    Когда-то батумским католикам принадлежал самый величественный храм города, нынешний православный собор. Вернуть его после советских лет не удалось, и община начала заново здесь, у порта. Церковь освятили в 2000 году. Архитекторы не стали подражать утраченному: чистые современные формы подходят гавани, а в небольшом приходе местные семьи соседствуют с приезжими.
  ka: |-
    ოდესღაც ბათუმელ კათოლიკეებს ქალაქის ყველაზე დიდებული ტაძარი ეკუთვნოდათ, დღევანდელი მართლმადიდებლური კათედრალი. საბჭოთა ხანის შემდეგ მისი დაბრუნება ვერ მოხერხდა და თემმა ყველაფერი აქ, პორტთან დაიწყო თავიდან. ეკლესია 2000 წელს აკურთხეს. არქიტექტორებს დაკარგულისთვის არ მიუბაძავთ: სადა თანამედროვე ფორმები ნავსადგურს უხდება, მცირე მრევლში კი ადგილობრივებიც არიან და ჩამოსულებიც.
