category: restaurant
name:
  en: Café Adjara
  ru: Кафе «Аджара»
  ka: კაფე „აჭარა“
description:
  en: |-
    A restaurant near the harbour, named after the region. Ask whether they have the local dishes: borano, cheese melted in butter, or sinori, soft rolls of thin dough.
  ru: |-
    Ресторан недалеко от порта. Спросите, есть ли аджарские блюда: борано, сыр в топлёном масле, или рулетики синори.
  ka: |-
    რესტორანი პორტთან ახლოს. იკითხეთ, აქვთ თუ არა აჭარული კერძები: ბორანო, ანუ ერბოში გამდნარი ყველი, ან სინორი.
lat: 41.65094
lng: 41.64225
osmId: node/3514496710
