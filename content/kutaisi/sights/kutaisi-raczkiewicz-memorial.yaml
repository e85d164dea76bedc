name:
  en: Władysław Raczkiewicz Memorial
  ru: Памятник Владиславу Рачкевичу
  ka: ვლადისლავ რაჩკევიჩის მემორიალი
sightType: monument
lat: 42.27087
lng: 42.70044
osmId: node/11020572415
illustration: monument-3
description:
  en: |-
    A president of Poland was born in Kutaisi in 1885. Władysław Raczkiewicz came from one of the many Polish families scattered across the Russian Empire by exile and state service. In September 1939, with his country overrun, he became head of the Polish state in exile, and he held that office in London until his death. Poles arriving on the budget flights are often surprised to meet him in this small garden near the river.
  ru: |-
    В 1885 году в Кутаиси родился президент Польши. Владислав Рачкевич происходил из тех польских семей, которые ссылка и служба разбросали по Российской империи. В сентябре 1939 года он возглавил польское государство в изгнании и оставался на этом посту до смерти. Польские туристы часто удивляются, встретив его в сквере у реки.
  ka: |-
    1885 წელს ქუთაისში პოლონეთის მომავალი პრეზიდენტი დაიბადა. ვლადისლავ რაჩკევიჩი იმ პოლონური ოჯახებიდან იყო, რომლებიც გადასახლებამ და სამსახურმა რუსეთის იმპერიაში მიმოფანტა. 1939 წლის სექტემბერში ის ემიგრაციაში მყოფ პოლონეთის სახელმწიფოს ჩაუდგა სათავეში და ამ პოსტზე სიკვდილამდე დარჩა. პოლონელ ტურისტებს ხშირად უკვირთ, მდინარისპირა სკვერში რომ ხვდებიან.
audioLanguages: []
