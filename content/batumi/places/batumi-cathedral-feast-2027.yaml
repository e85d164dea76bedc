category: event
name:
  en: Nativity of the Mother of God
  ru: Рождество Богородицы
  ka: ღვთისმშობლობა
description:
  en: |-
    The patronal feast of Batumi's cathedral, with a solemn morning liturgy sung in Georgian three-part chant. Visitors may stand quietly at the back.
  ru: |-
    Престольный праздник батумского собора: утром служат торжественную литургию с грузинским трёхголосным пением. Гости могут тихо постоять у входа.
  ka: |-
    ბათუმის საკათედრო ტაძრის დღესასწაული: დილით სადღესასწაულო წირვა აღევლინება, სამხმიანი გალობით. სტუმრებსაც შეუძლიათ ჩუმად დაესწრონ.
lat: 41.64629
lng: 41.63858
osmId: way/96042368
eventStart: 2027-09-21
eventEnd: 2027-09-21
