import type { TextStyle } from 'react-native';
// The two brand colours are JSON because the app's config reads them too.
import brand from './brand.json';

export const colors = {
  navy: brand.navy,
  navyTint: '#ECEEF7',
  navyRaised: '#374275',
  onNavyMuted: '#C9CEE8',
  money: brand.money,
  page: '#F9FAFB',
  card: '#FFFFFF',
  headerBand: '#EBEDF0',
  tabBar: '#F5F7FA',
  tabPill: '#DFE3F5',
  text: '#111827',
  textSecondary: '#4B5563',
  placeholder: '#6B7280',
  fieldBorder: '#858BAD',
  line: '#E5E7EB',
  lineStrong: '#D1D5DB',
  success: '#059669',
  danger: '#B91C1C',
  scrim: 'rgba(17, 24, 39, 0.55)',
  navyVeil: 'rgba(20, 32, 92, 0.08)',
} as const;

/** Ink on wash. Each pair has a contrast of 6:1 or more. */
export const tones = {
  navy: { ink: colors.navy, wash: colors.navyTint },
  money: { ink: colors.navy, wash: colors.money },
  muted: { ink: colors.textSecondary, wash: '#F3F4F6' },
  good: { ink: '#065F46', wash: '#D1FAE5' },
  warning: { ink: '#92400E', wash: '#FEF3C7' },
  bad: { ink: '#991B1B', wash: '#FEE2E2' },
  info: { ink: '#1E40AF', wash: '#DBEAFE' },
  warehouse: { ink: '#9A3412', wash: '#FFEDD5' },
  hospitality: { ink: '#6B21A8', wash: '#F3E8FF' },
  facilities: { ink: '#115E59', wash: '#CCFBF1' },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  tiny: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tinyStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  barTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  amount: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  money: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { field: 12, row: 16, card: 20, dialog: 24, sheet: 32, round: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(17, 24, 39, 0.05)',
  button: '0 4px 10px rgba(20, 32, 92, 0.22)',
  overlay: '0 8px 28px rgba(17, 24, 39, 0.22)',
} as const;

export const sizes = {
  target: 44,
  field: 54,
  button: 56,
  tabBar: 72,
  /** Below this width a row stacks what it would put side by side. */
  narrow: 360,
  /** The centred column of a screen. */
  column: 640,
  /** From this width the tab bar is a side rail, and lists sit beside their detail. */
  wide: 900,
  rail: 224,
} as const;
