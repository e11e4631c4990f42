import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Field, fieldStyles, Input, Text } from '../components';
import { colors, spacing } from '../theme';
import { CODE_LENGTH, type CodeEntry } from './useCodeEntry';

/** Six cells under one invisible input, so that paste, SMS autofill and screen readers see a single field. */
export function CodeField({ entry }: { entry: CodeEntry }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isEditable = entry.hasSentCode && !entry.needsNewCode;
  const activeIndex = isFocused && isEditable ? Math.min(entry.code.length, CODE_LENGTH - 1) : null;
  const isRejected = Boolean(entry.errorMessage) && entry.code === '' && isEditable;

  useEffect(() => {
    if (isEditable) {
      inputRef.current?.focus();
    }
  }, [isEditable]);

  return (
    <Field error={entry.errorMessage} isFocused={isFocused}>
      <View>
        <View aria-hidden style={[styles.cells, !isEditable && styles.disabled]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                index === activeIndex && fieldStyles.focused,
                isRejected && fieldStyles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {entry.code[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          ref={inputRef}
          aria-label={t('auth.code.label')}
          value={entry.code}
          onChangeText={entry.changeCode}
          editable={isEditable}
          keyboardType="number-pad"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          caretHidden
          selectionColor={colors.transparent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0, borderColor: colors.borderStrong },
  disabled: { opacity: 0.4 },
  // iOS delivers no touches to a view with an opacity below 0.01, and Android ignores a transparent text color.
  input: { opacity: 0.02, color: colors.transparent },
});
