name:
  en: Gurjaani Kvelatsminda
  ru: Гурджаанская Квелацминда
  ka: გურჯაანის ყველაწმინდა
sightType: church
lat: 41.72048
lng: 45.78834
osmId: node/662844979
radiusM: 250
illustration: church-2
description:
  en: |-
    Count the domes. Georgia has thousands of old churches, and this is the only one still standing with two. They sit on the roof like a pair of small eight-sided turrets, one at each end of the tall central nave. Nobody recorded the builder's name. The style points to the eighth or ninth century, when Arab emirs ruled in Tbilisi and the princes of Kakheti were going their own way. With no single court to set the fashion, masons tried things that were never tried again.

    The walls are rounded river stones, sorted by size and laid in careful rows, with brick above. Inside there is an upper gallery, from which the local nobility could follow the service over the heads of everyone else.

    Kvelatsminda means All-Holy, a title of the Virgin. The slopes around Gurjaani are some of the most prized vineyard land in Georgia, and it is fitting that a medieval hymn praises her as a vineyard newly in blossom.
  ru: |-
    Сосчитайте купола. В Грузии тысячи старых церквей, и из всех уцелевших только у этой два купола. Они сидят на крыше, как восьмигранные башенки, по концам высокого среднего нефа. Имени зодчего никто не записал. Стиль указывает на восьмой или девятый век, когда в Тбилиси правили арабские эмиры, а кахетинские князья шли своим путём. Единого двора, задающего моду, не было, и мастера пробовали то, чего потом не повторял никто.

    Стены выложены ровными рядами подобранного булыжника, выше идёт кирпич. Внутри есть верхняя галерея, откуда знать слушала службу над головами остальных.

    Квелацминда значит «Всесвятая», так называют Богородицу. Склоны вокруг Гурджаани относятся к лучшим виноградным землям Грузии, и недаром средневековый гимн славит её как только что расцветший виноградник.
  ka: |-
    გუმბათები დათვალეთ. საქართველოში ათასობით ძველი ეკლესიაა, ორგუმბათიანი კი მხოლოდ ეს შემორჩა. რვაწახნაგა კოშკურების მსგავსი გუმბათები მაღალი შუა ნავის ორივე ბოლოს ადგას. ხუროთმოძღვრის სახელი არავის ჩაუწერია. სტილი მერვე ან მეცხრე საუკუნეზე მიუთითებს, როცა თბილისში არაბი ამირა იჯდა, კახეთის მთავრები კი თავიანთი გზით მიდიოდნენ. გემოვნების მკარნახებელი ერთიანი სამეფო კარი არ არსებობდა და ოსტატები ისეთ რამეს ცდიდნენ, რაც მერე აღარავის გაუმეორებია.

    კედლები შერჩეული რიყის ქვის სწორი რიგებითაა ნაწყობი, ზემოთ აგურია. შიგნით პატრონიკეა, საიდანაც დიდებულები წირვას ისმენდნენ.

    ყველაწმინდა ღვთისმშობლის წოდებაა. გურჯაანის ფერდობები საქართველოს საუკეთესო სავენახე მიწებს მიეკუთვნება და შემთხვევითი არ არის, რომ ძველი საგალობელი ღვთისმშობელს ახლად აყვავებულ ვენახს ადარებს.
