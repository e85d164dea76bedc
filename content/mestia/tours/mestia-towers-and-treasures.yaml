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
