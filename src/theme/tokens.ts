export const colors = {
  background: '#121212',
  inset: '#171717',
  surface: '#1E1E1E',
  raised: '#2C2C2C',
  selected: '#383838',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  tabBar: '#242424',
  tabBarOverBlur: 'rgba(36, 36, 36, 0.6)',
  tabIndicator: 'rgba(255, 255, 255, 0.1)',
  text: '#FFFFFF',
  textBody: '#DADADA',
  textSecondary: '#A8A8A8',
  textPlaceholder: '#8F8F8F',
  textDisabled: '#858585',
  primary: '#22C55E',
  onPrimary: '#06210F',
  warning: '#FFC107',
  info: '#4DA3FF',
  danger: '#FF6B6B',
  expense: '#FF7043',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** `background` is the fill behind text of `color`; `surface` is the fainter fill of a whole card. */
export const tones = {
  primary: { color: colors.primary, background: '#1D3626', surface: '#142118', border: '#1B4A2C' },
  warning: { color: colors.warning, background: '#3D3417', surface: '#242012', border: '#574612' },
  info: { color: colors.info, background: '#223142', surface: '#161D26', border: '#244160' },
  danger: { color: colors.danger, background: '#3D2727', surface: '#251818', border: '#5A2E2E' },
  expense: { color: colors.expense, background: '#3B2821', surface: '#251A16', border: '#5A3122' },
  neutral: { color: colors.textSecondary, background: colors.raised, surface: colors.surface, border: colors.border },
} as const;

export type Tone = keyof typeof tones;

export const toneTextColors: Record<Tone, ColorName> = {
  primary: 'primary',
  warning: 'warning',
  info: 'info',
  danger: 'danger',
  expense: 'expense',
  neutral: 'textSecondary',
};

export const statusTones = {
  pending: 'warning',
  confirmed: 'primary',
  completed: 'info',
  no_show: 'danger',
  declined: 'neutral',
  cancelled_by_client: 'neutral',
  cancelled_by_dietitian: 'neutral',
} as const satisfies Record<string, Tone>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;

export const radius = { slot: 12, field: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, field: 50, button: 52, tabBar: 70 } as const;

export const typography = {
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  value: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: 0 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;
