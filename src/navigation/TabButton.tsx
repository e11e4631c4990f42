import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { layout } from '../theme';
import { TABS } from './tabs';
import type { TabName } from './types';

interface TabButtonProps {
  name: TabName;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ name, width, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const labelStyle = useIsNarrowWindow() ? styles.narrowLabel : styles.label;
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textBody';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.center, styles.tab, { width }]}
    >
      <Icon name={TABS[name].icon} size={24} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} allowFontScaling={false} style={labelStyle}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { gap: 2 },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
});
