import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, layout, radius, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

// Four labels have no room for more in a narrow window.
const NARROW_MAX_FONT_SCALE = 1.15;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** "tab" switches a view; "radio" picks a form value. */
  role?: 'tab' | 'radio';
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'tab',
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && !isNarrow && <Icon name={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={isNarrow ? NARROW_MAX_FONT_SCALE : MAX_FONT_SCALE}
                style={layout.shrink}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget + 2, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.field - spacing.xs,
  },
  selected: { backgroundColor: colors.selected },
});
