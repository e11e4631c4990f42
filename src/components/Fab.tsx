import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { useBottomInset } from '../hooks/useBottomInset';
import { useIsOffline } from '../offline/connectivity';
import { radius, spacing } from '../theme';
import type { IconName } from './Icon';

export const FLOATING_BUTTON_DIAMETER = 56;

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
    <FAB
      icon={icon}
      accessibilityLabel={label}
      customSize={FLOATING_BUTTON_DIAMETER}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.fab, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: spacing.screen, borderRadius: radius.full },
});
