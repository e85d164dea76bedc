name:
  en: Mon Plaisir Arch
  ru: Арка «Мон Плезир»
  ka: „მონ პლეზირის“ თაღი
aliases:
  - Royal Quarter
  - Королевский квартал
sightType: architecture
lat: 42.2699
lng: 42.70276
osmId: node/1437471755
illustration: architecture-1
description:
  en: |-
    The French name means my pleasure, and the pleasure in question was the cinema. This ornate archway is a reminder of the picture house that entertained Kutaisi in the early twentieth century, when the surrounding blocks were full of hotels, photographers and shops with Parisian pretensions. The district has been restored and is now promoted as the Royal Quarter. Step through the arch and explore the courtyards, where the polish stops and everyday life resumes.
  ru: |-
    По-французски это «моё удовольствие», а удовольствием было кино. Нарядная арка напоминает о кинотеатре, развлекавшем Кутаиси в начале двадцатого века, когда вокруг теснились гостиницы, фотоателье и магазины с парижскими притязаниями. Район отреставрировали и называют Королевским кварталом. Пройдите под аркой во дворы, где лоск кончается и начинается обычная жизнь.
  ka: |-
    ფრანგულად ეს „ჩემს სიამოვნებას“ ნიშნავს, სიამოვნება კი კინო იყო. მორთული თაღი იმ კინოთეატრს გვახსენებს, რომელიც ქუთაისს მეოცე საუკუნის დასაწყისში ართობდა, როცა ირგვლივ სასტუმროები, ფოტოატელიეები და პარიზულ ყაიდაზე მოწყობილი მაღაზიები იყო. აქაურობა აღადგინეს და დღეს სამეფო უბანს უწოდებენ. გაიარეთ თაღში და ეზოებში შეიხედეთ, სადაც ჩვეულებრივი ცხოვრება გრძელდება.
