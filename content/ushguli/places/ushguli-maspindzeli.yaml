category: restaurant
name:
  en: Ushguli Maspindzeli
  ru: Ушгули Маспиндзели
  ka: უშგულის მასპინძელი
description:
  en: |-
    Maspindzeli means host. A village café for a plain, filling meal after the long walk back from the Shkhara glacier.
  ru: |-
    «Маспиндзели» значит «хозяин». Сельское кафе с простой сытной едой после долгого пути от ледника Шхара.
  ka: |-
    სოფლის კაფე უბრალო, ნოყიერი სადილისთვის, შხარის მყინვარიდან გრძელი გზით დაბრუნების შემდეგ.
lat: 42.91547
lng: 43.01316
osmId: node/4373548391
