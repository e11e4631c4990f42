import { useState } from 'react';

import { getServerNow } from '../api/serverClock';
import { useDevice } from '../device/DeviceContext';
import type { DateTimePickerProps } from '../device/types';
import { toDateKey } from '../utils/dates';
import { formatDate, type DateStyle } from '../utils/formatDate';
import { PickerField, type PickerFieldBaseProps } from './PickerField';

const DEFAULT_TIME = '09:00';

interface TimeFieldProps extends PickerFieldBaseProps {
  /** "HH:mm" for a time, "yyyy-MM-dd" for a date, or "" when unset. */
  value: string;
  onChange(value: string): void;
}

interface DateFieldProps extends TimeFieldProps, Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'> {
  dateStyle?: DateStyle;
}

function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  dateStyle = 'dayMonthYear',
  ...props
}: DateFieldProps & Pick<DateTimePickerProps, 'mode'>) {
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  return (
    <>
      <PickerField
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={isDate && value ? formatDate(value, dateStyle) : value}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={value || (isDate ? toDateKey(getServerNow()) : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField(props: DateFieldProps) {
  return <DateTimeField mode="date" {...props} />;
}

export function TimeField(props: TimeFieldProps) {
  return <DateTimeField mode="time" {...props} />;
}
