import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '../offline/connectivity';
import { colors, layout, radius, sizes, spacing, tones, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: 'onPrimary' },
  secondary: { backgroundColor: colors.raised, color: 'text' },
  tonal: { backgroundColor: tones.primary.background, color: 'primary' },
  danger: { backgroundColor: tones.danger.background, color: 'danger' },
  text: { backgroundColor: colors.transparent, color: 'primary' },
  dangerText: { backgroundColor: colors.transparent, color: 'danger' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. A full-size button also shows the reason under itself. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { t } = useTranslation();
  const isBlockedOffline = useIsOffline() && requiresNetwork;
  const isUnavailable = isDisabled || isBlockedOffline;
  const isTextOnly = VARIANTS[variant].backgroundColor === colors.transparent;
  const isSmall = isCompact || isTextOnly;
  const color = isUnavailable ? 'textDisabled' : VARIANTS[variant].color;
  const backgroundColor = isUnavailable && !isTextOnly ? colors.raised : VARIANTS[variant].backgroundColor;

  return (
    <View style={[layout.stackTight, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={isBlockedOffline ? t('common.offline.actionDisabled') : undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[styles.button, isSmall && styles.small, isTextOnly && styles.textOnly, { backgroundColor }]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
        )}
        <Text variant={isSmall ? 'label' : 'bodyStrong'} color={color} align="center" style={layout.shrink}>
          {label}
        </Text>
      </Touchable>
      {isBlockedOffline && !isSmall && (
        <Text variant="small" color="textSecondary" align="center">
          {t('common.offline.actionDisabled')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  small: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, gap: 6, borderRadius: radius.slot },
  textOnly: { paddingHorizontal: spacing.xs },
});
