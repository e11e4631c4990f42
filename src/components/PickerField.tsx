import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { layout } from '../theme';
import { Field, fieldStyles, type FieldStateProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldBaseProps extends FieldStateProps {
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  hint?: string;
  isDisabled?: boolean;
}

interface PickerFieldProps extends PickerFieldBaseProps {
  valueText?: string;
  icon: IconName;
  onPress(): void;
}

/** A field that opens a picker. Its accessible name is "label, value". */
export function PickerField({
  label,
  isLabelHidden,
  placeholder,
  isDisabled,
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const valueColor = valueText ? 'text' : 'textPlaceholder';
  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <Touchable
        aria-label={valueText ? `${label}, ${valueText}` : label}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <Text color={isDisabled ? 'textDisabled' : valueColor} numberOfLines={2} style={layout.fill}>
          {valueText || placeholder || t('common.select')}
        </Text>
        <Icon name={icon} color={isDisabled ? 'textDisabled' : 'textSecondary'} />
      </Touchable>
    </Field>
  );
}
