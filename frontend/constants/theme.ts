// Design tokens. LOOK.md describes the look that they produce.

import { Platform, type TextStyle } from 'react-native';

const palette = {
  white: '#ffffff',
  mint: '#c6e9e3',
  teal: '#0f766e',
  brightTeal: '#3cc4b2',
  deepTeal: '#0a3f39',
  gold: '#f7cf62',
  brown: '#4a3200',
};

const lightColors = {
  page: '#f4f7f6',
  card: palette.white,
  frostedCard: 'rgba(255, 255, 255, 0.94)',
  outline: palette.mint,
  fieldBorder: '#5f948d',
  switchTrack: '#878f8e',
  text: '#1c2725',
  muted: '#5c6b68',
  primary: palette.teal,
  onPrimary: palette.white,
  tint: palette.mint,
  onTint: palette.deepTeal,
  neutralTint: '#e4ebe9',
  pro: palette.gold,
  onPro: palette.brown,
  warningTint: '#fdf0c8',
  warning: palette.brown,
  error: '#a6192a',
  onError: palette.white,
  errorTint: '#fbe4e6',
  header: palette.deepTeal,
  onHeader: palette.white,
  onHeaderMuted: palette.mint,
  headerButton: 'rgba(4, 33, 29, 0.62)',
  headerButtonBorder: 'rgba(255, 255, 255, 0.28)',
  backdrop: 'rgba(3, 16, 14, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  page: '#06100e',
  card: '#0b1a17',
  frostedCard: 'rgba(11, 26, 23, 0.93)',
  outline: '#1d4842',
  fieldBorder: '#4f837c',
  switchTrack: '#66706e',
  text: '#f2f8f7',
  muted: '#a3b8b4',
  primary: palette.brightTeal,
  onPrimary: '#04211d',
  tint: '#123a35',
  onTint: palette.mint,
  neutralTint: '#1a2a27',
  warningTint: '#3a2d08',
  warning: '#fbe3a0',
  error: '#ff8a8a',
  onError: '#33060b',
  errorTint: '#3a1418',
  header: '#072723',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
// `control` is a pill around one line of text, and a rounded box around several.
export const RADIUS = {
  field: 12,
  card: 16,
  sheet: 24,
  control: 26,
  dialog: 28,
  pill: 999,
} as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 520;
export const NARROW_SCREEN_WIDTH = 360;
export const LARGE_FONT_SCALE = 1.4;
export const FADE_DURATION_MS = 220;
export const PRESSED_SCALE = 0.985;

export type SpaceName = keyof typeof SPACE;

// Browsers render text before Poppins has loaded; phones accept only a single family name.
const getFontFamily = (name: string): string =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const FONTS = {
  regular: getFontFamily('Poppins_400Regular'),
  semibold: getFontFamily('Poppins_600SemiBold'),
  bold: getFontFamily('Poppins_700Bold'),
};

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headings and row titles grow less than body text, so that their words still fit a narrow screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  title: 1.5,
  section: 1.75,
  row: 1.75,
};

/** Background and foreground pairs for badges and banners. */
export const TONES = {
  positive: { background: 'tint', foreground: 'onTint' },
  neutral: { background: 'neutralTint', foreground: 'text' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
  pro: { background: 'pro', foreground: 'onPro' },
  inverse: { background: 'onTint', foreground: 'card' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  pageMargin: number;
  /** The phone's text size is so large that rows stack and decoration gives way to text. */
  isLargeText: boolean;
}
