name:
  en: Former Parliament Building
  ru: Бывшее здание парламента
  ka: პარლამენტის ყოფილი შენობა
sightType: architecture
lat: 42.26332
lng: 42.66141
osmId: way/263652867
radiusM: 400
illustration: architecture-3
description:
  en: |-
    Beyond this pond lies what looks like a huge glass eye, half buried in the ground. It opened in 2012 as the Parliament of Georgia, moved from Tbilisi to spread power westward and to make government literally transparent. Its beginning was tragic: when a Soviet war memorial was blown up to clear the site, flying concrete killed a woman and her young daughter. Deputies never liked the commute, and by 2019 they had all gone back to the capital.
  ru: |-
    За прудом лежит нечто похожее на огромный стеклянный глаз. В 2012 году сюда переехал из Тбилиси парламент Грузии: власть хотели сделать ближе к регионам и буквально прозрачной. Начало было трагическим: при взрыве советского мемориала, стоявшего на этом месте, погибли женщина и её маленькая дочь. К 2019 году депутаты вернулись в столицу.
  ka: |-
    ტბორის იქით თითქოს მიწაში ნახევრად ჩაფლული უზარმაზარი მინის თვალი მოჩანს. 2012 წელს აქ თბილისიდან საქართველოს პარლამენტი გადმოვიდა: ხელისუფლება რეგიონებთან ახლოს და პირდაპირი გაგებით გამჭვირვალე უნდა ყოფილიყო. დასაწყისი ტრაგიკული გამოდგა: ამ ადგილას მდგარი დიდების მემორიალის აფეთქებისას დედა და მცირეწლოვანი შვილი დაიღუპნენ. 2019 წლისთვის დეპუტატები დედაქალაქში დაბრუნდნენ.
visitorInfo:
  en: View it from outside the fence.
  ru: Осмотр только из-за ограды.
  ka: დათვალიერება მხოლოდ ღობის გარედან შეიძლება.
