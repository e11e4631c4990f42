import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, layout, sizes } from '../../theme';
import { Touchable } from '..';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The platform's switch, inside a touch target of full size. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[layout.center, styles.target]}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} disabled={isDisabled} color={colors.primary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  indicator: { pointerEvents: 'none' },
});
