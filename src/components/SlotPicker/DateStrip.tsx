import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import type { Schema } from '../../api';
import { calendarTheme, layout, spacing } from '../../theme';
import { formatDate, shiftDateKey, toDateKey, toIstanbulDate } from '../../utils';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DayCell, DAY_CELL_FONT_SCALE_LIMIT } from './DayCell';
import { DAY_CELL_HEIGHT, STRIP_INSET, styles } from './styles';

const DAYS_PER_WEEK = 7;
const MONDAY = 1;

/** The day that the user chose, or any day of the week that they moved to. */
export interface StripPosition {
  date: string;
  unit: 'day' | 'week';
}

interface DateStripProps {
  days: Schema<'SlotDay'>[];
  weekDate: string;
  selectedDate: string;
  /** Must keep its identity: the calendar holds on to its callbacks. */
  onChange(position: StripPosition): void;
}

// Memoized because the calendar draws several weeks ahead, and the surrounding form renders on each keystroke.
export const DateStrip = memo(function DateStripView({ days, weekDate, selectedDate, onChange }: DateStripProps) {
  const { t } = useTranslation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - 2 * (spacing.screen + STRIP_INSET);
  const height = Math.ceil(DAY_CELL_HEIGHT * Math.min(Math.max(fontScale, 1), DAY_CELL_FONT_SCALE_LIMIT));
  const weekStart = toDateKey(startOfISOWeek(toIstanbulDate(weekDate)));
  const nextWeekStart = shiftDateKey(weekStart, DAYS_PER_WEEK);
  const markedDates = Object.fromEntries(
    days.map(({ date, slots }) => [
      date,
      {
        selected: date === selectedDate,
        marked: slots.length > 0,
        accessibilityLabel: t('booking.slots.count', { count: slots.length }),
      },
    ]),
  );

  return (
    <View style={styles.strip}>
      <View style={layout.rowTight}>
        <Text variant="section" role="heading" style={layout.fill}>
          {formatDate(selectedDate, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-left"
          background="transparent"
          label={t('booking.slots.previousWeek')}
          isDisabled={!days.some(({ date }) => date < weekStart)}
          onPress={() => onChange({ date: shiftDateKey(weekStart, -1), unit: 'week' })}
        />
        <IconButton
          icon="chevron-right"
          background="transparent"
          label={t('booking.slots.nextWeek')}
          isDisabled={!days.some(({ date }) => date >= nextWeekStart)}
          onPress={() => onChange({ date: nextWeekStart, unit: 'week' })}
        />
      </View>
      {/* The calendar reads its page size only when it mounts. */}
      <View key={`${width}x${height}`} style={[styles.weekFrame, { height: height + 2 * STRIP_INSET }]}>
        <CalendarProvider
          date={weekDate}
          onDateChanged={(date, source) => source === 'weekScroll' && onChange({ date, unit: 'week' })}
        >
          <WeekCalendar
            firstDay={MONDAY}
            hideDayNames
            allowShadow={false}
            calendarWidth={width}
            calendarHeight={height}
            theme={calendarTheme}
            style={[styles.week, { height }]}
            markedDates={markedDates}
            dayComponent={DayCell}
            onDayPress={({ dateString }) => onChange({ date: dateString, unit: 'day' })}
          />
        </CalendarProvider>
      </View>
    </View>
  );
});
