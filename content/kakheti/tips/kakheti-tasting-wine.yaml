category: food
title:
  en: How to taste qvevri wine
  ru: Как пробовать вино из квеври
  ka: როგორ გავსინჯოთ ქვევრის ღვინო
body:
  en: |-
    Amber wine is dry and tannic, so drink it cool rather than cold, and with food. Start with Rkatsiteli, Kisi or Mtsvane, then move on to red Saperavi. Small cellars are family homes: call first and ask what the tasting costs. Homemade chacha can be far stronger than vodka, and it is fine to decline.
  ru: |-
    Янтарное вино сухое и терпкое, его пьют прохладным, но не холодным, и с едой. Начните с ркацители, киси или мцване, затем переходите к саперави. Маленькие погреба находятся в жилых домах: позвоните заранее и узнайте цену. Домашняя чача бывает намного крепче водки, отказаться не стыдно.
  ka: |-
    ქარვისფერი ღვინო მშრალი და ტანინიანია, ამიტომ გრილი დალიეთ და არა ცივი, თანაც საჭმელთან ერთად. დაიწყეთ რქაწითელით, ქისით ან მწვანით და საფერავზე გადადით. პატარა მარნები ოჯახებშია: წინასწარ დარეკეთ და ფასი იკითხეთ. შინაური ჭაჭა არაყზე ბევრად მაგარი შეიძლება იყოს, უარი სირცხვილი არ არის.
