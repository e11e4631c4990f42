import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { useDevice } from '../device/DeviceContext';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, radius, sizes, spacing } from '../theme';
import { TabBarScrim } from './TabBarScrim';
import { TabButton } from './TabButton';
import type { TabName } from './types';

const BAR_PADDING = 6;
const SLIDE_DURATION_MS = 200;
const INDICATOR_SPRING = { duration: 280, dampingRatio: 0.85 };

export function CapsuleTabBar({ state, navigation, tabNames }: BottomTabBarProps & { tabNames: TabName[] }) {
  const { BlurView } = useDevice();
  const bottom = useTabBarOffset();
  const windowWidth = useWindowDimensions().width;
  const isNarrow = useIsNarrowWindow();
  const barWidth = windowWidth - 2 * (isNarrow ? spacing.sm : spacing.lg);
  const tabWidth = (barWidth - 2 * BAR_PADDING) / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  const isDetailOpen = (state.routes[state.index]?.state?.index ?? 0) > 0;
  const barOffset = isDetailOpen ? bottom + sizes.tabBar : 0;
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(barOffset, { duration: SLIDE_DURATION_MS }) }],
  }));

  function selectTab(name: TabName, index: number) {
    // A list on the selected tab listens for this event, and scrolls to its top.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(`${name}Tab`);
  }

  return (
    <View aria-hidden={isDetailOpen} style={[styles.container, isDetailOpen && styles.hidden]}>
      <Animated.View style={[styles.slidingArea, { paddingBottom: bottom }, barStyle]}>
        <TabBarScrim />
        <View role="tablist" style={[styles.bar, { width: barWidth }]}>
          {Platform.OS === 'ios' && <BlurView style={StyleSheet.absoluteFill} />}
          <View style={[StyleSheet.absoluteFill, styles.tint]} />
          <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
          {tabNames.map((name, index) => (
            <TabButton
              key={name}
              name={name}
              width={tabWidth}
              isSelected={index === state.index}
              onPress={() => selectTab(name, index)}
            />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  hidden: { pointerEvents: 'none' },
  slidingArea: { alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: BAR_PADDING,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  tint: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: Platform.OS === 'ios' ? colors.tabBarOverBlur : colors.tabBar,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.tabIndicator,
  },
});
