import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** True in the first screen of a tab's stack, which is the only one that shows the tab bar. */
export const IsTabScreenContext = createContext(false);

export function useIsTabScreen(): boolean {
  return useContext(IsTabScreenContext);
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
