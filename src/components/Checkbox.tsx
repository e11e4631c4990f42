import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, sizes, spacing } from '../theme';
import { Field, type FieldStateProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends FieldStateProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  trailing?: ReactNode;
}

export function Checkbox({ label, value, onChange, trailing, ...fieldProps }: CheckboxProps) {
  const uncheckedColor = fieldProps.error ? 'danger' : 'textSecondary';
  return (
    <Field {...fieldProps} style={[styles.field, Boolean(fieldProps.error) && styles.invalid, fieldProps.style]}>
      <View style={layout.rowTight}>
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={[layout.row, layout.fill, styles.target]}
        >
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? 'primary' : uncheckedColor}
          />
          <Text variant="bodySmall" style={layout.fill}>
            {label}
          </Text>
        </Touchable>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  invalid: { marginBottom: spacing.sm },
  target: { minHeight: sizes.touchTarget },
});
