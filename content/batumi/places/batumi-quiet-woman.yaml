category: bar
name:
  en: The Quiet Woman
  ru: The Quiet Woman
  ka: The Quiet Woman
description:
  en: |-
    A British-style pub on the Piazza, all dark wood and draught beer. The outdoor tables are well placed for the musicians who play in the square.
  ru: |-
    Паб в британском духе на Пьяцце: тёмное дерево и разливное пиво. С уличных столиков хорошо слышно музыкантов.
  ka: |-
    ბრიტანული ყაიდის პაბი პიაცაზე: მუქი ხე და ჩამოსასხმელი ლუდი. გარე მაგიდებიდან მოედნის მუსიკოსები კარგად ისმის.
lat: 41.64919
lng: 41.64085
osmId: node/5628920121
