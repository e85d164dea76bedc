title:
  en: 'Mestia: Towers and Treasures'
  ru: 'Местиа: башни и сокровища'
  ka: 'მესტია: კოშკები და საგანძური'
description:
  en: |-
    Find out why a remote valley guards some of Georgia's finest icons, how people governed themselves without a lord, and what a family did with a stone tower. The walk climbs through old quarters, meets a legendary mountaineer and takes in a church painted inside and out.
  ru: |-
    Узнайте, почему в далёкой долине хранятся лучшие иконы Грузии, как здесь жили без князей и зачем семье каменная башня. Путь идёт через старые кварталы, знакомит с легендарным альпинистом и приводит к церкви, расписанной внутри и снаружи.
  ka: |-
    გაიგეთ, რატომ ინახება შორეულ ხეობაში საქართველოს საუკეთესო ხატები, როგორ ცხოვრობდნენ აქ უბატონოდ და რისთვის სჭირდებოდა ოჯახს კოშკი. გზა ძველ უბნებზე გადის, ლეგენდარულ მთამსვლელს გაგაცნობთ და შიგნიდან და გარედან მოხატულ ეკლესიასთან მიგიყვანთ.
theme: culture
travelMode: walk
productId: ge.ambavi.tour.mestia_towers_and_treasures
illustration: mestia
photos:
  - file: mestia-towers-1.jpg
    author: Anne Sande
    licence: CC BY 4.0
    sourceUrl: https://commons.wikimedia.org/wiki/File:Mestia_April_2025.jpg
    downloadUrl: https://commons.wikimedia.org/wiki/Special:FilePath/Mestia_April_2025.jpg?width=1600
stopIds:
  - svaneti-museum
  - seti-st-george
  - mestia-svan-towers
  - khergiani-tower
  - laghami-church
waypoints:
  seti-st-george:
    - [43.0409, 42.72649]
    - [43.04098, 42.72743]
    - [43.04122, 42.72786]
    - [43.04154, 42.72874]
    - [43.04197, 42.72844]
    - [43.04194, 42.72768]
    - [43.04244, 42.72796]
    - [43.04297, 42.72658]
    - [43.04315, 42.72621]
    - [43.04331, 42.72605]
    - [43.04341, 42.72678]
    - [43.04352, 42.72708]
    - [43.04367, 42.7273]
    - [43.04384, 42.72743]
  mestia-svan-towers:
    - [43.04384, 42.72743]
    - [43.04473, 42.72783]
    - [43.04525, 42.72989]
    - [43.04593, 42.73066]
    - [43.04603, 42.72995]
  khergiani-tower:
    - [43.04603, 42.72995]
    - [43.04593, 42.73066]
    - [43.04614, 42.73083]
    - [43.04669, 42.73111]
    - [43.0471, 42.73121]
    - [43.04734, 42.73114]
    - [43.04751, 42.73097]
  laghami-church:
    - [43.04751, 42.73097]
    - [43.04734, 42.73114]
    - [43.0471, 42.73121]
    - [43.04644, 42.731]
    - [43.04593, 42.73069]
    - [43.04525, 42.7299]
    - [43.04582, 42.73287]
    - [43.04598, 42.73338]
    - [43.0462, 42.73384]
    - [43.04711, 42.73518]
    - [43.0501, 42.73887]
    - [43.04968, 42.74044]
