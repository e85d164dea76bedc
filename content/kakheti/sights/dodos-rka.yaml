name:
  en: Dodo's Rka
  ru: Монастырь Додос-Рка
  ka: დოდოს რქა
sightType: monastery
lat: 41.4729
lng: 45.36322
osmId: node/5178921123
radiusM: 250
illustration: nature-3
description:
  en: |-
    The name means Dodo's horn, after the shape of the ridge and the man who settled on it. Dodo was a Kakhetian of noble birth who joined Saint David in the desert and was sent to start a community of his own. One of its small cave chapels holds an image of Christ in glory that is counted among the earliest wall paintings in Georgia. The sandstone is crumbling, so look from the path.
  ru: |-
    Название значит «рог Додо», по форме хребта и имени основателя. Додо, сын знатного кахетинца, пришёл в пустыню к святому Давиду, и тот отправил его устроить свою обитель. В одной из пещерных часовен есть «Христос во славе», одна из самых ранних росписей Грузии. Песчаник осыпается, поэтому смотрите с тропы.
  ka: |-
    სახელი ქედის ფორმასა და დამაარსებელს უკავშირდება. კახელი დიდებულის შვილი დოდო უდაბნოში წმინდა დავითს დაემოწაფა, მან კი საკუთარი სავანის მოსაწყობად გაგზავნა. ერთ-ერთ პატარა სამლოცველოში „უფლის დიდებაა“ გამოსახული, საქართველოს კედლის მხატვრობის ერთ-ერთი უადრესი ნიმუში. ქვიშაქვა იშლება, ამიტომ ბილიკიდან დაათვალიერეთ.
audioLanguages: [en, ru]
