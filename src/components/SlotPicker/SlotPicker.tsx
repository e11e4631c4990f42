import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { useSlots } from '../../api/dietitians';
import { layout, radius } from '../../theme';
import { formatDate, formatPhoneLocalTime, toDateKey, toIstanbulDate } from '../../utils';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { DateStrip, type StripPosition } from './DateStrip';
import { SlotGrid } from './SlotGrid';
import { styles } from './styles';

interface SelectionProps {
  /** The start of the selected slot. */
  value: string | null;
  onChange(start: string): void;
}

interface SlotPickerProps extends SelectionProps {
  dietitianId: string;
  /** The appointment being moved. The strip opens on its day, and its own time counts as free. */
  movedAppointment?: Pick<Schema<'AppointmentRead'>, 'id' | 'start'>;
}

/** A date strip over the selected day's slots. It spans the content width of a `Screen`. */
export function SlotPicker({ dietitianId, movedAppointment, ...selection }: SlotPickerProps) {
  const query = useSlots(dietitianId, movedAppointment?.id);
  return (
    <QueryView query={query} skeleton={<SlotPickerSkeleton />}>
      {({ days }) => (
        <LoadedSlotPicker days={days} initialStart={selection.value ?? movedAppointment?.start} {...selection} />
      )}
    </QueryView>
  );
}

export function SlotPickerSkeleton() {
  return (
    <>
      <Skeleton width="40%" height={24} />
      <Skeleton height={76} />
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={layout.rowTight}>
          {[0, 1, 2, 3].map((columnIndex) => (
            <Skeleton key={columnIndex} height={44} borderRadius={radius.slot} />
          ))}
        </View>
      ))}
    </>
  );
}

interface LoadedSlotPickerProps extends SelectionProps {
  days: Schema<'SlotDay'>[];
  /** Without it, the strip opens on the first free day. */
  initialStart?: string;
}

function LoadedSlotPicker({ days, initialStart, value, onChange }: LoadedSlotPickerProps) {
  const { t } = useTranslation();
  const [chosenPosition, setPosition] = useState<StripPosition | null>(
    initialStart ? { date: toDateKey(initialStart), unit: 'day' } : null,
  );
  const freeDays = days.filter((day) => day.slots.length > 0);
  const [firstFreeDay] = freeDays;

  if (!firstFreeDay) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title={t('booking.slots.none')}
        message={t('booking.slots.noneMessage')}
      />
    );
  }

  const position = chosenPosition ?? { date: firstFreeDay.date, unit: 'day' };
  const shownDay = freeDays.find(({ date }) =>
    position.unit === 'day'
      ? date === position.date
      : isSameISOWeek(toIstanbulDate(date), toIstanbulDate(position.date)),
  );
  const suggestedDate = (freeDays.find(({ date }) => date > position.date) ?? firstFreeDay).date;
  const isPhoneInOtherZone = formatPhoneLocalTime(firstFreeDay.date) !== null;

  return (
    <View style={layout.stack}>
      <DateStrip
        days={days}
        weekDate={position.date}
        selectedDate={shownDay?.date ?? position.date}
        onChange={setPosition}
      />
      {isPhoneInOtherZone && <Notice tone="info" icon="earth" message={t('booking.slots.timeZone')} />}
      {shownDay ? (
        <SlotGrid
          slots={shownDay.slots}
          value={value}
          onChange={(start) => {
            // Pins the day, so that a refetch which empties it does not move the strip.
            setPosition({ date: shownDay.date, unit: 'day' });
            onChange(start);
          }}
        />
      ) : (
        <Card style={styles.emptyDay}>
          <Icon name="calendar-remove-outline" size={28} color="textSecondary" />
          <Text variant="label" align="center">
            {t('booking.slots.noneOnDay')}
          </Text>
          <Button
            variant="tonal"
            isCompact
            label={t('booking.slots.goToDay', { day: formatDate(suggestedDate, 'dayMonthWeekday') })}
            onPress={() => setPosition({ date: suggestedDate, unit: 'day' })}
          />
        </Card>
      )}
    </View>
  );
}
