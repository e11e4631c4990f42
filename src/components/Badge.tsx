import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, spacing, statusTones, toneTextColors, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Without a tone the badge is a plain tag. */
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps) {
  const color = tone ? toneTextColors[tone] : 'textBody';
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone ?? 'neutral'].background }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant={tone ? 'badge' : 'small'} color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface StatusChipProps extends Pick<BadgeProps, 'icon' | 'style'> {
  status: keyof typeof statusTones;
}

export function StatusChip({ status, ...props }: StatusChipProps) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={statusTones[status]} {...props} />;
}

const styles = StyleSheet.create({
  // The outer row keeps the pill at its content's width in a column, without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
