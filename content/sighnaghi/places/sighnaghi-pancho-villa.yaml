category: restaurant
name:
  en: Pancho Villa
  ru: Панчо Вилья
  ka: პანჩო ვილა
description:
  en: |-
    A tiny Mexican restaurant in the least likely of places, for the evening when you need a change from khachapuri. Check that it is open.
  ru: |-
    Крошечный мексиканский ресторан в самом неожиданном месте, на случай, если захочется отдохнуть от хачапури. Уточните, открыт ли он.
  ka: |-
    პატარა მექსიკური რესტორანი სრულიად მოულოდნელ ადგილას, თუ ხაჭაპურისგან დასვენება მოგინდათ. წინასწარ გადაამოწმეთ, ღიაა თუ არა.
lat: 41.62128
lng: 45.92278
osmId: node/5015169921
