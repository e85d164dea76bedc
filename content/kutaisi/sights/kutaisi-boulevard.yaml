name:
  en: Kutaisi Boulevard
  ru: Кутаисский бульвар
  ka: ქუთაისის ბულვარი
aliases:
  - Central Park
  - Центральный сад
sightType: park
lat: 42.27128
lng: 42.70385
osmId: way/132076228
radiusM: 55
illustration: park-1
description:
  en: |-
    It is plainly a garden, but call it the Boulevard, as everybody does. The ground is said to have belonged to the royal family of Imereti before it was laid out for the public in the nineteenth century. From then on it served as the town's drawing room. Nobles who had mortgaged their last vineyard paraded here in immaculate coats, and a remark made on one of these benches in the morning would be all over Kutaisi by dinner.

    That talk became a national institution. Georgians expect a person from Kutaisi to be quick, elaborately polite and impossible to get the better of. The writer David Kldiashvili drew his tender comedies from just such proud, penniless gentlefolk.

    Among the monuments under the trees, look for Akaki Tsereteli, with his great mane of hair. He was so famous that his first name was enough, and he had the sharpest tongue of them all. Yet the poem that travelled farthest is a gentle one, about a man searching for his beloved's grave. Set to music, it became Suliko, a song known from Berlin to Beijing. Ask anyone sitting here to hum it.
  ru: |-
    Это явно сад, но зовите его бульваром, как все. Говорят, земля принадлежала имеретинскому царскому дому, а в девятнадцатом веке её открыли для публики. С тех пор здесь городская гостиная. Дворяне, заложившие последний виноградник, гуляли тут в безупречных черкесках, а острота, сказанная утром на скамейке, к обеду облетала весь Кутаиси.

    Эти разговоры стали национальным достоянием. От кутаисца в Грузии ждут быстрого ума, изысканной вежливости и последнего слова в любом споре. Именно таких гордых и безденежных дворян с нежностью описал Давид Клдиашвили.

    Среди памятников под деревьями найдите Акакия Церетели с пышной гривой волос. Его знали просто по имени, и язык у него был острее всех. Но дальше всего разошлось его тихое стихотворение о человеке, который ищет могилу любимой. Оно стало песней «Сулико», известной от Берлина до Пекина. Напеть её сможет любой на этих скамейках.
  ka: |-
    ეს აშკარად ბაღია, მაგრამ თქვენც ბულვარი დაუძახეთ, როგორც ყველა ეძახის. ამბობენ, ეს მიწა იმერეთის სამეფო ოჯახს ეკუთვნოდა, მეცხრამეტე საუკუნეში კი საზოგადოებისთვის გაიხსნა. მას შემდეგ აქ მთელი ქალაქი იყრის თავს. აზნაურები, რომელთაც უკანასკნელი ვენახი დაეგირავებინათ, აქ უზადო ჩოხებით დასეირნობდნენ, დილით სკამზე ნათქვამი ხუმრობა კი სადილობამდე მთელ ქუთაისს მოივლიდა.

    ეს საუბრები ეროვნულ საგანძურად იქცა. ქუთაისელისგან ყველა სხარტ პასუხს, დახვეწილ თავაზიანობას და კამათში ბოლო სიტყვას ელის. სწორედ ასეთი ამაყი და უფულო აზნაურები დახატა სიყვარულით დავით კლდიაშვილმა.

    ხეების ქვეშ, ძეგლებს შორის, თმახშირი აკაკი წერეთელი მოძებნეთ. მას მხოლოდ სახელითაც ყველა ცნობდა და ენაც ყველაზე მწარე ჰქონდა. თუმცა ყველაზე შორს მისი ნაზი ლექსი წავიდა, საყვარლის საფლავის მაძებარ კაცზე. ის „სულიკოდ“ იქცა, სიმღერად, რომელიც ბერლინიდან პეკინამდე იციან. აქ ნებისმიერი წაგიღიღინებთ.
