import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOffline } from '../offline/connectivity';
import { colors, layout, radius, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  requiresNetwork?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  isDisabled = false,
  isLoading = false,
  requiresNetwork = false,
}: IconButtonProps) {
  const isUnavailable = (useIsOffline() && requiresNetwork) || isDisabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[layout.center, styles.button, { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={isUnavailable ? 'textDisabled' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.full },
});
