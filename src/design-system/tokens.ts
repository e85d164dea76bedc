export const colors = {
  background: '#070B1F',
  surface: '#0E1430',
  control: '#171C33',
  player: '#1C2344',
  border: '#2A3152',
  accent: '#B7E628',
  selected: '#3B1D7A',
  text: '#FFFFFF',
  body: '#D5DAF0',
  muted: '#A3A9C2',
  position: '#6EA8FF',
  warning: '#FFC680',
  error: '#FF9C94',
  land: '#10162E',
  /** `background` at zero opacity; a gradient to plain `transparent` passes through grey on iOS. */
  clear: '#070B1F00',
  scrim: '#070B1FD9',
} as const;
export type ColorName = keyof typeof colors;

/** Font size and line height, in points. */
export const typeScale = {
  title: [30, 38],
  heading: [20, 27],
  body: [16, 25],
  row: [15, 21],
  caption: [13, 18],
  micro: [11, 15],
} as const;

export const radii = { thumbnail: 12, card: 16, sheet: 24 } as const;

export const SCREEN_MARGIN = 20;
