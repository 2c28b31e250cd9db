export const LIGHT_COLORS = {
  background: '#FBFAF7',
  header: '#EDF5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EFE9',
  text: '#1E2826',
  textMuted: '#59635F',
  outline: '#7A847F',
  divider: '#E1E2DB',
  primary: '#17695A',
  onPrimary: '#FFFFFF',
  primaryTint: '#D5EDE4',
  onPrimaryTint: '#0C4238',
  accent: '#AE4F08',
  chartPoint: '#2B5FA8',
  warning: '#7A4200',
  warningTint: '#FFF0D6',
  danger: '#B3261E',
  dangerTint: '#FDE7E3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#141917',
  header: '#1B2622',
  surface: '#1B211F',
  surfaceMuted: '#252C29',
  text: '#E4EBE7',
  textMuted: '#A9B6B0',
  outline: '#85928C',
  divider: '#303936',
  primary: '#7FD6BF',
  onPrimary: '#00382E',
  primaryTint: '#124A3F',
  onPrimaryTint: '#B4F2E0',
  accent: '#F5A662',
  chartPoint: '#A9C6FA',
  warning: '#FFCF8A',
  warningTint: '#42300C',
  danger: '#FFB4AB',
  dangerTint: '#521C18',
};

export const FONTS = { regular: 'Figtree_400Regular', semibold: 'Figtree_600SemiBold' } as const;

export const TYPOGRAPHY = {
  metric: { fontSize: 44, lineHeight: 52, fontFamily: FONTS.semibold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONTS.semibold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
  control: { fontSize: 13, lineHeight: 17, fontFamily: FONTS.semibold },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits of the system's text scale: large type grows less, and `control` labels share one row. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  metric: 1.25,
  title: 1.4,
  heading: 1.7,
  body: 2,
  label: 2,
  caption: 2,
  control: 1.3,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { field: 12, button: 16, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.38;
