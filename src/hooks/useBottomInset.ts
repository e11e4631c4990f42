import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The distance from the window's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  // Android's inset can be filled with navigation buttons. The home indicator leaves the top of its inset empty.
  const adjustment = Platform.OS === 'android' ? spacing.sm : -spacing.md;
  return Math.max(useSafeAreaInsets().bottom + adjustment, spacing.md);
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return useIsTabScreen() ? tabBarOffset + sizes.tabBar : insets.bottom;
}
