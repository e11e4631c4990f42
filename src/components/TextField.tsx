import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, fieldStyles, type FieldStateProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldStateProps, Omit<InputProps, 'style'> {
  label: string;
  hint?: string;
  /** Shows a "12/500" counter. Longer text is kept, so the form's schema must refuse it. */
  characterLimit?: number;
  prefix?: ReactNode;
  suffix?: string;
  /** Of a multiline field. */
  minHeight?: number;
}

export function TextField({
  label,
  hint,
  error,
  scrollRequestId,
  characterLimit,
  prefix,
  suffix,
  minHeight = 96,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit ? `${inputProps.value.length}/${characterLimit}` : undefined;

  return (
    <Field {...{ label, hint, error, counter, scrollRequestId, isFocused, style }}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
        {typeof prefix === 'string' ? <Text variant="bodyStrong">{prefix}</Text> : prefix}
        <Input
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && [styles.multiline, { minHeight, maxHeight: Math.max(minHeight, 200) }]}
          {...inputProps}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { textAlignVertical: 'top' },
});
