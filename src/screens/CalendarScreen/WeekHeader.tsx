import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { WeekCalendar, type DateData } from 'react-native-calendars';

import { Text, Touchable } from '../../components';
import { calendarTheme, layout } from '../../theme';
import { formatDate } from '../../utils';
import { GRID_END_PADDING, GUTTER_WIDTH, MAX_GRID_FONT_SCALE, styles } from './styles';
import type { CalendarDay } from './weekLayout';

const MONDAY = 1;

interface HeaderDayProps {
  date?: DateData;
  /** Only the days of the visible week have one. */
  marking?: { today?: boolean; marked?: boolean; accessibilityLabel?: string };
  onPress?(date?: DateData): void;
}

function HeaderDay({ date, marking, onPress }: HeaderDayProps) {
  // The library memoizes its days, so each has to follow the language by itself.
  useTranslation();
  if (!date) {
    return null;
  }
  const isToday = marking?.today;
  return (
    <Touchable
      aria-hidden={!marking}
      aria-label={marking?.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={[layout.center, styles.headerDay, isToday && styles.headerToday]}
    >
      <Text variant="small" color={isToday ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(date.dateString, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {date.day}
      </Text>
      <View style={[styles.dot, marking?.marked && (isToday ? styles.todayDot : styles.markedDot)]} />
    </Touchable>
  );
}

interface WeekHeaderProps {
  days: CalendarDay[];
  today: string;
  onDayPress(dateKey: string): void;
}

/** Pages between weeks through the `CalendarProvider` above it. */
export function WeekHeader({ days, today, onDayPress }: WeekHeaderProps) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - GUTTER_WIDTH - GRID_END_PADDING;
  const handleDayPress = useCallback((date: DateData) => onDayPress(date.dateString), [onDayPress]);

  const markedDates = useMemo(
    () =>
      Object.fromEntries(
        days.map(({ dateKey, appointments: { length: count } }) => {
          const accessibilityLabel = `${formatDate(dateKey, 'dayMonthWeekday')}, ${t('calendar.appointmentCount', { count })}`;
          return [dateKey, { today: dateKey === today, marked: count > 0, accessibilityLabel }];
        }),
      ),
    [days, today, t],
  );

  return (
    <View key={width} style={{ width }}>
      <WeekCalendar
        firstDay={MONDAY}
        calendarWidth={width}
        hideDayNames
        allowShadow={false}
        theme={calendarTheme}
        style={styles.week}
        markedDates={markedDates}
        dayComponent={HeaderDay}
        onDayPress={handleDayPress}
      />
    </View>
  );
}
