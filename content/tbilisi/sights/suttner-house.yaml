name:
  en: Bertha von Suttner's House
  ru: Дом Берты фон Зутнер
  ka: ბერტა ფონ ზუტნერის სახლი
sightType: architecture
lat: 41.71005
lng: 44.79366
osmId: way/285012750
illustration: museum-2
description:
  en: |-
    In 1876 an Austrian governess eloped with her employers' son, and the couple fled to Georgia at the invitation of the Princess of Samegrelo. They stayed nine years, living on music lessons and journalism, and spent part of that time at this address. In Georgia Bertha von Suttner became a writer, and saw what a war did to the families around her. She went on to publish Lay Down Your Arms, encouraged her friend Alfred Nobel to endow a peace prize, and won it in 1905.
  ru: |-
    В 1876 году австрийская гувернантка тайно обвенчалась с сыном своих хозяев, и пара уехала в Грузию по приглашению княгини Мегрелии. Они провели здесь девять лет, зарабатывая уроками и статьями, и часть этого времени жили в этом доме. В Грузии Берта фон Зутнер стала писательницей. Позже она выпустила роман «Долой оружие!», убеждала Альфреда Нобеля учредить премию мира и в 1905 году сама её получила.
  ka: |-
    1876 წელს ავსტრიელმა გუვერნანტმა დამსაქმებლების ვაჟზე ფარულად იქორწინა და წყვილი სამეგრელოს დედოფლის მიწვევით საქართველოში ჩამოვიდა. ცხრა წელი დარჩნენ, თავს გაკვეთილებითა და სტატიებით ირჩენდნენ და ერთხანს ამ სახლში ცხოვრობდნენ. ბერტა ფონ ზუტნერი მწერლად საქართველოში ჩამოყალიბდა. მოგვიანებით გამოსცა რომანი „ძირს იარაღი!“, ალფრედ ნობელს მშვიდობის პრემიის დაარსება შთააგონა და 1905 წელს თავადვე მიიღო.
