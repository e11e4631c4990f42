import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, layout, radius } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radius.card }: SkeletonProps) {
  return <View style={[layout.shrink, { height, width, borderRadius, backgroundColor: colors.raised }]} />;
}

/** Pulses the skeletons inside it, and announces them as one progress indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[layout.stack, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** Cards with an avatar and two lines of text. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={layout.row}>
      <Skeleton width={48} height={48} borderRadius={radius.full} />
      <View style={[layout.fill, layout.stackTight]}>
        <Skeleton width="60%" height={14} />
        <Skeleton width="40%" height={12} />
      </View>
    </Card>
  ));
}
