// The one source of the look. Tailwind, the kit and the widgets all read it.

const light = {
  page: '#FFFFFF',
  surface: '#F7F8FA',
  ink: '#131519',
  muted: '#5F6470',
  hairline: '#DADCE3',
  outline: '#8A8F9C',
  action: '#1E5EF9',
  'action-tint': '#E9EFFE',
  'on-action': '#FFFFFF',
  'on-tint': '#1747BB',
  best: '#775A00',
  'best-tint': '#FFFBE8',
  hardest: '#5B3FA8',
  'hardest-tint': '#F3EFFD',
  danger: '#C0262D',
  'danger-tint': '#FDF0F0',
  scrim: '#13151999',
  'on-scrim': '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#131519',
  surface: '#22252B',
  ink: '#F7F8FA',
  muted: '#B8BCC7',
  hairline: '#333740',
  outline: '#737885',
  action: '#7FA4FF',
  'action-tint': '#16264D',
  'on-action': '#0B1633',
  'on-tint': '#B9CDFD',
  best: '#FFD966',
  'best-tint': '#332A0C',
  hardest: '#CBB8FF',
  'hardest-tint': '#2A2247',
  danger: '#FF9A9E',
  'danger-tint': '#3A1A1D',
  scrim: '#000000B3',
  'on-scrim': '#FFFFFF',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  '2xl': 24,
  '3xl': 32,
  '4xl': 40,
  '5xl': 48,
};

export const radii = { control: 8, card: 12 };

export const fontFaces = {
  regular: 'Pretendard-Regular',
  strong: 'Pretendard-Bold',
};

/** Font size and line height. */
export const typeScale = {
  28: [28, 36],
  24: [24, 32],
  20: [20, 26],
  18: [18, 26],
  16: [16, 24],
  14: [14, 20],
  12: [12, 16],
} satisfies Record<number, [number, number]>;

export const TOUCH_TARGET = 44;
export const WIDE_FROM = 768;
export const FORM_WIDTH = 720;
