import type { Tone } from './tokens';

/** The light palette of exported documents. */
export const printColors = {
  text: '#17201A',
  textSecondary: '#5B655E',
  rule: '#DFE5E0',
  surface: '#F4F7F4',
  primaryText: '#13753A',
  primarySurface: '#E6F7EC',
  dangerText: '#C62828',
  primary: '#22C55E',
  warning: '#FFC107',
  info: '#4DA3FF',
  danger: '#FF6B6B',
  expense: '#FF7043',
  neutral: '#A8B0AA',
} as const satisfies Record<Tone, string> & Record<string, string>;

export type PrintColor = keyof typeof printColors;
