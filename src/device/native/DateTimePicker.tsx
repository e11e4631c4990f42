import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time needs a day on which no time zone skips an hour.
const TIME_REFERENCE_DATE = '2020-01-15';
// Both locales use the 24-hour clock.
const IOS_LOCALES: Record<string, string> = { tr: 'tr-TR', en: 'en-GB' };

/** The pickers work in the phone's time zone, so the wall-clock strings are parsed and formatted in it. */
function buildPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

function AndroidDialog(props: DateTimePickerProps) {
  const { mode, onConfirm, onDismiss } = props;
  const confirmDate = useEffectEvent((date: Date) => onConfirm(lightFormat(date, VALUE_FORMATS[mode])));
  const dismissDialog = useEffectEvent(onDismiss);
  const getOptions = useEffectEvent(() => buildPickerOptions(props));

  // The library's component resets the open dialog whenever a callback prop changes; its imperative API does not.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet(props: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const options = buildPickerOptions(props);
  const [date, setDate] = useState(options.value);
  const confirmDate = () => props.onConfirm(lightFormat(date, VALUE_FORMATS[props.mode]));

  return (
    <BottomSheet
      title={props.title}
      isScrollable={false}
      onDismiss={props.onDismiss}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <NativePicker
        {...options}
        value={date}
        display="spinner"
        themeVariant="dark"
        locale={IOS_LOCALES[i18n.language]}
        style={styles.picker}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </BottomSheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
