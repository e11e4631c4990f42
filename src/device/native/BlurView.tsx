import { BlurView as NativeBlurView } from '@react-native-community/blur';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import type { BlurViewProps } from '../types';

export function BlurView({ style }: BlurViewProps) {
  // The Android blur redraws the whole screen on each frame, so Android gets an opaque surface.
  if (Platform.OS === 'android') {
    return <View style={[styles.opaqueSurface, style]} />;
  }
  return (
    <NativeBlurView style={style} blurType="dark" blurAmount={20} reducedTransparencyFallbackColor={colors.surface} />
  );
}

const styles = StyleSheet.create({
  opaqueSurface: { backgroundColor: colors.surface },
});
