/** Design tokens. LOOK.md says what they are for. */

const light = {
  page: '#F7FAFC',
  card: '#FFFFFF',
  inset: '#EDF2F7',
  text: '#1A202C',
  muted: '#616F84',
  accent: '#5C52FF',
  onAccent: '#FFFFFF',
  tint: '#EDECFF',
  onTint: '#5548CC',
  green: '#2E7C4F',
  red: '#C53030',
  divider: '#E2E8F0',
  outline: '#7A8DA7',
  scrim: '#12161F99',
};

const dark: Palette = {
  page: '#12161F',
  card: '#1A202C',
  inset: '#2D3748',
  text: '#F7FAFC',
  muted: '#A0AEC0',
  accent: '#A29CFF',
  onAccent: '#12161F',
  tint: '#2C2F5A',
  onTint: '#A29CFF',
  green: '#68D391',
  red: '#FC8181',
  divider: '#2D3748',
  outline: '#7A889C',
  scrim: '#000000B3',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };
export const RADIUS = { control: 8, card: 12, sheet: 16, pill: 999 };
export const TOUCH_TARGET = 48;
/** Tablets and desktop browsers get a phone-shaped column. */
export const COLUMN_WIDTH = 560;
export const SHADOW = {
  card: '0 1px 3px rgba(18, 22, 31, 0.08)',
  raised: '0 -2px 16px rgba(18, 22, 31, 0.16)',
};

export const FONT = { regular: 'Figtree-Regular', semibold: 'Figtree-SemiBold', bold: 'Figtree-Bold' };

/** `maxScale` is how far a style follows the system's text size: what is already large grows less. */
export const TYPE = {
  timer: { size: 56, font: FONT.bold, leading: 1.15, maxScale: 1 },
  hero: { size: 32, font: FONT.bold, leading: 1.15, maxScale: 1.3 },
  title: { size: 24, font: FONT.bold, leading: 1.25, maxScale: 1.4 },
  figure: { size: 20, font: FONT.bold, leading: 1.3, maxScale: 1.6 },
  heading: { size: 18, font: FONT.semibold, leading: 1.3, maxScale: 1.8 },
  strong: { size: 16, font: FONT.semibold, leading: 1.3, maxScale: 2 },
  body: { size: 16, font: FONT.regular, leading: 1.4, maxScale: 2 },
  label: { size: 14, font: FONT.semibold, leading: 1.3, maxScale: 2 },
  small: { size: 14, font: FONT.regular, leading: 1.4, maxScale: 2 },
  caption: { size: 12, font: FONT.regular, leading: 1.35, maxScale: 2 },
};
export type TypeStyle = keyof typeof TYPE;

/** Shown for a figure that does not exist yet. */
export const DASH = '–';
