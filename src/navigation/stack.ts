import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { layout } from '../theme';
import type { StackParamList } from './types';

export const Stack = createStackNavigator<StackParamList>();

export function useStackOptions(): StackNavigationOptions {
  return { headerShown: false, cardStyle: layout.fill, animation: useReducedMotion() ? 'none' : 'default' };
}
