import { useState } from 'react';

import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickerFieldBaseProps } from './PickerField';

interface SelectFieldProps<Value> extends PickerFieldBaseProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField icon="chevron-down" valueText={valueText} onPress={() => setIsOpen(true)} {...props} />
      <OptionSheet
        isVisible={isOpen}
        title={props.label}
        options={options}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
