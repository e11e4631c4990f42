import { useEffect, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '../theme';
import { fieldStyles } from './Field';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a box or label. */
export function Input({ value, onChangeText, style, ...props }: InputProps) {
  // Inside a sheet the new `value` arrives one commit late. Rendering the old one in between would move the caret.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useEffect(() => setPendingText(null), [pendingText]);

  return (
    <TextInput
      value={pendingText ?? value}
      onChangeText={(text) => {
        setPendingText(text);
        onChangeText(text);
      }}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textPlaceholder}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fieldStyles.input, style]}
      {...props}
    />
  );
}
