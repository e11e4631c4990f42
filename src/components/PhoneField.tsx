import { StyleSheet, View } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';

import { colors, spacing } from '../theme';
import { COUNTRY_CALLING_CODE, extractNationalDigits } from '../utils/phone';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

const NATIONAL_NUMBER_MASK = Array.from('### ### ## ##', (character) => (character === '#' ? /\d/ : character));

/** Normalizes before masking, because the mask would truncate a number that has a prefix. */
function maskPhone(text: string): string {
  return formatWithMask({ text: extractNationalDigits(text), mask: NATIONAL_NUMBER_MASK }).masked;
}

/** `value` is the masked national number; `normalizePhone` turns it into E.164. */
export function PhoneField({ onChangeText, ...props }: TextFieldProps) {
  return (
    <TextField
      placeholder="5XX XXX XX XX"
      keyboardType="phone-pad"
      autoComplete="tel"
      textContentType="telephoneNumber"
      prefix={
        <View style={styles.prefix}>
          <Text variant="bodyStrong">{COUNTRY_CALLING_CODE}</Text>
        </View>
      }
      onChangeText={(text) => onChangeText(maskPhone(text))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  prefix: {
    paddingRight: spacing.md,
    marginRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.borderStrong,
  },
});
