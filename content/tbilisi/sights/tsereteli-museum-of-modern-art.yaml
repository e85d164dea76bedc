name:
  en: Tsereteli Museum of Modern Art
  ru: Музей современного искусства Церетели
  ka: წერეთლის თანამედროვე ხელოვნების მუზეუმი
aliases:
  - MOMA Tbilisi
  - Zurab Tsereteli Museum
sightType: museum
lat: 41.7016
lng: 44.79516
osmId: way/142657226
radiusM: 55
illustration: gallery-2
description:
  en: |-
    Few artists have been given so much bronze, or so many bad reviews, as Zurab Tsereteli. Born in Tbilisi in 1934, he made his name with joyful mosaics for Black Sea resorts: octopuses, fish and bus shelters like sea monsters, in colours that Soviet life otherwise lacked. Then he went to Moscow, befriended the mayor, became president of the Russian Academy of Arts, and started to think big.

    His Peter the Great, in the Moscow River, is nearly a hundred metres tall. His Columbus was turned down by a string of American cities before finding a home in Puerto Rico. In his native town he is responsible for the golden Saint George on Freedom Square, and for the colossal pillars of the Chronicle of Georgia. He died in 2025, aged ninety-one.

    This museum, which he founded in 2012 in the rebuilt home of the old cadet school, lets you meet him at a more human scale. The paintings are thick, hot and fast, full of sunflowers and old Tbilisi street characters, with a clear debt to Pirosmani and Chagall. Georgians disagree about him with enormous pleasure. Feel free to take a side.
  ru: |-
    Мало кому из художников досталось столько бронзы и столько ругани, как Зурабу Церетели. Он родился в Тбилиси в 1934 году и прославился радостными мозаиками черноморских курортов: осьминогами, рыбами и остановками в виде морских чудищ — такого цвета советской жизни не хватало. Потом была Москва, дружба с мэром, пост президента Академии художеств и совсем другой масштаб.

    Его Пётр Первый поднимается почти на сто метров. От его Колумба отказались несколько американских городов, пока тот не нашёл приют в Пуэрто-Рико. В родном городе он поставил золотого Георгия на площади Свободы и исполинскую «Летопись Грузии». Умер он в 2025 году.

    В музее, который он открыл в 2012 году в перестроенном здании кадетского корпуса, его работы куда скромнее по размеру. Живопись густая, жаркая, быстрая: подсолнухи, типажи старого Тбилиси, явные поклоны Пиросмани и Шагалу. Грузины спорят о нём с огромным удовольствием. Присоединяйтесь.
  ka: |-
    იშვიათ ხელოვანს რგებია იმდენი ბრინჯაო და იმდენი კრიტიკა, რამდენიც ზურაბ წერეთელს. ის 1934 წელს თბილისში დაიბადა და სახელი შავი ზღვის კურორტების ხალისიანი მოზაიკებით გაითქვა: რვაფეხებით, თევზებითა და ზღვის ურჩხულების მსგავსი გაჩერებებით. ასეთი ფერები საბჭოთა ყოფას აკლდა. მერე იყო მოსკოვი, მერთან მეგობრობა, რუსეთის სამხატვრო აკადემიის პრეზიდენტობა და სულ სხვა მასშტაბი.

    მისი პეტრე პირველი თითქმის ასმეტრიანია. მის კოლუმბზე რამდენიმე ამერიკულმა ქალაქმა თქვა უარი, სანამ ძეგლი პუერტო-რიკოში დაიდგმებოდა. მშობლიურ ქალაქში მას ეკუთვნის თავისუფლების მოედნის წმინდა გიორგი და „საქართველოს მატიანის“ ვეება სვეტები. გარდაიცვალა 2025 წელს.

    მუზეუმში, რომელიც მან 2012 წელს კადეტთა კორპუსის განახლებულ შენობაში გახსნა, უფრო მცირე ზომის ნამუშევრებს ნახავთ. მონასმი სქელი და სწრაფია, ფერები — მხურვალე: მზესუმზირები, ძველი თბილისის ტიპაჟები, ფიროსმანისა და შაგალის აშკარა გავლენა. ქართველები მასზე დიდი სიამოვნებით კამათობენ. შეგიძლიათ თქვენც ჩაერთოთ.
