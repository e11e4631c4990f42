import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar, type DateData } from 'react-native-calendars';

import { Text } from '../../components';
import { calendarTheme, layout } from '../../theme';
import { formatDate, toMonthKey } from '../../utils';
import { GRID_END_PADDING, GUTTER_WIDTH, HEADER_HEIGHT, MAX_GRID_FONT_SCALE, styles } from './styles';
import type { CalendarDay } from './weekLayout';

const MONDAY = 1;

interface HeaderDayProps {
  date?: DateData;
  marking?: { today?: boolean; marked?: boolean };
}

function HeaderDay({ date, marking }: HeaderDayProps) {
  // The library memoizes its days, so each has to follow the language by itself.
  useTranslation();
  if (!date) {
    return null;
  }
  const isToday = marking?.today;
  return (
    <View
      testID={`header-day-${date.dateString}`}
      style={[layout.center, styles.headerDay, isToday && styles.headerToday]}
    >
      <Text variant="small" color={isToday ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(date.dateString, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {date.day}
      </Text>
      <View style={[styles.dot, marking?.marked && (isToday ? styles.todayDot : styles.markedDot)]} />
    </View>
  );
}

interface WeekHeaderProps {
  weekStart: string;
  days: CalendarDay[];
  today: string;
  onDayPress(dateKey: string): void;
}

/**
 * `WeekCalendar` reports only the first page change of a drag, so its own paging could leave it on another week than
 * the grid. It therefore takes no touches, and the buttons lie over it.
 */
export function WeekHeader({ weekStart, days, today, onDayPress }: WeekHeaderProps) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - GUTTER_WIDTH - GRID_END_PADDING;
  const markedDates = Object.fromEntries(
    days.map(({ dateKey, appointments }) => [dateKey, { today: dateKey === today, marked: appointments.length > 0 }]),
  );

  return (
    <View style={{ width, height: HEADER_HEIGHT }}>
      {/* The library fixes its page width, and a range of 50 weeks each way, when it mounts. */}
      <View key={`${width}-${toMonthKey(weekStart)}`} aria-hidden style={styles.weekCalendar}>
        <CalendarProvider date={weekStart}>
          <WeekCalendar
            firstDay={MONDAY}
            calendarWidth={width}
            calendarHeight={HEADER_HEIGHT}
            hideDayNames
            allowShadow={false}
            theme={calendarTheme}
            style={styles.week}
            markedDates={markedDates}
            dayComponent={HeaderDay}
          />
        </CalendarProvider>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.dayButtons]}>
        {days.map(({ dateKey, appointments: { length: count } }) => (
          <Pressable
            key={dateKey}
            role="button"
            aria-label={`${formatDate(dateKey, 'dayMonthWeekday')}, ${t('calendar.appointmentCount', { count })}`}
            onPress={() => onDayPress(dateKey)}
            style={({ pressed }) => [styles.dayButton, pressed && styles.pressed]}
          />
        ))}
      </View>
    </View>
  );
}
