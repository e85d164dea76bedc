name:
  en: Bakhtrioni
  ru: Бахтриони
  ka: ბახტრიონი
sightType: fortress
lat: 42.05183
lng: 45.242
osmId: node/2289148018
radiusM: 250
illustration: fortress-2
description:
  en: |-
    Little remains of this fort, which is how Georgians wanted it. Persia built it in the 1650s to protect Turkmen nomads being settled on Kakhetian land. In 1659 the lowlanders rose, highlanders from Tusheti, Pshavi and Khevsureti came down to join them, and the garrison was overwhelmed. Three leaders of the revolt were later executed and are honoured as saints. Vazha-Pshavela turned the battle into an epic poem that schoolchildren still learn.
  ru: |-
    От этой крепости мало что осталось, чего грузины и добивались. Персия построила её в середине семнадцатого века для защиты кочевников-туркмен, которых селили в Кахетии. В 1659 году долина восстала, с гор спустились тушины, пшавы и хевсуры, и гарнизон пал. Трёх вождей позже казнили, их чтут как святых. Важа-Пшавела посвятил битве поэму, которую учат в школе.
  ka: |-
    ამ ციხისგან ცოტა რამ დარჩა და ქართველებსაც ეს სურდათ. სპარსელებმა ის მეჩვიდმეტე საუკუნის შუა ხანებში კახეთში ჩამოსახლებული თურქმანების დასაცავად ააგეს. 1659 წელს ბარი აჯანყდა, მთიდან თუშები, ფშავლები და ხევსურები ჩამოვიდნენ და ციხე აიღეს. სამი მეთაური მოგვიანებით აწამეს; ეკლესიამ ისინი წმინდანებად შერაცხა. ბრძოლას ვაჟა-ფშაველამ პოემა მიუძღვნა.
