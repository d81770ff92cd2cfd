export const LIGHT_COLORS = {
  background: '#FBF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#F4EDE4',
  divider: '#E6DDD0',
  outline: '#94887B',
  text: '#26201D',
  textMuted: '#6B6058',
  /** Coral as a fill. It is too light for text, which takes `accent`. */
  primary: '#FF8A73',
  onPrimary: '#2A0F0A',
  brand: '#ED634E',
  accent: '#C5392B',
  accentMuted: '#FDEDE8',
  illustration: '#F7B5A4',
  star: '#F8B42E',
  starOutline: '#C77F00',
  danger: '#A81D32',
  success: '#2B6B4A',
  successMuted: '#E4F1E8',
  scrim: 'rgba(38, 32, 29, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#161312',
  surface: '#221E1C',
  surfaceMuted: '#2D2825',
  divider: '#38322E',
  outline: '#7D726A',
  text: '#F3EDE6',
  textMuted: '#B3A89F',
  primary: '#FF8F7A',
  onPrimary: '#2A0F0A',
  brand: '#FF8F7A',
  accent: '#FF8F7A',
  accentMuted: '#3F241F',
  illustration: '#8A4436',
  star: '#F5B940',
  starOutline: '#F5B940',
  danger: '#FF9AA5',
  success: '#86D1A6',
  successMuted: '#1D3227',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Grounds for a white initial, in both themes. */
export const AVATAR_COLORS = [
  '#B0533F',
  '#94661C',
  '#5F7637',
  '#357766',
  '#3F6F96',
  '#6B62A3',
  '#99548A',
  '#7D6655',
];

/** Inks of the decorative patterns on talk cards, in both themes. */
export const GENRE_COLORS = {
  moss: '#7F9A4B',
  persimmon: '#DB8238',
  indigo: '#4F88B8',
  teal: '#43988A',
  wisteria: '#8A7CC4',
  plum: '#D0688A',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADIUS = { tag: 6, control: 12, sheet: 20, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const COLUMN_WIDTH = 640;
export const WIDE_COLUMN_WIDTH = 960;
export const ANIMATION_MS = 200;
export const CARD_SHADOW = '0 3px 10px rgba(60, 30, 20, 0.08)';
export const RAISED_SHADOW = '0 4px 14px rgba(60, 30, 20, 0.22)';
