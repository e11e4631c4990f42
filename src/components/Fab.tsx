import { StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useIsOffline } from '../offline/connectivity';
import { colors, layout, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

interface FabProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  requiresNetwork?: boolean;
}

export function Fab({ label, onPress, icon = 'plus', requiresNetwork = false }: FabProps) {
  const bottom = useBottomInset() + spacing.lg;
  const isDisabled = useIsOffline() && requiresNetwork;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.center, styles.fab, isDisabled && styles.disabled, { bottom }]}
    >
      <Icon name={icon} size={28} color={isDisabled ? 'textDisabled' : 'onPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.screen,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.backdrop}`,
  },
  disabled: { backgroundColor: colors.raised },
});
