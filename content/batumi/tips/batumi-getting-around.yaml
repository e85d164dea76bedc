category: transport
title:
  en: Arriving and getting around
  ru: Как добраться и передвигаться
  ka: ჩასვლა და გადაადგილება
body:
  en: |-
    Batumi Central station is not central: it lies about four kilometres north-east of the old town, so take a bus or an app taxi. The airport is just beyond the southern end of the boulevard. City buses usually accept contactless cards and run along the coast to the Botanical Garden, Gonio and Sarpi. The centre is flat, and the seafront cycle lane is often quicker than summer traffic.
  ru: |-
    Вокзал Батуми-Центральный находится километрах в четырёх от старого города, так что садитесь в автобус или вызывайте такси. Аэропорт расположен за южным концом бульвара. В автобусах обычно принимают карты; вдоль моря они ходят до Ботанического сада, Гонио и Сарпи. В центре нет подъёмов, и летом на велосипеде часто выходит быстрее, чем на машине.
  ka: |-
    ბათუმის ცენტრალური სადგური ძველი ქალაქიდან დაახლოებით ოთხ კილომეტრშია, ამიტომ ავტობუსით ან ტაქსით იმგზავრეთ. აეროპორტი ბულვარის სამხრეთ ბოლოსთანაა. ავტობუსებში, როგორც წესი, ბარათით გადაიხდით; ისინი ბოტანიკურ ბაღამდე, გონიომდე და სარფამდე დადის. ცენტრი ვაკეა და ზაფხულში ველობილიკით ხშირად უფრო სწრაფად მიხვალთ, ვიდრე მანქანით.
