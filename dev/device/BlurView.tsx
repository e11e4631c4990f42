import { View, type ViewStyle } from 'react-native';
import type { BlurViewProps } from '../../src/device/types';

// react-native-web passes `backdropFilter` through to CSS.
const blurStyle: ViewStyle & { backdropFilter: string } = { backdropFilter: 'blur(20px)' };

export function BlurView({ style }: BlurViewProps) {
  return <View style={[blurStyle, style]} />;
}
