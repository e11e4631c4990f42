import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, Text, Touchable, type IconName } from '../components';
import { useDevice } from '../device/DeviceContext';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, layout, radius, sizes, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Search: 'magnify',
  Appointments: 'calendar-check',
  Programs: 'food-apple',
  Dashboard: 'view-dashboard',
  Calendar: 'calendar-week',
  Clients: 'account-group',
  Finance: 'wallet',
  Account: 'account-circle',
};

const BAR_PADDING = 6;
const INDICATOR_SPRING = { duration: 280, dampingRatio: 0.85 };

export function CapsuleTabBar({ state, navigation }: BottomTabBarProps) {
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

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom, width: barWidth }]}>
      {Platform.OS === 'ios' && <BlurView style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textBody';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={[layout.center, styles.tab, { width: tabWidth }]}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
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
    </View>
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
