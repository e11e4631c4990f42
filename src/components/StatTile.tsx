import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { IconBubble, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

/** Shares a `layout.columns` row equally with its siblings. */
export function StatTile({ label, value, icon, tone, onPress }: StatTileProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={onPress && `${label}, ${value}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      {icon && <IconBubble name={icon} tone={tone} size={34} />}
      <View>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant={isNarrow ? 'bodyStrong' : 'value'} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 14 },
  narrowTile: { paddingHorizontal: 10 },
});
