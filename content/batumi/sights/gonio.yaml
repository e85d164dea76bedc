name:
  en: Gonio Fortress
  ru: Крепость Гонио
  ka: გონიოს ციხე
aliases:
  - Apsaros
  - Апсарос
  - აფსაროსი
sightType: fortress
lat: 41.57317
lng: 41.57345
osmId: way/89927781
radiusM: 180
illustration: gonio
photos:
  - file: gonio-1.jpg
    author: Martin Cígler
    licence: CC BY-SA 3.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Pevnost_Gonio_(Apsaros)_-_panoramio.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Pevnost_Gonio_(Apsaros)_-_panoramio.jpg?width=1600
description:
  en: |-
    These walls keep the rectangle of a Roman fort. It was called Apsaros, and when the governor Arrian inspected it for Emperor Hadrian he found five cohorts here, paid them, and checked on the sick. Byzantines and Ottomans later raised the battlements. Inside, archaeologists have uncovered baths, water pipes and a commander's house with a mosaic floor. Tradition holds that the apostle Matthias, chosen to replace Judas, lies buried within the enclosure.
  ru: |-
    Эти стены сохраняют прямоугольник римского лагеря Апсарос. Наместник Арриан, осматривая его для императора Адриана, застал здесь пять когорт, выдал жалованье и навестил больных. Позже стены надстраивали византийцы и османы. Археологи открыли бани, водопровод и дом командира с мозаичным полом. По преданию, в крепости погребён апостол Матфий, избранный вместо Иуды.
  ka: |-
    ამ გალავანს რომაული ციხის, აფსაროსის, მართკუთხა გეგმა შემორჩა. მმართველ არიანეს, რომელმაც ის იმპერატორ ადრიანესთვის დაათვალიერა, აქ ხუთი კოჰორტა დახვდა. მოგვიანებით კედლები ბიზანტიელებმა და ოსმალებმა აამაღლეს. არქეოლოგებმა აბანოები, წყალსადენი და მეთაურის მოზაიკისიატაკიანი სახლი აღმოაჩინეს. გადმოცემით, ციხეში იუდას ნაცვლად არჩეული მოციქული მატათაა დაკრძალული.
