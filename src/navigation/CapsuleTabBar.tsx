import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '../components';
import { useDevice } from '../device/DeviceContext';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, layout, radius, sizes, spacing } from '../theme';
import { TABS } from './tabs';
import type { TabName } from './types';

const BAR_PADDING = 6;
const SLIDE_DURATION_MS = 200;
const INDICATOR_SPRING = { duration: 280, dampingRatio: 0.85 };

export function CapsuleTabBar({ state, navigation, tabNames }: BottomTabBarProps & { tabNames: TabName[] }) {
  const { t } = useTranslation();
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
    <Animated.View
      role="tablist"
      aria-hidden={isDetailOpen}
      style={[styles.bar, { bottom, width: barWidth }, barStyle]}
    >
      {Platform.OS === 'ios' && <BlurView style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {tabNames.map((name, index) => {
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textBody';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(name, index)}
            style={[layout.center, styles.tab, { width: tabWidth }]}
          >
            <Icon name={TABS[name].icon} size={24} color={color} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={isNarrow ? styles.narrowLabel : styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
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
  tab: { gap: 2 },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
});
