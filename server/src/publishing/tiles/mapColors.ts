export const MAP_COLORS = {
  land: '#10162E',
  building: '#1A2242',
  park: '#14302C',
  water: '#123A66',
  street: '#3A4670',
  mainStreet: '#5A679A',
  path: '#7783B0',
  label: '#D5DAF0',
  districtLabel: '#A3A9C2',
  waterLabel: '#9CC2FF',
  parkLabel: '#93C9B0',
};

/** Mixtures of the colours above, for anti-aliased edges. */
const EDGE_COLORS = ['#252E4F', '#2F3A60', '#4A5685', '#2C4852', '#11284A'];

/** One palette for all tiles keeps flat areas free of seams, and 16 colours fit in 4 bits. */
export const MAP_PALETTE = [...Object.values(MAP_COLORS), ...EDGE_COLORS];
