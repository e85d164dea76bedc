category: bar
name:
  en: 41° Art of Drinks
  ru: 41° Art of Drinks
  ka: 41° Art of Drinks
description:
  en: |-
    A very small cocktail bar that shares its name with a Tbilisi Futurist group. Tell the bartender what you like and let them improvise.
  ru: |-
    Совсем маленький коктейльный бар, тёзка тифлисской группы футуристов. Расскажите бармену, что любите, и доверьтесь ему.
  ka: |-
    ძალიან პატარა კოქტეილ-ბარი, ტფილისელ ფუტურისტთა ჯგუფის სეხნია. უთხარით ბარმენს, რა გიყვართ, და დანარჩენი მიანდეთ.
lat: 41.69043
lng: 44.80119
osmId: node/12018457069
