import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { CalendarProps } from 'react-native-calendars';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones, typography } from './tokens';

// Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle the whole library.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.onPrimary,
    secondaryContainer: tones.primary.background,
    onSecondaryContainer: colors.primary,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.textDisabled,
    inverseSurface: colors.selected,
    inverseOnSurface: colors.text,
    inversePrimary: colors.primary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: NavigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

export const calendarTheme: NonNullable<CalendarProps['theme']> = {
  backgroundColor: colors.transparent,
  calendarBackground: colors.transparent,
  monthTextColor: colors.text,
  textSectionTitleColor: colors.textSecondary,
  dayTextColor: colors.text,
  todayTextColor: colors.primary,
  textDisabledColor: colors.textDisabled,
  selectedDayBackgroundColor: colors.primary,
  selectedDayTextColor: colors.onPrimary,
  dotColor: colors.primary,
  selectedDotColor: colors.onPrimary,
  arrowColor: colors.text,
  textDayFontSize: typography.bodyStrong.fontSize,
  textDayFontWeight: typography.bodyStrong.fontWeight,
  textMonthFontSize: typography.section.fontSize,
  textMonthFontWeight: typography.section.fontWeight,
  textDayHeaderFontSize: typography.small.fontSize,
};
