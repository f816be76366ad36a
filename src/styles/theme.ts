export const colors = {
  primary: '#0A7476',
  primaryDark: '#075C5E',
  primaryTint: '#DDF0EE',
  primaryLight: '#6CC5C4',
  background: '#EAF4F2',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F2',
  divider: '#DCE6E5',
  inputBorder: '#7F9395',
  text: '#14292C',
  textSecondary: '#55686B',
  textOnPrimary: '#FFFFFF',
  textOnPrimarySecondary: '#D6EFED',
  error: '#B3261E',
  accent: '#F0A03C',
  transparent: 'transparent',
  waitingRoomBackground: '#0E3437',
  waitingRoomPanel: '#164548',
  waitingRoomTextSecondary: '#9FD4D2',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and tint pairs, each with a contrast ratio of at least 4.5. */
export const tones = {
  info: { foreground: '#2458A6', background: '#E8F0FC' },
  warning: { foreground: '#8F4F00', background: '#FEF2E2' },
  primary: { foreground: colors.primary, background: colors.primaryTint },
  success: { foreground: '#1B6E3F', background: '#E4F6EA' },
  error: { foreground: colors.error, background: '#FDE9E8' },
  neutral: {
    foreground: colors.textSecondary,
    background: colors.surfaceMuted,
  },
} as const;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  maxContentWidth: 720,
  /** Bottom padding that lets a list scroll clear of the floating button. */
  floatingButtonInset: 88,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(20, 41, 44, 0.1)',
  floating: '0 4px 12px rgba(20, 41, 44, 0.28)',
} as const;

/** One family per weight: Android does not select a bundled font by weight. */
export const fonts = {
  regular: 'AnekLatin-Regular',
  medium: 'AnekLatin-Medium',
  semiBold: 'AnekLatin-SemiBold',
  bold: 'AnekLatin-Bold',
} as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: fonts.bold },
  heading: { fontSize: 26, lineHeight: 32, fontFamily: fonts.bold },
  subheading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.semiBold },
  title: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semiBold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  chip: { fontSize: 13, lineHeight: 16, fontFamily: fonts.semiBold },
} as const;
