category: restaurant
name:
  en: Klike's Khinkali
  ru: Хинкали у Клике
  ka: კლიკეს ხინკალი
description:
  en: |-
    A small, informal room on the slope of Mtatsminda devoted to handmade dumplings. The cheese and potato fillings make it a good choice for vegetarians too.
  ru: |-
    Маленькая хинкальная на склоне Мтацминды, где лепят вручную. Начинки с сыром и картофелем подойдут и вегетарианцам.
  ka: |-
    პატარა, უბრალო სახინკლე მთაწმინდის ფერდობზე, სადაც ხინკალს ხელით ახვევენ. ყველისა და კარტოფილის გულსართი ვეგეტარიანელებსაც გამოადგებათ.
lat: 41.69542
lng: 44.79592
osmId: node/6447270789
hoursText: 13:00–22:00
