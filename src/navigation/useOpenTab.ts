import { StackActions, useNavigation } from '@react-navigation/native';

import { useIsTabScreen } from '../hooks/useBottomInset';
import type { TabName } from './types';

/** Returns a function that closes the open detail screens and switches to a tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (name) => {
    if (!isTabScreen) {
      navigation.dispatch(StackActions.popToTop());
    }
    navigation.navigate(`${name}Tab`);
  };
}
