name:
  en: Ietim Gurji Monument
  ru: Памятник Иетиму Гурджи
  ka: იეთიმ გურჯის ძეგლი
sightType: monument
lat: 41.69206
lng: 44.80744
osmId: node/6668059776
radiusM: 35
illustration: monument-1
description:
  en: |-
    His pen name means the orphan Georgian, and he was the last of the city's great street minstrels. Ietim Gurji laboured in the Baku oilfields, served time for his part in workers' protests, and came home to sing at weddings and in cellar taverns until his death in 1940. He composed in Georgian, Armenian and Azerbaijani, about love, wine and the dignity of the poor. Professors looked down on his bazaar language, but his songs are still sung at Tbilisi tables.
  ru: |-
    Его псевдоним значит «сирота-грузин», и он был последним из больших городских ашугов. Иетим Гурджи работал на бакинских промыслах, отбыл срок за участие в рабочих волнениях, а вернувшись, до самой смерти в 1940 году пел на свадьбах и в погребках. Сочинял он по-грузински, по-армянски и по-азербайджански — о любви, вине и достоинстве бедняка. Его песни до сих пор звучат за тбилисским столом.
  ka: |-
    მისი ფსევდონიმი „ობოლ ქართველს“ ნიშნავს და ის ძველი თბილისის უკანასკნელი დიდი აშუღი იყო. იეთიმ გურჯი ბაქოს ნავთობსარეწებზე მუშაობდა, მუშათა გამოსვლებისთვის სასჯელიც მოიხადა, დაბრუნების შემდეგ კი, 1940 წლამდე, ქორწილებსა და სარდაფებში მღეროდა. ქართულად, სომხურად და აზერბაიჯანულად თხზავდა — სიყვარულზე, ღვინოსა და ღარიბი კაცის ღირსებაზე. მისი სიმღერები თბილისურ სუფრაზე დღესაც ისმის.
