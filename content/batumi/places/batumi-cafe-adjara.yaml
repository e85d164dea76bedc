category: restaurant
name:
  en: Café Adjara
  ru: Кафе «Аджара»
  ka: კაფე „აჭარა“
description:
  en: |-
    A convenient place near the harbour to try the region's own dishes. Ask for borano, cheese melted in butter, or sinori, soft rolls of thin dough.
  ru: |-
    Удобное место у порта, чтобы познакомиться с местной кухней. Спросите борано, сыр в топлёном масле, или рулетики синори.
  ka: |-
    მოსახერხებელი ადგილი პორტთან, ადგილობრივი სამზარეულოს გასაცნობად. იკითხეთ ბორანო, ერბოში გამდნარი ყველი, ან სინორი.
lat: 41.65094
lng: 41.64225
osmId: node/3514496710
