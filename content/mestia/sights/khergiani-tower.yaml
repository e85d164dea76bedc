name:
  en: Khergiani Tower
  ru: Башня Хергиани
  ka: ხერგიანების კოშკი
sightType: tower
lat: 43.04749
lng: 42.73093
osmId: way/504169605
radiusM: 60
illustration: museum-2
description:
  en: |-
    Towers are known by the surnames of their owners, and this one bears a name that every climber in the former Soviet Union knows. The Khergianis of Mestia produced a line of mountaineers. The greatest was Mikheil, born in 1932, who grew up with walls like these and the granite of Ushba as his playground.

    He moved over rock so quickly that British climbers are said to have named him the Tiger of the Cliffs. He won the Soviet championships again and again, but people here prefer to tell you about the rescues, when he went up in bad weather to bring strangers down. In 1969, on a wall in the Italian Dolomites, falling stones cut his rope. The singer Vladimir Vysotsky dedicated a song to his memory.

    Look at the ridges around you. Svans crossed them for centuries as hunters and hired mowers before anyone called it sport. Their old songs tell of Dali, the golden-haired goddess of wild goats, who loves the best hunters and lets them fall.
  ru: |-
    Башни зовут по фамилиям владельцев, а эту фамилию знает каждый альпинист бывшего Союза. Род Хергиани дал целую плеяду восходителей. Самым великим был Михаил, родившийся в 1932 году и выросший среди таких стен, под гранитом Ушбы.

    Он шёл по скале так быстро, что англичане, как рассказывают, прозвали его Тигром скал. Он много раз выигрывал первенства страны, но здесь охотнее вспоминают, как он выходил в непогоду спасать незнакомых людей. В 1969 году в итальянских Доломитах камнепад перебил его верёвку. Владимир Высоцкий посвятил его памяти песню.

    Взгляните на хребты вокруг. Сваны веками ходили через них на охоту и на заработки, задолго до всякого спорта. Их старые песни рассказывают о Дали, златовласой хозяйке туров, которая любит лучших охотников и даёт им сорваться.
  ka: |-
    კოშკებს პატრონის გვარით იცნობენ, ეს გვარი კი ყოფილი საბჭოთა კავშირის ყველა მთამსვლელმა იცის. ხერგიანებმა ალპინისტთა მთელი თაობები გაზარდეს. უდიდესი მათ შორის 1932 წელს დაბადებული მიხეილი იყო, რომელიც ასეთ კედლებს შორის, უშბის ძირას გაიზარდა.

    კლდეზე ისე სწრაფად ადიოდა, რომ, როგორც ჰყვებიან, ინგლისელებმა კლდის ვეფხვი შეარქვეს. მრავალგზის ჩემპიონი იყო, მაგრამ აქ უფრო იმას იხსენებენ, როგორ გადიოდა უამინდობაში უცნობების გადასარჩენად. 1969 წელს იტალიის დოლომიტებში ქვათაცვენამ თოკი გაუწყვიტა. ვლადიმირ ვისოცკიმ მის ხსოვნას სიმღერა მიუძღვნა.

    გარშემო ქედებს შეხედეთ. სვანები მათზე სანადიროდ და სათიბად საუკუნეობით გადადიოდნენ, სანამ ამას სპორტს დაარქმევდნენ. ძველი სიმღერები ოქროსთმიან დალიზე მოგვითხრობს, ჯიხვების პატრონზე, რომელსაც საუკეთესო მონადირეები უყვარს და მათვე ღუპავს.
visitorInfo:
  en: Towers are family property. Climb only where the owners invite visitors; the ladders are steep.
  ru: Башни принадлежат семьям. Поднимайтесь только с разрешения хозяев; лестницы крутые.
  ka: კოშკები ოჯახების საკუთრებაა. ადით მხოლოდ პატრონის ნებართვით; კიბეები ციცაბოა.
